import { closeEvent } from "../../src/Api/events";
import { updateProduct } from "../../src/Api/products";
import { getSale, hasSales, listSales, setPaymentMethod, voidSale } from "../../src/Api/sales";
import { setCurrentTime, setDeviceUtcOffset } from "../helpers/clock";
import {
    createCashPayment,
    createCompletedSale,
    createPlannedEvent,
    createSingleProduct,
    createStockedEvent,
} from "../helpers/factories";
import { getRemainingCount } from "../helpers/queries";

let database, event, product, saleId;

beforeEach(async () => {
    setCurrentTime("2027-08-15T00:00:00Z");
    setDeviceUtcOffset(540);
    ({ database, event, product } = await createStockedEvent({ broughtCount: 15 }));
    const payment = createCashPayment(2000);
    saleId = (await createCompletedSale(database, { event, product, quantity: 3, payment })).id;
});

afterEach(() => jest.restoreAllMocks());

test("getSale keeps the name and price of the time of sale", async () => {
    await updateProduct(database, { productId: product.id, name: "Vol.3 reprint", price: 600 });

    expect((await getSale(database, saleId)).lines).toMatchObject([
        { nameSnapshot: "Vol.3", unitPrice: 500 },
    ]);
});

describe("voidSale", () => {
    test("restores the stock once when it is called twice", async () => {
        await voidSale(database, { saleId });
        await voidSale(database, { saleId });

        expect(await getRemainingCount(database, { event, product })).toBe(15);
    });

    test("keeps the time and reason of the first void", async () => {
        await voidSale(database, { saleId, reason: " Duplicate " });
        setCurrentTime("2027-08-16T00:00:00Z");

        await voidSale(database, { saleId, reason: "Returned" });

        expect(await getSale(database, saleId)).toMatchObject({
            voidedAt: 1818288000000,
            voidReason: "Duplicate",
        });
    });

    test("stores an empty reason as null", async () => {
        await voidSale(database, { saleId, reason: "" });

        expect(await getSale(database, saleId)).toMatchObject({
            status: "voided",
            voidReason: null,
        });
    });

    test("works in a closed event", async () => {
        await closeEvent(database, event.id);

        await voidSale(database, { saleId });

        expect(await getSale(database, saleId)).toMatchObject({
            status: "voided",
            event: { status: "closed" },
        });
    });

    test("refuses a reason of 201 characters", async () => {
        await expect(voidSale(database, { saleId, reason: "a".repeat(201) })).rejects.toMatchObject(
            { code: "INVALID_INPUT" },
        );
    });
});

describe("listSales", () => {
    test("keeps a voided sale listed", async () => {
        await voidSale(database, { saleId });

        expect(await listSales(database, { eventId: event.id, limit: 5 })).toEqual([
            {
                id: saleId,
                at: 1818288000000,
                utcOffsetMinutes: 540,
                total: 1500,
                status: "voided",
                paymentMethod: "cash",
                lines: [{ name: "Vol.3", quantity: 3 }],
            },
        ]);
    });

    test("puts the last sale first after the clock moved back", async () => {
        setCurrentTime("2027-08-14T00:00:00Z");
        await createCompletedSale(database, { event, product });

        expect(await listSales(database, { eventId: event.id, limit: 5 })).toMatchObject([
            { total: 500 },
            { total: 1500 },
        ]);
    });

    test("limits sales, not lines", async () => {
        const postcard = await createSingleProduct(database, { name: "Postcard" });
        await createCompletedSale(database, { event, lines: [{ product: postcard }, { product }] });

        expect(await listSales(database, { eventId: event.id, limit: 1 })).toMatchObject([
            { lines: [{ name: "Postcard" }, { name: "Vol.3" }] },
        ]);
    });

    test("omits the sales of other events", async () => {
        const otherEvent = await createPlannedEvent(database);

        expect(await listSales(database, { eventId: otherEvent.id, limit: 5 })).toEqual([]);
    });
});

describe("hasSales", () => {
    test("counts a voided sale", async () => {
        await voidSale(database, { saleId });

        expect(await hasSales(database, null)).toBe(true);
    });

    test("ignores other events", async () => {
        const otherEvent = await createPlannedEvent(database);

        expect(await hasSales(database, otherEvent.id)).toBe(false);
    });
});

test("setPaymentMethod changes the method and no amount", async () => {
    await setPaymentMethod(database, { saleId, paymentMethod: "cashless" });

    expect(await getSale(database, saleId)).toMatchObject({
        paymentMethod: "cashless",
        total: 1500,
        received: 2000,
        change: 500,
    });
});
