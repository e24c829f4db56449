import { getReport } from "../../src/Api/reports";
import { voidSale } from "../../src/Api/sales";
import { listStockMovements } from "../../src/Api/stock";
import { adjustStockToCount, saveStockCounts } from "../../src/Api/stockCounts";
import {
    createCompletedSale,
    createSetProduct,
    createSingleProduct,
    createStockedEvent,
    createStockedProduct,
} from "../helpers/factories";

let database, event, product, duplicateSale, ids;

const saveCount = (quantity, productId = product.id) =>
    saveStockCounts(database, { eventId: event.id, entries: [{ productId, quantity }] });

const listStockCounts = async () => (await getReport(database, event.id)).stockCountResults;

// 10 were brought, and 4 were rung up where 3 were sold.
beforeEach(async () => {
    ({ database, event, product } = await createStockedEvent({ broughtCount: 10 }));
    ids = { eventId: event.id, productId: product.id };
    await createCompletedSale(database, { event, product, quantity: 3 });
    duplicateSale = await createCompletedSale(database, { event, product });
});

describe("saveStockCounts", () => {
    test("a count of 7 is 1 over and changes no stock", async () => {
        await saveCount("7");

        expect(await listStockCounts()).toMatchObject([
            { remainingCount: 6, countedQuantity: 7, difference: 1 },
        ]);
    });

    test("voiding the duplicate makes the count match", async () => {
        await saveCount(7);

        await voidSale(database, { saleId: duplicateSale.id });

        expect(await listStockCounts()).toMatchObject([{ difference: 0 }]);
    });

    test("0 is a count", async () => {
        await saveCount("0");

        expect(await listStockCounts()).toMatchObject([{ countedQuantity: 0, difference: -6 }]);
    });

    test("an emptied field is not counted", async () => {
        await saveCount(7);

        await saveCount("");

        expect(await listStockCounts()).toMatchObject([
            { countedQuantity: null, difference: null },
        ]);
    });

    test("other products keep their counts", async () => {
        const postcard = await createStockedProduct(database, { event, name: "Postcard" });
        await saveCount(7);

        await saveCount(9, postcard.id);

        expect(await listStockCounts()).toMatchObject([
            { countedQuantity: 7 },
            { countedQuantity: 9 },
        ]);
    });
});

test("sets and unstocked products are not offered for counting", async () => {
    await createSetProduct(database, { components: [{ product }] });
    await createSingleProduct(database, { name: "Postcard" });

    expect(await listStockCounts()).toMatchObject([{ product: { name: "Vol.3" } }]);
});

describe("adjustStockToCount", () => {
    test.each([7, 2])("makes the remaining count match %i", async quantity => {
        await adjustStockToCount(database, { ...ids, quantity, note: "Recount" });

        expect(await listStockCounts()).toMatchObject([
            { remainingCount: quantity, difference: 0 },
        ]);
    });

    test("writes one adjustment when it is called twice", async () => {
        await adjustStockToCount(database, { ...ids, quantity: 7, note: "Recount" });
        await adjustStockToCount(database, { ...ids, quantity: 7, note: "Recount" });

        expect(await listStockMovements(database, ids)).toMatchObject([
            { kind: "adjust", quantity: 1, note: "Recount" },
            { kind: "brought" },
        ]);
    });
});
