import { deleteConsignment, listConsignorNames, setConsignment } from "../../src/Api/consignments";
import { updateProduct } from "../../src/Api/products";
import { getReport } from "../../src/Api/reports";
import { addStock, adjustStock } from "../../src/Api/stock";
import {
    createCompletedSale,
    createOpenEvent,
    createSetProduct,
    createStockedEvent,
    createStockedProduct,
} from "../helpers/factories";

let database, event, product, postcard, set, ids;

const getOwedAmount = async (eventId = event.id) => (await getReport(database, eventId)).owedAmount;

beforeEach(async () => {
    ({ database, event, product } = await createStockedEvent({ broughtCount: 10, price: 500 }));
    postcard = await createStockedProduct(database, { event, name: "Postcard", price: 100 });
    set = await createSetProduct(database, {
        price: 900,
        components: [{ product, quantity: 2 }, { product: postcard }],
    });
    ids = { eventId: event.id, productId: product.id };
    await setConsignment(database, { ...ids, consignorName: "Moon Press" });
});

test("a consignor's figures cover that consignor's products alone", async () => {
    await addStock(database, { ...ids, quantity: 5 });
    await adjustStock(database, { ...ids, sign: -1, quantity: 1, note: "Sample copy" });
    const lines = [
        { product, quantity: 3 },
        { product, isFree: true },
        { product: set },
        { product: postcard },
    ];
    await createCompletedSale(database, { event, lines });

    expect((await getReport(database, event.id)).consignors).toMatchObject([
        {
            consignorName: "Moon Press",
            owedAmount: 2500,
            stockLevels: [
                {
                    broughtCount: 10,
                    addedCount: 5,
                    adjustedCount: -1,
                    paidCount: 3,
                    freeCount: 1,
                    inSetCount: 2,
                    remainingCount: 8,
                },
            ],
        },
    ]);
});

test("profit excludes what is owed", async () => {
    await createCompletedSale(database, { event, lines: [{ product }, { product: postcard }] });

    expect(await getReport(database, event.id)).toMatchObject({
        grossTotal: 600,
        owedAmount: 500,
        profit: 100,
    });
});

test("a discounted copy is owed at the price it sold for", async () => {
    await createCompletedSale(database, { event, product, priceOverride: 300 });

    expect(await getOwedAmount()).toBe(300);
});

test("a copy in a paid set is owed at its own price at the time of sale", async () => {
    await createCompletedSale(database, { event, product: set });
    await updateProduct(database, { productId: product.id, price: 800 });

    expect(await getOwedAmount()).toBe(1000);
});

test("a copy in a free set is not owed", async () => {
    await createCompletedSale(database, { event, product: set, isFree: true });

    expect(await getOwedAmount()).toBe(0);
});

test("a consignment applies to its own event alone", async () => {
    await createCompletedSale(database, { event, product });
    const nextEvent = await createOpenEvent(database, { name: "Winter Fair" });
    await createCompletedSale(database, { event: nextEvent, product, quantity: 3 });

    expect([await getOwedAmount(nextEvent.id), await getOwedAmount(null)]).toEqual([0, 500]);
});

test("setConsignment replaces the consignor", async () => {
    await setConsignment(database, { ...ids, consignorName: " 星屑書房 " });

    expect((await getReport(database, event.id)).consignors).toMatchObject([
        { consignorName: "星屑書房" },
    ]);
});

test("setConsignment refuses an empty name", async () => {
    await expect(setConsignment(database, { ...ids, consignorName: " " })).rejects.toMatchObject({
        code: "INVALID_INPUT",
    });
});

test("deleteConsignment makes past sales the circle's own", async () => {
    await createCompletedSale(database, { event, product });

    await deleteConsignment(database, ids);

    expect(await getOwedAmount()).toBe(0);
});

test("listConsignorNames lists each name once, the most recently used first", async () => {
    const nextEvent = await createOpenEvent(database, { name: "Winter Fair" });
    await setConsignment(database, {
        ...ids,
        productId: postcard.id,
        consignorName: "Acorn Works",
    });
    await setConsignment(database, { ...ids, eventId: nextEvent.id, consignorName: "Moon Press" });

    expect(await listConsignorNames(database)).toEqual(["Moon Press", "Acorn Works"]);
});
