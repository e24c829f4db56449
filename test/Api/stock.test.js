import { closeEvent } from "../../src/Api/events";
import {
    addStock,
    adjustStock,
    listCarryOverSources,
    listStockLevels,
    listStockMovements,
    setBroughtCount,
    setBroughtCounts,
} from "../../src/Api/stock";
import { setCurrentTime } from "../helpers/clock";
import {
    createCompletedSale,
    createPlannedEvent,
    createSingleProduct,
    createStockedEvent,
} from "../helpers/factories";
import { getRemainingCount, getStockLevel } from "../helpers/queries";

let database, event, product, ids;

beforeEach(async () => {
    setCurrentTime("2027-08-15T10:00:00+09:00");
    ({ database, event, product } = await createStockedEvent({ broughtCount: 7 }));
    ids = { eventId: event.id, productId: product.id };
});

afterEach(() => jest.restoreAllMocks());

describe("listStockLevels", () => {
    test("remaining is brought + added + adjusted − sold", async () => {
        await addStock(database, { ...ids, quantity: 5 });
        await addStock(database, { ...ids, quantity: 5 });
        await adjustStock(database, { ...ids, sign: -1, quantity: 3, note: "Damaged" });
        await adjustStock(database, { ...ids, sign: 1, quantity: 1, note: "Recount" });
        await createCompletedSale(database, { event, product, quantity: 4 });

        expect(await listStockLevels(database, event.id)).toMatchObject([
            {
                broughtCount: 7,
                addedCount: 10,
                adjustedCount: -2,
                soldCount: 4,
                remainingCount: 11,
            },
        ]);
    });

    test("a free copy leaves the stock", async () => {
        await createCompletedSale(database, { event, product, isFree: true });

        expect(await getRemainingCount(database, { event, product })).toBe(6);
    });

    test("another event's movements and sales give no count", async () => {
        await createCompletedSale(database, { event, product });
        const otherEvent = await createPlannedEvent(database);

        expect(await listStockLevels(database, otherEvent.id)).toMatchObject([
            { hasRemainingCount: false, remainingCount: 0 },
        ]);
    });

    test("a product without a count gets one by being sold", async () => {
        const postcard = await createSingleProduct(database, { name: "Postcard" });

        await createCompletedSale(database, { event, product: postcard });

        expect(await getStockLevel(database, { event, product: postcard })).toMatchObject({
            hasRemainingCount: true,
            remainingCount: -1,
        });
    });
});

describe("setBroughtCount", () => {
    test.each([7, 0, 99_999])("replaces 7 with %i", async quantity => {
        await setBroughtCount(database, { ...ids, quantity });

        expect(await getRemainingCount(database, { event, product })).toBe(quantity);
    });

    test("counts the last entry after the clock moved back", async () => {
        setCurrentTime("2027-08-15T09:00:00+09:00");

        await setBroughtCount(database, { ...ids, quantity: 5 });

        expect(await getRemainingCount(database, { event, product })).toBe(5);
    });

    test("keeps earlier additions", async () => {
        await addStock(database, { ...ids, quantity: 3 });

        await setBroughtCount(database, { ...ids, quantity: 5 });

        expect(await getRemainingCount(database, { event, product })).toBe(8);
    });

    test("works in a closed event", async () => {
        await closeEvent(database, event.id);

        await setBroughtCount(database, { ...ids, quantity: "１２" });

        expect(await getRemainingCount(database, { event, product })).toBe(12);
    });
});

test.each([
    ["brought −1", setBroughtCount, { quantity: -1 }],
    ["brought 100,000", setBroughtCount, { quantity: 100_000 }],
    ["an addition of 0", addStock, { quantity: 0 }],
    ["a note of 201 characters", addStock, { quantity: 1, note: "a".repeat(201) }],
    ["an adjustment of 0", adjustStock, { sign: 1, quantity: 0, note: "Recount" }],
    ["an adjustment without a reason", adjustStock, { sign: 1, quantity: 1, note: " " }],
])("%s is refused", async (_description, runWrite, input) => {
    await expect(runWrite(database, { ...ids, ...input })).rejects.toMatchObject({
        code: "INVALID_INPUT",
    });
});

test("listStockMovements puts the last entry first after the clock moved back", async () => {
    setCurrentTime("2027-08-15T09:00:00+09:00");
    await adjustStock(database, { ...ids, sign: -1, quantity: 1, note: "見本誌" });

    expect(await listStockMovements(database, ids)).toMatchObject([
        { kind: "adjust", quantity: -1, note: "見本誌" },
        { kind: "brought", quantity: 7, note: null },
    ]);
});

describe("carry-over", () => {
    let nextEvent, postcard;

    const carryOverCounts = (productQuantity, postcardQuantity) =>
        setBroughtCounts(database, {
            eventId: nextEvent.id,
            entries: [
                { productId: product.id, quantity: productQuantity },
                { productId: postcard.id, quantity: postcardQuantity },
            ],
        });

    beforeEach(async () => {
        nextEvent = await createPlannedEvent(database, { name: "Winter Fair" });
        postcard = await createSingleProduct(database, { name: "Postcard" });
    });

    test("the sources are the other events with movements", async () => {
        await createPlannedEvent(database, { name: "Spring Fair" });
        await carryOverCounts(7, 20);

        expect(await listCarryOverSources(database, nextEvent.id)).toMatchObject([
            { name: "Summer Fair" },
        ]);
    });

    test("every entry is saved as brought", async () => {
        await carryOverCounts(7, "20");

        expect(await listStockLevels(database, nextEvent.id)).toMatchObject([
            { broughtCount: 7 },
            { broughtCount: 20 },
        ]);
    });

    test("one invalid entry saves none", async () => {
        await expect(carryOverCounts(7, "2.5")).rejects.toMatchObject({ code: "INVALID_INPUT" });

        expect(await listStockLevels(database, nextEvent.id)).toMatchObject([
            { hasRemainingCount: false },
            { hasRemainingCount: false },
        ]);
    });
});
