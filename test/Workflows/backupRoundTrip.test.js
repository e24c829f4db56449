import { getSnapshot } from "../../src/Api/backup";
import { createCashMovement, saveCashCount } from "../../src/Api/cash";
import { voidSaleAndRestoreCart } from "../../src/Api/checkout";
import { setConsignment } from "../../src/Api/consignments";
import { createExpense } from "../../src/Api/expenses";
import { deleteProduct, updateProduct } from "../../src/Api/products";
import { setPaymentMethod, voidSale } from "../../src/Api/sales";
import { updateSettings } from "../../src/Api/settings";
import { adjustStock } from "../../src/Api/stock";
import { saveStockCounts } from "../../src/Api/stockCounts";
import { createBackupText } from "../../src/Workflows/backup";
import { createPopulatedBackup } from "../helpers/backups";
import { setCurrentTime, setDeviceUtcOffset } from "../helpers/clock";
import {
    copySale,
    COVER_DATA_URI,
    createCashPayment,
    createCompletedSale,
    createPlannedEvent,
    createSingleProduct,
    createStockedProduct,
} from "../helpers/factories";
import { populateDatabase } from "../helpers/populatedDatabase";
import { createWorkflowServices, restoreDocument } from "./support/services";

/** Each function takes a populated database to an edge of what the app can store. */
const EDGE_CASES = {
    "the largest product and stock": async (database, { event }) => {
        const { id: productId } = await createStockedProduct(database, {
            event,
            broughtCount: 99_999,
            name: "𠮷".repeat(60),
            category: "𠮷".repeat(30),
            price: 999_999,
            lowThreshold: 99_999,
            coverDataUri: COVER_DATA_URI.padEnd(1_048_576, "A"),
        });
        const entry = { productId, quantity: 99_999 };
        await adjustStock(database, {
            ...entry,
            eventId: event.id,
            sign: -1,
            note: "𠮷".repeat(200),
        });
        await saveStockCounts(database, { eventId: event.id, entries: [entry] });
    },
    "the largest sale": (database, { event, product }) =>
        createCompletedSale(database, {
            event,
            product,
            quantity: 999,
            priceOverride: 100_100,
            payment: createCashPayment(99_999_999),
        }),
    "the largest amounts": async database => {
        const amount = 99_999_999;
        const { id: eventId } = await createPlannedEvent(database, { openingCashAmount: amount });
        await createExpense(database, { eventId, category: "other", amount });
        await createCashMovement(database, { eventId, sign: -1, amount });
        await saveCashCount(database, {
            eventId,
            entries: [
                { denomination: 10_000, quantity: 9999 },
                { denomination: 1, quantity: amount },
            ],
        });
    },
    "the largest settings": database =>
        updateSettings(database, {
            currency: "𠮷".repeat(4),
            defaultLowThreshold: 99_999,
            quickAmounts: [1, 1, 999_999],
        }),
    "text with quotes, joiners and decomposed kana": (database, { sale }) =>
        voidSale(database, {
            saleId: sale.id,
            reason: "①ｶﾞ か\u3099\u3000👨‍👩‍👧\u00a0'\"\\u0041 <b>\n\ud800",
        }),
    "a free set": (database, { event, set }) =>
        createCompletedSale(database, { event, product: set, isFree: true }),
    "a sale with change corrected to cashless": async (database, { event, product }) => {
        const sale = await createCompletedSale(database, {
            event,
            product,
            payment: createCashPayment(1000),
        });
        await setPaymentMethod(database, { saleId: sale.id, paymentMethod: "cashless" });
    },
    "a sale returned to the cart": (database, { sale }) =>
        voidSaleAndRestoreCart(database, { saleId: sale.id }),
    "a sold set with changed components": (database, { set, unsoldProduct }) =>
        updateProduct(database, {
            productId: set.id,
            components: [{ productId: unsoldProduct.id, quantity: 99 }],
        }),
    "a set whose last component is deleted": (database, { unsoldProduct }) =>
        deleteProduct(database, unsoldProduct.id),
    "a set changed to a single": (database, { unsoldSet }) =>
        updateProduct(database, { productId: unsoldSet.id, kind: "single" }),
    "a consigned and counted single changed to a set": async (database, { event, product }) => {
        const eventId = event.id;
        const { id: productId } = await createSingleProduct(database);
        await setConsignment(database, { eventId, productId, consignorName: "Moon Press" });
        await saveStockCounts(database, { eventId, entries: [{ productId, quantity: 0 }] });
        await updateProduct(database, {
            productId,
            kind: "set",
            components: [{ productId: product.id, quantity: 1 }],
        });
    },
    "sales in the outermost time zones with a reset clock": async (
        database,
        { event, product },
    ) => {
        setCurrentTime("1970-01-01T00:00Z");
        for (const utcOffsetMinutes of [-720, 840]) {
            setDeviceUtcOffset(utcOffsetMinutes);
            await createCompletedSale(database, { event, product });
        }
    },
    "several pages of sales": (database, { sale }) => copySale(database, { sale, copyCount: 2500 }),
};

/** Backs up `services`, restores the file on another device, and returns that device's snapshot. */
const getRoundTripSnapshot = async services => {
    const otherServices = await createWorkflowServices();
    await restoreDocument(otherServices, { text: await createBackupText(services) });
    return getSnapshot(otherServices.database);
};

afterEach(() => jest.restoreAllMocks());

test.each(Object.entries(EDGE_CASES))(
    "a backup with %s restores the same records",
    async (_description, arrangeEdgeCase) => {
        const services = await createWorkflowServices();
        await arrangeEdgeCase(services.database, await populateDatabase(services.database));

        const snapshot = await getRoundTripSnapshot(services);

        expect(snapshot).toEqual(await getSnapshot(services.database));
    },
);

test("a backup of an empty database restores", async () => {
    const snapshot = await getRoundTripSnapshot(await createWorkflowServices());

    expect(snapshot).toMatchObject({ events: [], products: [], sales: [] });
});

test("a product added after a restored sortOrder of 99,999,999 restores", async () => {
    const services = await createWorkflowServices();
    const backup = await createPopulatedBackup();
    backup.products[0].sortOrder = 99_999_999;
    await restoreDocument(services, { text: JSON.stringify(backup) });
    await createSingleProduct(services.database);

    const snapshot = await getRoundTripSnapshot(services);

    expect(snapshot.products.at(-1).sortOrder).toBe(100_000_000);
});
