import { screen } from "@testing-library/react-native";
import { getRecordCounts } from "../../../src/Api/backup";
import { DomainError } from "../../../src/Domain/DomainError";
import { createBackupText, writeAndPruneAutomaticBackups } from "../../../src/Workflows/backup";
import fixture from "../../fixtures/backup-v1.json";
import { flushUpdates, renderApp } from "../../helpers/app";
import {
    findAlert,
    findButton,
    findHeading,
    getButton,
    listLabels,
    pressControl,
    queryHeading,
} from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import { createCompletedSale, createStockedEvent, fillCart } from "../../helpers/factories";
import { stubPickedDocument } from "../../helpers/files";
import { launchTab, openTab } from "../../helpers/navigation";
import { dumpTables } from "../../helpers/queries";
import { failNextStatement } from "../../helpers/writeFailures";

const FIXTURE_TEXT = JSON.stringify(fixture);

let services, database, event, product;

const openRestore = async () => {
    await openTab("Settings");
    await pressControl("Restore");
};

/** Opens Restore and picks the document `{ text, size }`. */
const chooseFile = async pickedDocument => {
    stubPickedDocument(services, pickedDocument);
    await openRestore();
    await pressControl(/Choose a backup file/);
};

beforeEach(async () => {
    ({ services, database } = await createMonitoredDevice());
    ({ event, product } = await createStockedEvent({ database }));
    await createCompletedSale(database, { event, product });
});

describe("before confirmation", () => {
    test("a valid file shows its date and its record counts beside the current ones", async () => {
        const exportedAt = Date.parse("2026-12-30T16:40");
        await renderApp(services);

        await chooseFile({ text: JSON.stringify({ ...fixture, exportedAt }) });

        expect(await screen.findByText("Saved Dec 30, 2026 · 16:40")).toBeOnTheScreen();
        expect(await listLabels("row", /Backup/)).toEqual([
            "Events, Backup 2, Current 1",
            "Products, Backup 4, Current 1",
            "Sales, Backup 18, Current 1",
        ]);
    });

    test("Cancel changes nothing", async () => {
        await renderApp(services);
        await chooseFile({ text: FIXTURE_TEXT });

        await pressControl("Cancel");

        expect(screen.getByText("No automatic backups yet")).toBeOnTheScreen();
        expect(await getRecordCounts(database)).toEqual({ events: 1, products: 1, sales: 1 });
    });

    test("a cancelled picker opens no dialog", async () => {
        await renderApp(services);
        await openRestore();

        await pressControl(/Choose a backup file/);

        expect(services.documentPicker.pickDocument).toHaveBeenCalledTimes(1);
        expect(queryHeading(/File not recognised|Restore this backup/)).toBeNull();
    });

    test.each([
        ["This is not a Hanpucho backup.", { text: "" }],
        ["This backup is damaged.", { text: FIXTURE_TEXT.slice(0, 5000) }],
        [
            "This backup is from a newer version. Update Hanpucho first.",
            { text: JSON.stringify({ ...fixture, version: 2 }) },
        ],
        ["This file is too large. The limit is 64 MB.", { text: FIXTURE_TEXT, size: 67_108_865 }],
    ])('a refused file shows "%s"', async (cause, pickedDocument) => {
        await renderApp(services);

        await chooseFile(pickedDocument);

        expect(await findHeading("File not recognised")).toBeOnTheScreen();
        expect(screen.getByText(cause)).toBeOnTheScreen();
    });

    test("a file that cannot be read for lack of space asks for free space", async () => {
        services.documentPicker.pickDocument.mockResolvedValueOnce({
            size: FIXTURE_TEXT.length,
            readText: () => Promise.reject(new DomainError("DISK_FULL", "ENOSPC")),
        });
        await renderApp(services);
        await openRestore();

        await pressControl(/Choose a backup file/);

        expect(await findHeading("Not enough space")).toBeOnTheScreen();
    });
});

describe("after confirmation", () => {
    test("Stats shows the restored data in place of the previous figures", async () => {
        await launchTab(services, "Stats");
        await chooseFile({ text: FIXTURE_TEXT });

        await pressControl("Replace data");

        await openTab("Stats");
        expect(await screen.findByLabelText("Gross total ¥15,100")).toBeOnTheScreen();
    });

    test("an empty backup returns Stats to its guidance", async () => {
        const text = await createBackupText(await createTestDevice());
        await launchTab(services, "Stats");
        await chooseFile({ text });

        await pressControl("Replace data");

        await openTab("Stats");
        expect(await findHeading("Stats start with your first sale")).toBeOnTheScreen();
    });

    test("the register has the restored products and an empty cart", async () => {
        await fillCart(database, { product });
        await renderApp(services);
        await chooseFile({ text: FIXTURE_TEXT });

        await pressControl("Replace data");

        await openTab("Register");
        expect(await screen.findByText("Seaside Sketches")).toBeOnTheScreen();
        expect(screen.queryByText(/Vol\.3/)).toBeNull();
        expect(getButton(/^Complete/)).toBeDisabled();
    });

    test("the app switches to the restored language", async () => {
        await renderApp(services);
        await chooseFile({ text: JSON.stringify({ ...fixture, settings: { language: "ja" } }) });

        await pressControl("Replace data");

        expect(await findAlert("バックアップを復元しました")).toBeOnTheScreen();
    });

    test("the previous data is listed as an automatic backup", async () => {
        await renderApp(services);
        await chooseFile({ text: FIXTURE_TEXT });

        await pressControl("Replace data");

        await openRestore();
        expect(await findButton(/Before a restore/)).toBeOnTheScreen();
    });

    test("an automatic backup restores", async () => {
        await writeAndPruneAutomaticBackups({ ...services, database }, { trigger: "eventClosed" });
        await createCompletedSale(database, { event, product });
        await renderApp(services);
        await openRestore();
        await pressControl(/When an event closed/);

        await pressControl("Replace data");

        expect(await findAlert("Backup restored")).toBeOnTheScreen();
        expect((await getRecordCounts(database)).sales).toBe(1);
    });

    test("a running restore shows progress and cannot be cancelled", async () => {
        let resolveMove;
        jest.spyOn(services.fileSystem, "moveFile").mockReturnValueOnce(
            new Promise(resolve => {
                resolveMove = resolve;
            }),
        );
        await renderApp(services);
        await chooseFile({ text: FIXTURE_TEXT });

        await pressControl("Replace data");

        expect(
            await screen.findByRole("progressbar", { name: "Restoring", value: { now: 25 } }),
        ).toBeOnTheScreen();
        expect(getButton("Cancel")).toBeDisabled();

        // A mutation that stays pending keeps a timer running, and Jest would not exit.
        resolveMove();
        await flushUpdates();
    });

    test.each([
        ["disk I/O error", "The backup could not be restored. Your data has not changed."],
        ["database or disk is full", /^There is no space left on this device/],
    ])('"%s" is reported and changes nothing', async (sqliteMessage, message) => {
        await renderApp(services);
        await chooseFile({ text: FIXTURE_TEXT });
        const originalTables = await dumpTables(database);
        failNextStatement(services, "INSERT INTO sale_lines", sqliteMessage);

        await pressControl("Replace data");

        expect(await findAlert(message)).toBeOnTheScreen();
        expect(await dumpTables(database)).toEqual(originalTables);
    });
});
