import { screen, waitFor } from "@testing-library/react-native";
import { closeEvent, getEvent } from "../../../src/Api/events";
import { listBackupTriggers } from "../../helpers/backups";
import { findAlert, findHeading, pressControl } from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import {
    createOpenEvent,
    createPlannedEvent,
    createStockedEvent,
    fillCart,
} from "../../helpers/factories";
import { launchEvents, openEvents } from "../../helpers/navigation";
import { dumpTables, getStoredCart } from "../../helpers/queries";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";

const CART_WARNING = "The unfinished cart will be discarded.";

describe("opening", () => {
    test("Open event selects the event and shows the register", async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        await createPlannedEvent(database, { name: "Winter Fair" });
        await launchEvents(services);

        await pressControl("Open event: Summer Fair");

        expect(await screen.findByLabelText("Event: Summer Fair, Open")).toBeOnTheScreen();
        expect(screen.getByRole("tab", { name: "Register" })).toBeSelected();
    });

    test("Reopen opens a closed event", async () => {
        const { services, database } = await createTestDevice();
        await closeEvent(database, (await createOpenEvent(database)).id);
        await launchEvents(services);

        await pressControl("Reopen: Summer Fair");

        expect(await screen.findByLabelText("Event: Summer Fair, Open")).toBeOnTheScreen();
    });
});

describe("switching", () => {
    const launchSwitchDialog = async () => {
        const { services, database } = await createMonitoredDevice();
        await createPlannedEvent(database, { name: "Winter Fair" });
        const { event, product } = await createStockedEvent({ database });
        await fillCart(database, { product });
        await launchEvents(services);
        await pressControl("Open event: Winter Fair");
        return { services, database, event };
    };

    test("it asks to close the open event", async () => {
        await launchSwitchDialog();

        expect(await findHeading("Close “Summer Fair”?")).toBeOnTheScreen();
    });

    test("it warns about the cart", async () => {
        await launchSwitchDialog();

        expect(screen.getByText(CART_WARNING)).toBeOnTheScreen();
    });

    test("confirming closes one event, opens the other and saves a backup", async () => {
        const { services, database, event } = await launchSwitchDialog();

        await pressControl("Close and open");
        await pressControl("Done");

        expect(await screen.findByLabelText("Event: Winter Fair, Open")).toBeOnTheScreen();
        expect(await getEvent(database, event.id)).toMatchObject({ status: "closed" });
        await waitFor(async () =>
            expect(await listBackupTriggers(services)).toEqual(["eventClosed"]),
        );
    });

    test("confirming offers the close-out of the closed event", async () => {
        await launchSwitchDialog();

        await pressControl("Close and open");

        expect(await screen.findByText("Summer Fair · Aug 15, 2027")).toBeOnTheScreen();
    });

    test("cancelling keeps the open event and its cart", async () => {
        const { database, event } = await launchSwitchDialog();

        await pressControl("Cancel");

        expect(await getEvent(database, event.id)).toMatchObject({ status: "open" });
        expect((await getStoredCart(database)).lines).toHaveLength(1);
    });

    describe("a failed switch", () => {
        let services, database, originalTables;

        beforeEach(async () => {
            ({ services, database } = await launchSwitchDialog());
            originalTables = await dumpTables(database);
            failNextStatement(services, "COMMIT");
            await pressControl("Close and open");
        });

        test("shows a message and changes nothing", async () => {
            expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
            expect(await dumpTables(database)).toEqual(originalTables);
            expect(await listBackupTriggers(services)).toEqual([]);
        });

        test("succeeds on the next attempt", async () => {
            await pressControl("Close and open");
            await pressControl("Done");

            expect(await screen.findByLabelText("Event: Winter Fair, Open")).toBeOnTheScreen();
        });
    });
});

describe("closing", () => {
    const launchCloseDialog = async services => {
        await launchEvents(services);
        await pressControl("Close event: Summer Fair");
    };

    test("one confirmation closes the event, saves a backup and offers the close-out", async () => {
        const { services, database } = await createTestDevice();
        const event = await createOpenEvent(database);
        await launchCloseDialog(services);

        await pressControl("Close event");

        expect(await findHeading("Close-out")).toBeOnTheScreen();
        expect(await screen.findByText(/^Event closed\./)).toBeOnTheScreen();
        expect(await getEvent(database, event.id)).toMatchObject({ status: "closed" });
        await waitFor(async () =>
            expect(await listBackupTriggers(services)).toEqual(["eventClosed"]),
        );
    });

    test("the list shows the event as closed after the close-out", async () => {
        const { services, database } = await createTestDevice();
        await createOpenEvent(database);
        await launchCloseDialog(services);
        await pressControl("Close event");

        await pressControl("Done");
        await openEvents();

        expect(await screen.findByRole("radio")).toHaveAccessibleName(
            "Summer Fair, Aug 15, 2027, Closed",
        );
        expect(await listBackupTriggers(services)).toEqual(["eventClosed"]);
    });

    test("an empty cart gets no warning", async () => {
        const { services, database } = await createTestDevice();
        await createStockedEvent({ database });

        await launchCloseDialog(services);

        expect(await findHeading("Close “Summer Fair”?")).toBeOnTheScreen();
        expect(screen.queryByText(CART_WARNING)).not.toBeOnTheScreen();
    });

    test("a filled cart gets a warning", async () => {
        const { services, database } = await createTestDevice();
        const { product } = await createStockedEvent({ database });
        await fillCart(database, { product });

        await launchCloseDialog(services);

        expect(await screen.findByText(CART_WARNING)).toBeOnTheScreen();
    });

    test("a failed automatic backup is reported and does not block Close", async () => {
        const { services, database } = await createTestDevice();
        const event = await createOpenEvent(database);
        jest.spyOn(services.fileSystem, "writeTextFile").mockRejectedValue(new Error("ENOSPC"));
        await launchCloseDialog(services);

        await pressControl("Close event");

        expect(await findAlert(/the automatic backup failed/)).toBeOnTheScreen();
        expect(await findHeading("Close-out")).toBeOnTheScreen();
        expect(await getEvent(database, event.id)).toMatchObject({ status: "closed" });
    });
});
