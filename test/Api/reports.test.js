import { createExpense } from "../../src/Api/expenses";
import { archiveProduct, updateProduct } from "../../src/Api/products";
import { getReport } from "../../src/Api/reports";
import { voidSale } from "../../src/Api/sales";
import { addStock, adjustStock, setBroughtCount } from "../../src/Api/stock";
import { CASHLESS_PAYMENT } from "../../src/Domain/payment";
import { setCurrentTime, setDeviceUtcOffset } from "../helpers/clock";
import {
    createCompletedSale,
    createOpenEvent,
    createPlannedEvent,
    createSaleAt,
    createSingleProduct,
    createStockedEvent,
    createStockedProduct,
} from "../helpers/factories";

let database, event, product;

const sellProduct = options => createCompletedSale(database, { event, product, ...options });

const sellProductAt = (japanDateTime, options) =>
    createSaleAt(database, japanDateTime, { event, product, ...options });

const getEventReport = () => getReport(database, event.id);

beforeEach(async () => {
    setDeviceUtcOffset(540);
    ({ database, event, product } = await createStockedEvent({ broughtCount: 10, price: 500 }));
});

afterEach(() => jest.restoreAllMocks());

describe("summary", () => {
    test("is 0 before the first sale", async () => {
        expect(await getEventReport()).toMatchObject({
            hasSales: false,
            grossTotal: 0,
            saleCount: 0,
            unitCount: 0,
            averageSaleAmount: 0,
            hours: [],
            days: [],
        });
    });

    test("one voided ¥500 sale and one free copy are ¥0, 1 sale and 1 unit", async () => {
        await voidSale(database, { saleId: (await sellProduct()).id });
        await sellProduct({ isFree: true });

        expect(await getEventReport()).toMatchObject({
            grossTotal: 0,
            saleCount: 1,
            unitCount: 1,
            freeCount: 1,
        });
    });

    test("rounds the average per sale", async () => {
        await sellProduct();
        await sellProduct();
        await sellProduct({ quantity: 2 });

        expect((await getEventReport()).averageSaleAmount).toBe(667);
    });

    test("splits cash from cashless", async () => {
        await sellProduct();
        await sellProduct({ quantity: 2, payment: CASHLESS_PAYMENT });

        expect((await getEventReport()).payments).toEqual({
            cash: { revenue: 500, saleCount: 1 },
            cashless: { revenue: 1000, saleCount: 1 },
        });
    });
});

describe("items", () => {
    test("are ordered by revenue, with their shares", async () => {
        const artBook = await createStockedProduct(database, {
            event,
            name: "Art book",
            price: 1500,
        });
        await sellProduct({ lines: [{ product }, { product: artBook }] });

        expect((await getEventReport()).items).toMatchObject([
            { product: { name: "Art book" }, revenue: 1500, revenueShare: 0.75 },
            { product: { name: "Vol.3" }, revenue: 500, revenueShare: 0.25 },
        ]);
    });

    test("group past prices and names under the current name", async () => {
        await sellProduct();
        await updateProduct(database, { productId: product.id, name: "Vol.3 reprint", price: 600 });
        await sellProduct();

        expect((await getEventReport()).items).toMatchObject([
            { product: { name: "Vol.3 reprint" }, unitCount: 2, revenue: 1100 },
        ]);
    });

    test("include an archived product", async () => {
        await sellProduct();
        await archiveProduct(database, product.id);

        expect((await getEventReport()).items).toMatchObject([{ revenue: 500 }]);
    });

    test("include an unsold product only when it is stocked", async () => {
        await createSingleProduct(database, { name: "Postcard" });

        expect((await getEventReport()).items).toMatchObject([
            { product: { name: "Vol.3" }, unitCount: 0, revenueShare: null, sellThrough: 0 },
        ]);
    });

    test("divide sell-through by brought + added, without adjustments", async () => {
        const ids = { eventId: event.id, productId: product.id };
        await addStock(database, { ...ids, quantity: 10 });
        await adjustStock(database, { ...ids, sign: -1, quantity: 4, note: "Damaged" });
        await sellProduct({ quantity: 5 });

        expect((await getEventReport()).items).toMatchObject([
            { stockedCount: 20, sellThrough: 0.25 },
        ]);
    });

    test("let sell-through exceed 100%", async () => {
        await sellProduct({ quantity: 12 });

        expect((await getEventReport()).items).toMatchObject([{ sellThrough: 1.2 }]);
    });
});

describe("hours and days", () => {
    test("hours run from the first to the last sale, empty hours included", async () => {
        await sellProductAt("2027-08-15T10:59:59.999");
        await sellProductAt("2027-08-15T12:00:00", { quantity: 2 });

        expect((await getEventReport()).hours).toEqual([
            { hour: 10, revenue: 500, saleCount: 1 },
            { hour: 11, revenue: 0, saleCount: 0 },
            { hour: 12, revenue: 1000, saleCount: 1 },
        ]);
    });

    test("a sale at 08:30 in Japan keeps its date and hour in Los Angeles", async () => {
        await sellProductAt("2027-08-15T08:30:00");
        setDeviceUtcOffset(-420);

        expect((await getEventReport()).days).toMatchObject([
            { isoDate: "2027-08-15", hours: [{ hour: 8 }] },
        ]);
    });

    test("an offset with half an hour moves the hour boundary", async () => {
        setDeviceUtcOffset(330);
        setCurrentTime("2027-08-15T04:30:00Z");
        await sellProduct();

        expect((await getEventReport()).hours).toMatchObject([{ hour: 10 }]);
    });

    test("days are in calendar order after the clock moved back", async () => {
        await sellProductAt("2027-08-16T00:00:00");
        await sellProductAt("2027-08-15T23:59:59", { quantity: 2 });

        expect((await getEventReport()).days).toMatchObject([
            { isoDate: "2027-08-15", revenue: 1000, hours: [{ hour: 23 }] },
            { isoDate: "2027-08-16", revenue: 500, hours: [{ hour: 0 }] },
        ]);
    });
});

describe("all events", () => {
    beforeEach(async () => {
        await sellProductAt("2027-08-15T11:10:00", { quantity: 4 });
        const nextEvent = await createOpenEvent(database, {
            name: "Winter Fair",
            date: "2027-12-30",
        });
        await setBroughtCount(database, {
            eventId: nextEvent.id,
            productId: product.id,
            quantity: 30,
        });
        await sellProductAt("2027-12-30T11:50:00", { event: nextEvent, quantity: 6 });
        await createExpense(database, { eventId: nextEvent.id, category: "travel", amount: 800 });
        await createPlannedEvent(database, { name: "Spring Fair" });
    });

    test("sell-through is total sold ÷ the sum of each event's stock", async () => {
        expect((await getReport(database, null)).items).toMatchObject([
            { soldCount: 10, stockedCount: 40, sellThrough: 0.25 },
        ]);
    });

    test("hours are hours of the day", async () => {
        expect((await getReport(database, null)).hours).toEqual([
            { hour: 11, revenue: 5000, saleCount: 2 },
        ]);
    });

    test("the comparison has a row for each event with figures", async () => {
        expect((await getReport(database, null)).eventSummaries).toMatchObject([
            { event: { name: "Winter Fair" }, grossTotal: 3000, unitCount: 6, profit: 2200 },
            { event: { name: "Summer Fair" }, grossTotal: 2000, unitCount: 4, profit: 2000 },
        ]);
    });
});
