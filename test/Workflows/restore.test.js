import cloneDeep from "lodash/cloneDeep";
import set from "lodash/set";
import sortBy from "lodash/sortBy";
import { getRecordCounts, getSnapshot } from "../../src/Api/backup";
import { getReport } from "../../src/Api/reports";
import { listStockLevels } from "../../src/Api/stock";
import { listAutomaticBackups, writeAndPruneAutomaticBackups } from "../../src/Workflows/backup";
import { parseBackupText, readBackup, restoreBackup } from "../../src/Workflows/restore";
import expectedFigures from "../fixtures/backup-v1.expected.json";
import fixture from "../fixtures/backup-v1.json";
import { fillCart } from "../helpers/factories";
import { createMonitoredSqlite } from "../helpers/monitoredSqlite";
import { populateDatabase } from "../helpers/populatedDatabase";
import { dumpTables, getStoredCart } from "../helpers/queries";
import { failNextStatement } from "../helpers/writeFailures";
import { createWorkflowServices, restoreDocument } from "./support/services";

const FIXTURE_TEXT = JSON.stringify(fixture);

let services, database;

const editFixture = (path, value) => JSON.stringify(set(cloneDeep(fixture), path, value));

const restoreFixture = () => restoreDocument(services, { text: FIXTURE_TEXT });

/** Returns a report in the shape of backup-v1.expected.json. A null `eventId` means all events. */
const getFigures = async eventId => {
    const { grossTotal, saleCount, unitCount, hours, items } = await getReport(database, eventId);
    const stockLevels = eventId === null ? [] : await listStockLevels(database, eventId);
    return {
        grossTotal,
        saleCount,
        unitCount,
        revenueByHour: Object.fromEntries(
            hours.filter(total => total.saleCount > 0).map(total => [total.hour, total.revenue]),
        ),
        items: sortBy(items, "product.sortOrder").map(item => ({
            name: item.product.name,
            unitCount: item.unitCount,
            revenue: item.revenue,
            stockedCount: item.stockedCount,
            remainingCount: stockLevels.find(level => level.product.id === item.product.id)
                ?.remainingCount,
        })),
    };
};

beforeEach(async () => {
    services = await createWorkflowServices({ sqlite: createMonitoredSqlite() });
    database = services.database;
    const { product } = await populateDatabase(database);
    await fillCart(database, { product });
});

describe("a valid backup", () => {
    test("the fixture restores to the expected figures of all events", async () => {
        await restoreFixture();

        expect(await getFigures(null)).toEqual(expectedFigures.allEvents);
    });

    test.each(fixture.events)(
        "the fixture restores to the expected figures of $name",
        async event => {
            await restoreFixture();

            expect(await getFigures(event.id)).toEqual(expectedFigures.events[event.name]);
        },
    );

    test.each([
        ["a BOM", { text: `\ufeff${FIXTURE_TEXT}` }],
        ["CRLF and tabs", { text: JSON.stringify(fixture, null, "\t").replace(/\n/g, "\r\n") }],
        [
            "another key order",
            { text: JSON.stringify(Object.fromEntries(Object.entries(fixture).reverse())) },
        ],
        ["another extension", { text: FIXTURE_TEXT, name: "backup.json.txt" }],
        ["no reported size", { text: FIXTURE_TEXT, size: null }],
        ["unknown keys", { text: FIXTURE_TEXT.replace(/{/g, '{"memo":1,') }],
        ['"constructor" keys', { text: FIXTURE_TEXT.replace(/{/g, '{"constructor":1,') }],
        ['"__proto__" keys', { text: FIXTURE_TEXT.replace(/{/g, '{"__proto__":{"kind":"set"},') }],
    ])("a file with %s restores the same records", async (_description, pickedDocument) => {
        const referenceServices = await createWorkflowServices();
        await restoreDocument(referenceServices, { text: FIXTURE_TEXT });

        await restoreDocument(services, pickedDocument);

        expect(await getSnapshot(database)).toEqual(await getSnapshot(referenceServices.database));
    });

    test("a restore clears the cart", async () => {
        await restoreFixture();

        expect((await getStoredCart(database)).lines).toEqual([]);
    });

    test("the automatic backup that a restore saves undoes it", async () => {
        const originalSnapshot = await getSnapshot(database);
        await restoreFixture();
        const [automaticBackup] = await listAutomaticBackups(services);

        await restoreBackup(services, await readBackup(services, { automaticBackup }));

        expect(await getSnapshot(database)).toEqual(originalSnapshot);
    });

    test("progress never decreases and ends at 1", async () => {
        const { snapshot } = await parseBackupText(FIXTURE_TEXT);
        const ratios = [];

        await restoreBackup(services, { snapshot, onProgress: ratio => ratios.push(ratio) });

        expect(ratios).toEqual(sortBy(ratios));
        expect(ratios.at(-1)).toBe(1);
    });
});

describe("an invalid file", () => {
    test.each([
        ["an empty file", "notBackup", { text: "" }],
        ["a CSV file", "notBackup", { text: '"event","date"\r\n' }],
        ["foreign JSON", "notBackup", { text: '{"events":[]}' }],
        ["JSON null", "notBackup", { text: "null" }],
        ["a truncated file", "damaged", { text: FIXTURE_TEXT.slice(0, 5000) }],
        ["a newer version", "newerVersion", { text: editFixture("version", 2) }],
        ["an oversized file", "tooLarge", { text: FIXTURE_TEXT, size: 67_108_865 }],
        [
            "an oversized file of unreported size",
            "tooLarge",
            { text: FIXTURE_TEXT.padEnd(67_108_865), size: null },
        ],
        [
            "a duplicate id",
            "damaged",
            { text: editFixture("saleLines[1].id", fixture.saleLines[0].id) },
        ],
        ["a dangling reference", "damaged", { text: editFixture("sales[0].eventId", "missing") }],
        ["a wrong total", "damaged", { text: editFixture("sales[0].total", 1) }],
    ])("%s is refused as %s and changes nothing", async (_description, cause, pickedDocument) => {
        const originalTables = await dumpTables(database);

        await expect(restoreDocument(services, pickedDocument)).rejects.toMatchObject({
            code: "BACKUP_REFUSED",
            details: { cause },
        });

        expect(await dumpTables(database)).toEqual(originalTables);
        expect(await listAutomaticBackups(services)).toEqual([]);
    });

    test("a read error is refused as unreadable", async () => {
        const automaticBackup = { path: "/documents/backups/missing.json", size: 1 };

        await expect(readBackup(services, { automaticBackup })).rejects.toMatchObject({
            details: { cause: "unreadable" },
        });
    });
});

describe("with ten automatic backups", () => {
    const listSequenceNumbers = async () =>
        (await listAutomaticBackups(services)).map(backup => backup.sequenceNumber);

    beforeEach(async () => {
        for (let index = 0; index < 10; index++) {
            await writeAndPruneAutomaticBackups(services, { trigger: "eventClosed" });
        }
    });

    test("a restore deletes the oldest", async () => {
        await restoreFixture();

        expect(await listSequenceNumbers()).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
    });

    test("a failed restore of the oldest keeps it and the data", async () => {
        const originalTables = await dumpTables(database);
        const automaticBackup = (await listAutomaticBackups(services)).at(-1);
        const backup = await readBackup(services, { automaticBackup });
        failNextStatement(services, "COMMIT");

        await expect(restoreBackup(services, backup)).rejects.toThrow("disk I/O error");

        expect(await listSequenceNumbers()).toContain(1);
        expect(await dumpTables(database)).toEqual(originalTables);
    });

    test("a restore succeeds when the oldest cannot be deleted", async () => {
        const { deleteFile } = services.fileSystem;
        services.fileSystem.deleteFile = path =>
            path.endsWith(".json") ? Promise.reject(new Error("EACCES")) : deleteFile(path);

        await restoreFixture();

        expect((await getReport(database, null)).grossTotal).toBe(28900);
    });
});

test("a restore does not start when the current data cannot be backed up", async () => {
    jest.spyOn(services.fileSystem, "writeTextFile").mockRejectedValueOnce(new Error("ENOSPC"));

    await expect(restoreFixture()).rejects.toThrow("ENOSPC");

    expect(await getRecordCounts(database)).toEqual({ events: 2, products: 4, sales: 1 });
});
