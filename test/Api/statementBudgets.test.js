import { prefetchCart, updateCart } from "../../src/Api/cart";
import { completeSale } from "../../src/Api/checkout";
import { getReport } from "../../src/Api/reports";
import { listSales } from "../../src/Api/sales";
import { prepareLaunch } from "../../src/Api/sharedState";
import { listStockLevels } from "../../src/Api/stock";
import { openDatabase } from "../../src/Database/db";
import { addProduct } from "../../src/Domain/cart";
import {
    COVER_DATA_URI,
    createCompletedSale,
    createSetProduct,
    createStockedEvent,
    fillCart,
} from "../helpers/factories";
import { createMonitoredSqlite } from "../helpers/monitoredSqlite";

const LARGE_TABLE_SCAN = /^SCAN (sales|sale_lines|line|component|stock_movements|brought)\b/;

let sqlite, database, event, product;

const listWriteVerbs = () =>
    sqlite.statements.map(sql => sql.split(" ")[0]).filter(verb => verb !== "SELECT");

const listQueryPlanSteps = async statements => {
    const steps = [];
    for (const sql of statements) {
        const parameters = (sql.match(/\?/g) ?? []).map(() => 1);
        steps.push(...(await database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
    }
    return steps.map(step => step.detail);
};

beforeEach(async () => {
    sqlite = createMonitoredSqlite();
    database = await openDatabase(sqlite);
    ({ event, product } = await createStockedEvent({ database, coverDataUri: COVER_DATA_URI }));
    sqlite.clearStatements();
});

test("a tile tap sends one write statement", async () => {
    await updateCart(database, cart => addProduct(cart, product.id));

    expect(listWriteVerbs()).toEqual(["UPDATE"]);
});

test("tile taps after prefetchCart send no read", async () => {
    await prefetchCart(database);
    sqlite.clearStatements();

    await updateCart(database, cart => addProduct(cart, product.id));
    await updateCart(database, cart => addProduct(cart, product.id));

    expect(sqlite.statements.map(sql => sql.split(" ")[0])).toEqual(["UPDATE", "UPDATE"]);
});

test("a tile tap after a sale starts from the cleared cart, not the cached one", async () => {
    await createCompletedSale(database, { event, product, quantity: 3 });

    const { lines } = await updateCart(database, cart => addProduct(cart, product.id));

    expect(lines).toMatchObject([{ quantity: 1 }]);
});

test("a sale of 100 lines of sets sends six write statements", async () => {
    for (let index = 0; index < 100; index++) {
        const set = await createSetProduct(database, { price: 700, components: [{ product }] });
        await fillCart(database, { product: set });
    }
    sqlite.clearStatements();

    await completeSale(database, { eventId: event.id, expectedTotal: 70_000 });

    expect(listWriteVerbs()).toEqual(["BEGIN", "INSERT", "INSERT", "INSERT", "UPDATE", "COMMIT"]);
});

test("a sale and the refreshed stock levels read no image data", async () => {
    await createCompletedSale(database, { event, product });
    await listStockLevels(database, event.id);

    expect(sqlite.statements.filter(sql => sql.includes("data_uri"))).toEqual([]);
});

test("a launch with nothing to repair changes no row, so it works on a full disk", async () => {
    await prepareLaunch(database, { deviceLanguage: "en" });
    sqlite.clearStatements();

    await prepareLaunch(database, { deviceLanguage: "en" });

    expect(listWriteVerbs()).toEqual(["BEGIN", "COMMIT"]);
});

test.each([
    ["listStockLevels", () => listStockLevels(database, event.id)],
    ["listSales", () => listSales(database, { eventId: event.id, limit: 5 })],
    ["getReport", () => getReport(database, event.id)],
])("%s of one event scans no table that grows with other events", async (_name, runQuery) => {
    await runQuery();

    const steps = await listQueryPlanSteps([...sqlite.statements]);

    expect(steps).toContainEqual(expect.stringMatching(/^SEARCH sales /));
    expect(steps.filter(step => LARGE_TABLE_SCAN.test(step))).toEqual([]);
});
