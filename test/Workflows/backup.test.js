import { getLastBackupTime } from "../../src/Api/backup";
import {
    createBackupText,
    exportBackup,
    listAutomaticBackups,
    writeAndPruneAutomaticBackups,
} from "../../src/Workflows/backup";
import { setCurrentTime } from "../helpers/clock";
import { createCompletedSale, createStockedEvent, fillCart } from "../helpers/factories";
import { createWorkflowServices } from "./support/services";

let services, database, fileSystem, event, product;

const listPaths = () => [...fileSystem.files.keys()];

const saveBackup = () => writeAndPruneAutomaticBackups(services, { trigger: "eventClosed" });

beforeEach(async () => {
    setCurrentTime("2027-08-15T16:30+09:00");
    services = await createWorkflowServices();
    ({ database, fileSystem } = services);
    ({ event, product } = await createStockedEvent({ database }));
});

afterEach(() => jest.restoreAllMocks());

describe("createBackupText", () => {
    test("a backup names its format, version and time", async () => {
        const backup = JSON.parse(await createBackupText(services));

        expect(backup).toMatchObject({
            format: "hanpucho-backup",
            version: 1,
            exportedAt: 1818315000000,
            events: [{ name: "Summer Fair" }],
        });
    });

    test("the unfinished cart is not included", async () => {
        const originalText = await createBackupText(services);

        await fillCart(database, { product });

        expect(await createBackupText(services)).toBe(originalText);
    });

    test("a sale that starts during a backup is left out whole", async () => {
        const [backupText] = await Promise.all([
            createBackupText(services),
            createCompletedSale(database, { event, product }),
        ]);

        expect(JSON.parse(backupText)).toMatchObject({ sales: [], saleLines: [] });
    });
});

describe("exportBackup", () => {
    test("the file is named with today's date", async () => {
        await exportBackup(services, { destination: "share" });

        const path = "/cache/exports/hanpucho_backup_2027-08-15.json";
        expect(listPaths()).toEqual([path]);
        expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
            path,
            fileName: "hanpucho_backup_2027-08-15.json",
            mimeType: "application/json",
        });
    });

    test.each([
        ["completed", 1818315000000],
        ["cancelled", null],
    ])("after a %s save the last backup time is %s", async (outcome, expectedTime) => {
        services.documentPicker.saveDocument.mockResolvedValueOnce(outcome);

        await exportBackup(services, { destination: "save" });

        expect(await getLastBackupTime(database)).toBe(expectedTime);
    });

    test("a file that is too large for Restore is deleted, not shared", async () => {
        jest.spyOn(fileSystem, "listFiles").mockResolvedValueOnce([
            { name: "backup.tmp", size: 67_108_865 },
        ]);

        await expect(exportBackup(services, { destination: "share" })).rejects.toMatchObject({
            code: "BACKUP_TOO_LARGE",
        });

        expect(listPaths()).toEqual([]);
        expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
    });
});

describe("automatic backups", () => {
    test("the file name holds the sequence number, the time and the trigger", async () => {
        await saveBackup();

        expect(listPaths()).toEqual(["/documents/backups/backup_1_1818315000000_eventClosed.json"]);
        expect(await listAutomaticBackups(services)).toMatchObject([
            { sequenceNumber: 1, createdAt: 1818315000000, trigger: "eventClosed" },
        ]);
    });

    test("the ten highest sequence numbers stay, even when the clock moves back", async () => {
        for (let year = 2027; year > 2015; year--) {
            setCurrentTime(`${year}-08-15T16:30+09:00`);
            await saveBackup();
        }

        const backups = await listAutomaticBackups(services);

        expect(backups.map(backup => backup.sequenceNumber)).toEqual([
            12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
        ]);
    });

    test("a write that fails midway leaves only the earlier backups", async () => {
        await saveBackup();
        jest.spyOn(fileSystem, "writeTextFile").mockImplementationOnce(async (path, text) => {
            fileSystem.files.set(path, text.slice(0, 100));
            throw new Error("ENOSPC");
        });

        await expect(saveBackup()).rejects.toThrow("ENOSPC");

        expect(listPaths()).toEqual(["/documents/backups/backup_1_1818315000000_eventClosed.json"]);
    });

    test("the temporary file of an interrupted write is not listed", async () => {
        await fileSystem.writeTextFile("/documents/backups/backup.tmp", "{");

        expect(await listAutomaticBackups(services)).toEqual([]);
    });
});
