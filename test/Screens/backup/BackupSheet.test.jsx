import { screen } from "@testing-library/react-native";
import { getLastBackupTime, setLastBackupTime } from "../../../src/Api/backup";
import { findOpenEvent } from "../../../src/Api/events";
import { DomainError } from "../../../src/Domain/DomainError";
import { listAutomaticBackups } from "../../../src/Workflows/backup";
import { renderApp } from "../../helpers/app";
import { findAlert, findButton, findHeading, pressControl } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import { createStockedEvent } from "../../helpers/factories";
import { launchTab, openEvents } from "../../helpers/navigation";

let services, database;

const closeOpenEvent = async () => {
    await openEvents();
    await pressControl("Close event");
    await findHeading("Close “Summer Fair”?");
    await pressControl("Close event");
};

const failNextFileWrite = () =>
    jest
        .spyOn(services.fileSystem, "writeTextFile")
        .mockRejectedValueOnce(new DomainError("DISK_FULL", "writeTextFile: ENOSPC"));

beforeEach(async () => {
    ({ services, database } = await createTestDevice());
    await createStockedEvent({ database });
});

describe("from Settings", () => {
    test("the row shows when a backup was last exported", async () => {
        await setLastBackupTime(database, Date.parse("2027-08-15T16:30"));

        await launchTab(services, "Settings");

        expect(await screen.findByText("Last saved Aug 15, 2027 · 16:30")).toBeOnTheScreen();
    });

    test("saving a backup writes the data and updates the row", async () => {
        await launchTab(services, "Settings");
        await pressControl(/Not backed up yet/);

        await pressControl("Save to files");

        expect(await screen.findByText(/^Last saved /)).toBeOnTheScreen();
        const [{ path }] = services.documentPicker.saveDocument.mock.lastCall;
        expect(JSON.parse(services.fileSystem.files.get(path)).products).toMatchObject([
            { name: "Vol.3" },
        ]);
    });

    test("a full disk is reported and does not count as a backup", async () => {
        failNextFileWrite();
        await launchTab(services, "Settings");
        await pressControl(/Back up data/);

        await pressControl("Share");

        expect(await findAlert(/^There is no space left/)).toBeOnTheScreen();
        expect(await getLastBackupTime(database)).toBeNull();
    });
});

describe("closing an event", () => {
    test("it saves an automatic backup and offers to export one", async () => {
        await renderApp(services);

        await closeOpenEvent();

        expect(await findButton(/Back up data/)).toBeOnTheScreen();
        expect(await listAutomaticBackups(services)).toMatchObject([{ trigger: "eventClosed" }]);
    });

    test("a failed automatic backup is reported and does not block Close", async () => {
        failNextFileWrite();
        await renderApp(services);

        await closeOpenEvent();

        expect(await findAlert(/the automatic backup failed/)).toBeOnTheScreen();
        expect(await findOpenEvent(database)).toBeNull();
    });
});
