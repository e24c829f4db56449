import {
    getLastBackupTime,
    getRecordCounts,
    getSnapshot,
    restoreSnapshot,
    setLastBackupTime,
} from "../../src/Api/backup";
import { completeSale } from "../../src/Api/checkout";
import { listEvents } from "../../src/Api/events";
import { getReport } from "../../src/Api/reports";
import { getSharedState } from "../../src/Api/sharedState";
import { listStockLevels } from "../../src/Api/stock";
import { parseBackupText } from "../../src/Workflows/restore";
import expectedFigures from "../fixtures/backup-v1.expected.json";
import backupFixture from "../fixtures/backup-v1.json";
import { createTestDatabase } from "../helpers/database";
import { copySale, createCompletedSale, createStockedEvent, fillCart } from "../helpers/factories";
import { populateDatabase } from "../helpers/populatedDatabase";
import { getStoredCart } from "../helpers/queries";

describe("restoring the version 1 fixture over other data", () => {
    let database;

    /** Returns the report in the shape of backup-v1.expected.json. */
    const getFigures = async eventId => {
        const { grossTotal, saleCount, unitCount, hours, items } = await getReport(
            database,
            eventId,
        );
        const stockLevels = eventId === null ? [] : await listStockLevels(database, eventId);
        const hoursWithSales = hours.filter(total => total.saleCount > 0);
        return {
            grossTotal,
            saleCount,
            unitCount,
            revenueByHour: Object.fromEntries(
                hoursWithSales.map(({ hour, revenue }) => [hour, revenue]),
            ),
            items: backupFixture.products.map(({ id, name }) => ({
                ...items.find(item => item.product.id === id),
                name,
                remainingCount: stockLevels.find(level => level.product.id === id)?.remainingCount,
            })),
        };
    };

    beforeEach(async () => {
        database = await createTestDatabase();
        const { product } = await populateDatabase(database);
        await fillCart(database, { product });
        const { snapshot } = await parseBackupText(JSON.stringify(backupFixture));
        await restoreSnapshot(database, { snapshot });
    });

    test("gives the expected figures for all events", async () => {
        expect(await getFigures(null)).toMatchObject(expectedFigures.allEvents);
    });

    test.each(backupFixture.events)(
        "gives the expected figures for $name",
        async ({ id, name }) => {
            expect(await getFigures(id)).toMatchObject(expectedFigures.events[name]);
        },
    );

    test("leaves none of the earlier events", async () => {
        expect(await listEvents(database)).toMatchObject([
            { name: "創作市 2" },
            { name: "創作市 1" },
        ]);
    });

    test("clears the cart", async () => {
        expect((await getStoredCart(database)).lines).toEqual([]);
    });

    test("selects the backup's open event", async () => {
        expect((await getSharedState(database)).selectedEvent.name).toBe("創作市 2");
    });
});

test("every record type survives a snapshot and a restore", async () => {
    const sourceDatabase = await createTestDatabase();
    await populateDatabase(sourceDatabase);
    const snapshot = await getSnapshot(sourceDatabase);
    const targetDatabase = await createTestDatabase();

    await restoreSnapshot(targetDatabase, { snapshot });

    expect(Object.values(snapshot)).not.toContainEqual([]);
    expect(await getSnapshot(targetDatabase)).toEqual(snapshot);
});

describe("with one sale", () => {
    let database, event, product, sale;

    beforeEach(async () => {
        ({ database, event, product } = await createStockedEvent());
        sale = await createCompletedSale(database, { event, product });
    });

    test("a snapshot holds no part of a sale that completes meanwhile", async () => {
        await fillCart(database, { product });

        const [snapshot] = await Promise.all([
            getSnapshot(database),
            completeSale(database, { eventId: event.id, expectedTotal: 500 }),
        ]);

        expect([snapshot.sales.length, snapshot.saleLines.length]).toEqual([1, 1]);
    });

    test("several pages of sales keep their order through a snapshot and a restore", async () => {
        const copyIds = await copySale(database, { sale, copyCount: 2100 });

        await restoreSnapshot(database, { snapshot: await getSnapshot(database) });

        expect((await getSnapshot(database)).sales.map(({ id }) => id)).toEqual([
            sale.id,
            ...copyIds,
        ]);
    });

    test("getSnapshot reports progress for each of five pages", async () => {
        const onProgress = jest.fn();

        await getSnapshot(database, { onProgress });

        expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
    });

    test("restoreSnapshot reports progress for each of five pages", async () => {
        const onProgress = jest.fn();

        await restoreSnapshot(database, { snapshot: await getSnapshot(database), onProgress });

        expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
    });

    test("getRecordCounts counts events, products and sales", async () => {
        await createCompletedSale(database, { event, product });

        expect(await getRecordCounts(database)).toEqual({ events: 1, products: 1, sales: 2 });
    });

    test("the last backup time is null at first", async () => {
        expect(await getLastBackupTime(database)).toBeNull();
    });

    test("the last backup time is stored", async () => {
        await setLastBackupTime(database, 1818315000000);

        expect(await getLastBackupTime(database)).toBe(1818315000000);
    });
});
