import { getSnapshot, restoreSnapshot } from "../../src/Api/backup";
import { createCashMovement } from "../../src/Api/cash";
import { completeSale, voidSaleAndRestoreCart } from "../../src/Api/checkout";
import { createExpense } from "../../src/Api/expenses";
import { updateProduct } from "../../src/Api/products";
import { voidSale } from "../../src/Api/sales";
import { addStock, setBroughtCounts } from "../../src/Api/stock";
import { openDatabase } from "../../src/Database/db";
import { createTestSqlite } from "../helpers/database";
import {
    copySale,
    COVER_DATA_URI,
    createPlannedEvent,
    createSetProduct,
    fillCart,
} from "../helpers/factories";
import { populateDatabase } from "../helpers/populatedDatabase";
import { dumpTables } from "../helpers/queries";

const MAX_WRITE_COUNT = 500;
const LARGE_COVER = COVER_DATA_URI.padEnd(20_000, "A");
const LONGEST_REASON = "𠮷".repeat(200);

let sqlite, database, records;

// SQLite raises a limit below the current size to that size.
const forbidGrowth = () => database.executeSql("PRAGMA max_page_count = 1");
const allowGrowth = () => database.executeSql("PRAGMA max_page_count = 100000");

/** Repeats a write until the free space inside the existing pages is used up. */
const repeatUntilFailure = async ({ prepareWrite, runWrite }) => {
    for (let writeCount = 0; writeCount < MAX_WRITE_COUNT; writeCount++) {
        await prepareWrite?.();
        const originalTables = await dumpTables(database);
        try {
            await runWrite();
        } catch (error) {
            return { error, originalTables };
        }
    }
    throw new Error(`repeatUntilFailure: ${MAX_WRITE_COUNT} writes succeeded`);
};

/** Returns the id of a sale on a page that has no space for a void reason. */
const fillSalePages = async () =>
    (await copySale(database, { sale: records.sale, copyCount: 400 }))[100];

const ARRANGEMENTS = {
    "a sale": ({ event, product, set }) => ({
        prepareWrite: () => fillCart(database, { lines: [{ product }, { product: set }] }),
        runWrite: () => completeSale(database, { eventId: event.id, expectedTotal: 1200 }),
    }),
    "a void": async () => {
        const saleId = await fillSalePages();
        return { runWrite: () => voidSale(database, { saleId, reason: LONGEST_REASON }) };
    },
    "a fixed sale": async () => {
        const saleId = await fillSalePages();
        return {
            runWrite: () => voidSaleAndRestoreCart(database, { saleId, reason: LONGEST_REASON }),
        };
    },
    "a new event": () => ({ runWrite: () => createPlannedEvent(database) }),
    "a new set with a cover": ({ product }) => ({
        runWrite: () =>
            createSetProduct(database, { components: [{ product }], coverDataUri: LARGE_COVER }),
    }),
    "a replaced cover": ({ product }) => ({
        runWrite: () =>
            updateProduct(database, {
                productId: product.id,
                price: 600,
                coverDataUri: LARGE_COVER,
            }),
    }),
    "added stock": ({ event, product }) => ({
        runWrite: () =>
            addStock(database, { eventId: event.id, productId: product.id, quantity: 1 }),
    }),
    "a carry-over": ({ plannedEvent, product, unsoldProduct }) => {
        const entries = [product, unsoldProduct].map(({ id }) => ({ productId: id, quantity: 4 }));
        return {
            runWrite: () => setBroughtCounts(database, { eventId: plannedEvent.id, entries }),
        };
    },
    "an expense": ({ event }) => ({
        runWrite: () =>
            createExpense(database, { eventId: event.id, category: "other", amount: 100 }),
    }),
    "a cash movement": ({ event }) => ({
        runWrite: () => createCashMovement(database, { eventId: event.id, sign: 1, amount: 100 }),
    }),
    "a restore": async ({ expense }) => {
        const expenses = Array.from({ length: 500 }, (_, index) => ({
            ...expense,
            id: `expense-${index}`,
        }));
        const snapshot = { ...(await getSnapshot(database)), expenses };
        return { runWrite: () => restoreSnapshot(database, { snapshot }) };
    },
};

beforeEach(async () => {
    sqlite = createTestSqlite();
    database = await openDatabase(sqlite);
    records = await populateDatabase(database);
});

test.each(Object.entries(ARRANGEMENTS))(
    "%s changes nothing in a full database, and is saved once there is space",
    async (_description, arrangeWrite) => {
        const scenario = await arrangeWrite(records);
        await forbidGrowth();

        const { error, originalTables } = await repeatUntilFailure(scenario);

        expect(error.code).toBe("DISK_FULL");
        expect(await dumpTables(database)).toEqual(originalTables);

        await allowGrowth();
        await scenario.runWrite();
        // Opening rolls back, so only a committed write remains.
        expect(await dumpTables(await openDatabase(sqlite))).not.toEqual(originalTables);
    },
);
