import { updateCart } from "../../src/Api/cart";
import { completeSale, voidSaleAndRestoreCart } from "../../src/Api/checkout";
import { closeEvent } from "../../src/Api/events";
import { archiveProduct, updateProduct } from "../../src/Api/products";
import { getSale, hasSales } from "../../src/Api/sales";
import { addProduct, EMPTY_CART } from "../../src/Domain/cart";
import { CASHLESS_PAYMENT, UNSET_PAYMENT } from "../../src/Domain/payment";
import { setCurrentTime, setDeviceUtcOffset } from "../helpers/clock";
import {
    createCashPayment,
    createCompletedSale,
    createOpenEvent,
    createStockedEvent,
    fillCart,
} from "../helpers/factories";
import { getRemainingCount, getStoredCart } from "../helpers/queries";

let database, event, product;

beforeEach(async () => {
    ({ database, event, product } = await createStockedEvent({ broughtCount: 7, price: 500 }));
});

afterEach(() => jest.restoreAllMocks());

describe("completeSale", () => {
    test("stores the total, the received amount and the change", async () => {
        await fillCart(database, { product, quantity: 3, payment: createCashPayment(2000) });

        const { id } = await completeSale(database, { eventId: event.id, expectedTotal: 1500 });

        expect(await getSale(database, id)).toMatchObject({
            total: 1500,
            received: 2000,
            change: 500,
            status: "completed",
            paymentMethod: "cash",
            lines: [{ nameSnapshot: "Vol.3", unitPrice: 500, quantity: 3, free: false }],
        });
    });

    test("stores the time with the device's offset", async () => {
        setCurrentTime("2027-08-15T00:00:00Z");
        setDeviceUtcOffset(-420);

        const { id } = await createCompletedSale(database, { event, product });

        expect(await getSale(database, id)).toMatchObject({
            at: 1818288000000,
            utcOffsetMinutes: -420,
        });
    });

    test("clears the cart", async () => {
        await createCompletedSale(database, { event, product });

        expect(await getStoredCart(database)).toEqual(EMPTY_CART);
    });

    test("saves one sale when it is called twice at once", async () => {
        await fillCart(database, { product });
        const parameters = { eventId: event.id, expectedTotal: 500 };

        const [, secondSale] = await Promise.all([
            completeSale(database, parameters),
            completeSale(database, parameters),
        ]);

        expect(secondSale).toBeNull();
        expect(await getRemainingCount(database, { event, product })).toBe(6);
    });

    test("leaves a tap that is queued behind it for the next sale", async () => {
        await fillCart(database, { product, quantity: 2 });

        const [sale, nextCart] = await Promise.all([
            completeSale(database, { eventId: event.id, expectedTotal: 1000 }),
            updateCart(database, cart => addProduct(cart, product.id)),
        ]);

        expect(sale.total).toBe(1000);
        expect(nextCart.lines).toMatchObject([{ quantity: 1 }]);
    });

    test("refuses a received amount below the total", async () => {
        await fillCart(database, { product, payment: createCashPayment(499) });

        await expect(
            completeSale(database, { eventId: event.id, expectedTotal: 500 }),
        ).rejects.toMatchObject({ code: "PAYMENT_INVALID" });
    });

    test("refuses a total above 99,999,999", async () => {
        await expect(
            createCompletedSale(database, {
                event,
                product,
                quantity: 101,
                priceOverride: 999_999,
            }),
        ).rejects.toMatchObject({ code: "PAYMENT_INVALID" });
    });

    test("saves nothing and keeps the cart when the price changed after it was displayed", async () => {
        const cart = await fillCart(database, { product });
        await updateProduct(database, { productId: product.id, price: 600 });

        await expect(
            completeSale(database, { eventId: event.id, expectedTotal: 500 }),
        ).rejects.toMatchObject({ code: "TOTAL_MISMATCH" });

        expect(await hasSales(database, null)).toBe(false);
        expect(await getStoredCart(database)).toEqual(cart);
    });

    test("refuses a closed event", async () => {
        await createOpenEvent(database, { name: "Winter Fair" });
        await fillCart(database, { product });

        await expect(
            completeSale(database, { eventId: event.id, expectedTotal: 500 }),
        ).rejects.toMatchObject({ code: "EVENT_NOT_OPEN" });
    });

    test("completes a free copy with nothing received", async () => {
        const { id } = await createCompletedSale(database, {
            event,
            product,
            isFree: true,
            payment: UNSET_PAYMENT,
        });

        expect(await getSale(database, id)).toMatchObject({
            total: 0,
            received: 0,
            lines: [{ unitPrice: 0, free: true }],
        });
    });

    test("needs no amount key under startAtExact", async () => {
        await updateCart(database, cart => addProduct(cart, product.id));

        const sale = await completeSale(database, {
            eventId: event.id,
            expectedTotal: 500,
            startAtExact: true,
        });

        expect(sale).toMatchObject({ received: 500, change: 0 });
    });

    test("records a cashless payment", async () => {
        const { id } = await createCompletedSale(database, {
            event,
            product,
            payment: CASHLESS_PAYMENT,
        });

        expect(await getSale(database, id)).toMatchObject({
            paymentMethod: "cashless",
            received: 500,
            change: 0,
        });
    });

    test("applies a price override to one sale only", async () => {
        const firstSale = await createCompletedSale(database, {
            event,
            product,
            priceOverride: 300,
        });
        const secondSale = await createCompletedSale(database, { event, product });

        expect([firstSale.total, secondSale.total]).toEqual([300, 500]);
    });

    test("lets the remaining count go negative", async () => {
        await createCompletedSale(database, { event, product, quantity: 9 });

        expect(await getRemainingCount(database, { event, product })).toBe(-2);
    });
});

describe("voidSaleAndRestoreCart", () => {
    test("voids the sale and returns its lines to the cart", async () => {
        const lines = [
            { product, quantity: 2 },
            { product, isFree: true },
        ];
        const sale = await createCompletedSale(database, { event, lines });

        await voidSaleAndRestoreCart(database, { saleId: sale.id, reason: "Fixed" });

        expect(await getSale(database, sale.id)).toMatchObject({
            status: "voided",
            voidReason: "Fixed",
        });
        expect((await getStoredCart(database)).lines).toEqual([
            { productId: product.id, isFree: false, quantity: 2, priceOverride: null },
            { productId: product.id, isFree: true, quantity: 1, priceOverride: null },
        ]);
    });

    test("keeps the sale's price after the catalogue price changed", async () => {
        const sale = await createCompletedSale(database, { event, product });
        await updateProduct(database, { productId: product.id, price: 600 });

        await voidSaleAndRestoreCart(database, { saleId: sale.id });

        expect((await getStoredCart(database)).lines).toMatchObject([{ priceOverride: 500 }]);
    });

    test("keeps the sale's payment method", async () => {
        const sale = await createCompletedSale(database, {
            event,
            product,
            payment: CASHLESS_PAYMENT,
        });

        await voidSaleAndRestoreCart(database, { saleId: sale.id });

        const nextSale = await completeSale(database, { eventId: event.id, expectedTotal: 500 });
        expect(nextSale.paymentMethod).toBe("cashless");
    });

    test("returns the lines once when it is called twice", async () => {
        const sale = await createCompletedSale(database, { event, product });

        await voidSaleAndRestoreCart(database, { saleId: sale.id });
        await voidSaleAndRestoreCart(database, { saleId: sale.id });

        expect((await getStoredCart(database)).lines).toMatchObject([{ quantity: 1 }]);
    });

    test.each([
        ["CART_NOT_EMPTY", () => fillCart(database, { product })],
        ["EVENT_NOT_OPEN", () => closeEvent(database, event.id)],
        ["PRODUCT_ARCHIVED", () => archiveProduct(database, product.id)],
    ])("keeps the sale when it refuses with %s", async (code, arrangeRefusal) => {
        const sale = await createCompletedSale(database, { event, product });
        await arrangeRefusal();

        await expect(voidSaleAndRestoreCart(database, { saleId: sale.id })).rejects.toMatchObject({
            code,
        });

        expect((await getSale(database, sale.id)).status).toBe("completed");
    });
});
