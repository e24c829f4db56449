import { screen, waitFor } from "@testing-library/react-native";
import { saveCashCount } from "../../../src/Api/cash";
import { setConsignment } from "../../../src/Api/consignments";
import { createExpense } from "../../../src/Api/expenses";
import { saveStockCounts } from "../../../src/Api/stockCounts";
import { listAutomaticBackups } from "../../../src/Workflows/backup";
import { listBackupTriggers } from "../../helpers/backups";
import {
    fillField,
    findAlert,
    findButton,
    findHeading,
    pressControl,
    queryButton,
} from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createOpenEvent,
    createPlannedEvent,
    createStockedEvent,
    createStockedProduct,
} from "../../helpers/factories";
import { getSharedFile } from "../../helpers/files";
import { failNextStatement } from "../../helpers/writeFailures";
import { launchCloseOut, launchStep } from "./support/launch";

describe("steps", () => {
    test("an untouched event shows every step as not done", async () => {
        const { services, database } = await createTestDevice();
        await createStockedEvent({ database });

        await launchCloseOut(services);

        expect(await findButton("Cash count")).toHaveTextContent(/Not counted/);
        expect(await findButton("Stock count")).toHaveTextContent(/Not counted/);
        expect(await findButton("Expenses")).toHaveTextContent(/None/);
        expect(await findButton("Consignment")).toHaveTextContent(/None/);
        expect(await screen.findByText("Not backed up yet")).toBeOnTheScreen();
    });

    test("each step shows the state of its event, which need not be the selected one", async () => {
        const { services, database } = await createTestDevice();
        const { event, product } = await createStockedEvent({ database, broughtCount: 10 });
        const eventId = event.id;
        const productId = product.id;
        await createStockedProduct(database, { event, name: "Postcard" });
        await createCompletedSale(database, { event, product, quantity: 2 });
        await saveCashCount(database, { eventId, entries: [{ denomination: 100, quantity: 9 }] });
        await saveStockCounts(database, { eventId, entries: [{ productId, quantity: 7 }] });
        await createExpense(database, { eventId, category: "travel", amount: 800 });
        await setConsignment(database, { eventId, productId, consignorName: "Moonlit Press" });
        await createOpenEvent(database, { name: "Winter Fair" });

        await launchCloseOut(services);

        expect(await findButton("Cash count")).toHaveTextContent(/Short by ¥100/);
        expect(await findButton("Stock count")).toHaveTextContent(/1 of 2 counted · 1 difference/);
        expect(await findButton("Expenses")).toHaveTextContent(/¥800/);
        expect(await findButton("Consignment")).toHaveTextContent(/¥1,000 owed/);
    });

    test("Export is unavailable before the first sale", async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);

        await launchCloseOut(services);

        expect(await screen.findByText("No sales at this event yet")).toBeOnTheScreen();
        expect(queryButton("Export")).not.toBeOnTheScreen();
    });

    test("Export covers the close-out's event, not the selected one", async () => {
        const { services, database } = await createTestDevice();
        const { event, product } = await createStockedEvent({ database });
        await createCompletedSale(database, { event, product });
        await createOpenEvent(database, { name: "Winter Fair" });
        await launchStep(services, "Export");

        await pressControl("Share");

        await findAlert("File shared");
        expect(getSharedFile(services).fileName).toMatch(/^hanpucho_Summer Fair_2027-08-15\./);
    });

    test("the backup step shows that a backup was saved", async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        await launchStep(services, "Back up data");

        await pressControl("Save to files");

        expect(await screen.findByText(/^Last saved /)).toBeOnTheScreen();
    });
});

describe("leaving", () => {
    const launchFilledExpense = async () => {
        const { services, database } = await createMonitoredDevice();
        await createPlannedEvent(database);
        await launchStep(services, "Expenses");
        await pressControl("Add expense");
        await fillField("Amount", "7000");
        return services;
    };

    const leaveCloseOut = async () => {
        await pressControl("Back");
        await pressControl("Done");
        await findHeading("Events");
    };

    test("after a change it saves one automatic backup that holds the change", async () => {
        const services = await launchFilledExpense();
        await pressControl("Save");

        await leaveCloseOut();

        await waitFor(async () =>
            expect(await listBackupTriggers(services)).toEqual(["reconciled"]),
        );
        const [{ path }] = await listAutomaticBackups(services);
        const backup = JSON.parse(await services.fileSystem.readTextFile(path));
        expect(backup.expenses).toMatchObject([{ amount: 7000 }]);
    });

    test("a failed automatic backup is reported", async () => {
        const services = await launchFilledExpense();
        await pressControl("Save");
        jest.spyOn(services.fileSystem, "writeTextFile").mockRejectedValue(new Error("ENOSPC"));

        await leaveCloseOut();

        expect(await findAlert(/the automatic backup failed/)).toBeOnTheScreen();
    });

    test("without a change it saves no backup", async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        await launchStep(services, "Cash count");

        await leaveCloseOut();

        expect(await listBackupTriggers(services)).toEqual([]);
    });

    test("a failed write is not a change", async () => {
        const services = await launchFilledExpense();
        failNextStatement(services, "INSERT");
        await pressControl("Save");
        await pressControl("Close");
        await pressControl("Discard");

        await leaveCloseOut();

        expect(await listBackupTriggers(services)).toEqual([]);
    });

    test("Go to Stock is not a change", async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        await createOpenEvent(database, { name: "Winter Fair" });
        await launchStep(services, "Consignment");

        await pressControl("Go to Stock");

        await screen.findByLabelText("Event: Summer Fair, Planned");
        await findHeading("Add your products");
        expect(await listBackupTriggers(services)).toEqual([]);
    });
});
