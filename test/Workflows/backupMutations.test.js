import fc from "fast-check";
import cloneDeep from "lodash/cloneDeep";
import sumBy from "lodash/sumBy";
import Papa from "papaparse";
import { getSnapshot } from "../../src/Api/backup";
import { listConsignorNames } from "../../src/Api/consignments";
import { getCoverDataUri } from "../../src/Api/covers";
import { getEventUsage, listEventSummaries } from "../../src/Api/events";
import { getProductUsage, listProducts } from "../../src/Api/products";
import { getProductHistory, getReport } from "../../src/Api/reports";
import { getSale, listSales } from "../../src/Api/sales";
import { getSharedState } from "../../src/Api/sharedState";
import { listCarryOverSources, listStockLevels, listStockMovements } from "../../src/Api/stock";
import { BACKUP_ARRAY_NAMES } from "../../src/Domain/backupFormat";
import { renderHtml } from "../../src/Reports/html";
import { renderText } from "../../src/Reports/text";
import { createBackupText } from "../../src/Workflows/backup";
import { buildCsv } from "../../src/Workflows/exportReport";
import { createPopulatedBackup } from "../helpers/backups";
import { createCompletedSale, createStockedEvent } from "../helpers/factories";
import { dumpTables } from "../helpers/queries";
import { getSalesDocument } from "../helpers/reports";
import { createWorkflowServices, restoreDocument } from "./support/services";

const VALUES = [
    ...[undefined, null, true, false, [], {}],
    ...[-1, 0, 1, 0.5, 99, 999, 99_999, 99_999_999, 1e14, 1e300],
    ...["", " ", "1", "a\u0000b", "'; DROP TABLE sales; --", "__proto__", "あ".repeat(61)],
    ...["open", "closed", "set", "single", "adjust", "voided", "cashless", "ja", "9999-12-31"],
];

const getElement = (array, index) => array[index % array.length];

/** Each operation edits a non-empty array of records in place. */
const OPERATIONS = {
    setField: (records, { recordIndex, fieldIndex, value }) => {
        const record = getElement(records, recordIndex);
        record[getElement(Object.keys(record), fieldIndex)] = value;
    },
    copyField: (records, { recordIndex, fieldIndex }) => {
        const field = getElement(Object.keys(records[0]), fieldIndex);
        getElement(records, recordIndex)[field] = getElement(records, recordIndex + 1)[field];
    },
    deleteRecord: (records, { recordIndex }) => records.splice(recordIndex % records.length, 1),
    copyRecord: (records, { recordIndex }) =>
        records.push({ ...getElement(records, recordIndex), id: "copy" }),
    reverseRecords: records => records.reverse(),
};

const mutationArbitrary = fc.record({
    operationName: fc.oneof(fc.constant("setField"), fc.constantFrom(...Object.keys(OPERATIONS))),
    key: fc.constantFrom("settings", ...BACKUP_ARRAY_NAMES),
    recordIndex: fc.nat(100),
    fieldIndex: fc.nat(100),
    value: fc.constantFrom(...VALUES),
});

const mutateBackup = (originalBackup, mutations) => {
    const backup = cloneDeep(originalBackup);
    for (const { operationName, key, ...parameters } of mutations) {
        const records = key === "settings" ? [backup.settings] : backup[key];
        if (records.length > 0) {
            OPERATIONS[operationName](records, parameters);
        }
    }
    return JSON.stringify(backup);
};

const assertScreenQueriesResolve = async database => {
    const { events, products, covers, stockMovements, sales } = await getSnapshot(database);
    const results = await Promise.all([
        getSharedState(database),
        listProducts(database),
        listConsignorNames(database),
        ...events.flatMap(({ id }) => [
            getEventUsage(database, id),
            listStockLevels(database, id),
            listCarryOverSources(database, id),
            listSales(database, { eventId: id, limit: 10 }),
        ]),
        ...products.flatMap(({ id }) => [
            getProductUsage(database, id),
            getProductHistory(database, id),
        ]),
        ...covers.map(({ id }) => getCoverDataUri(database, id)),
        ...stockMovements.map(movement => listStockMovements(database, movement)),
        ...sales.map(({ id }) => getSale(database, id)),
    ]);
    expect(results).not.toContain(undefined);
};

const assertReportsAgree = async database => {
    const { grossTotal, items, hours } = await getReport(database, null);
    const events = await listEventSummaries(database);
    const csv = await buildCsv({ database }, { eventId: null });
    const csvRows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
    expect(sumBy(items, "revenue")).toBe(grossTotal);
    expect(sumBy(hours, "revenue")).toBe(grossTotal);
    expect(sumBy(events, "grossTotal")).toBe(grossTotal);
    expect(sumBy(csvRows, row => Number(row.lineTotal))).toBe(grossTotal);
    for (const event of [null, ...events]) {
        const salesDocument = await getSalesDocument(database, event);
        expect(renderText(salesDocument) + renderHtml(salesDocument)).not.toMatch(
            /NaN|undefined|Infinity|∞|Invalid Date/,
        );
    }
};

const assertSaleSurvivesRoundTrip = async services => {
    const { database, event, product } = await createStockedEvent({ database: services.database });
    await createCompletedSale(database, { event, product });
    const snapshot = await getSnapshot(database);
    await restoreDocument(services, { text: await createBackupText(services) });
    expect(await getSnapshot(database)).toEqual(snapshot);
};

test("a mutated backup restores to consistent data, or is refused and changes nothing", async () => {
    const backup = await createPopulatedBackup();
    const services = await createWorkflowServices();
    const { database } = await createStockedEvent({ database: services.database });
    const outcomeCounts = { restored: 0, refused: 0 };

    const checkMutations = async mutations => {
        const originalTables = await dumpTables(database);
        try {
            await restoreDocument(services, { text: mutateBackup(backup, mutations) });
        } catch (error) {
            expect(error).toMatchObject({ code: "BACKUP_REFUSED" });
            expect(await dumpTables(database)).toEqual(originalTables);
            outcomeCounts.refused += 1;
            return;
        }
        await assertScreenQueriesResolve(database);
        await assertReportsAgree(database);
        await assertSaleSurvivesRoundTrip(services);
        outcomeCounts.restored += 1;
    };

    await fc.assert(
        fc.asyncProperty(
            fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
            checkMutations,
        ),
        { seed: 20270815, numRuns: 300 },
    );

    expect(outcomeCounts.restored).toBeGreaterThan(50);
    expect(outcomeCounts.refused).toBeGreaterThan(50);
});
