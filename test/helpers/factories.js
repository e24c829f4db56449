import { updateCart } from "../../src/Api/cart";
import { completeSale } from "../../src/Api/checkout";
import { createEvent, findOpenEvent, getEvent, openEvent } from "../../src/Api/events";
import { createProduct, listProducts } from "../../src/Api/products";
import { insertRecords, listRecords } from "../../src/Api/records";
import { RECORD_TYPES } from "../../src/Api/recordTypes";
import { setBroughtCount } from "../../src/Api/stock";
import { changeLineQuantity, setPriceOverride, updatePayment } from "../../src/Domain/cart";
import { calculateCheckout } from "../../src/Domain/checkout";
import { indexBy } from "../../src/Domain/collections";
import { EXACT_PAYMENT } from "../../src/Domain/payment";
import { setCurrentTime, setDeviceUtcOffset } from "./clock";
import { createTestDatabase } from "./database";

// Every factory writes through the real Api.

export const COVER_DATA_URI = "data:image/jpeg;base64,AAAA";

export const createPlannedEvent = (database, fields) =>
    createEvent(database, { name: "Summer Fair", date: "2027-08-15", ...fields });

/** Closes the event that was open before, if any. */
export const createOpenEvent = async (database, fields) => {
    const { id: eventId } = await createPlannedEvent(database, fields);
    const previousEvent = await findOpenEvent(database);
    await openEvent(database, { eventId, closingEventId: previousEvent?.id });
    return getEvent(database, eventId);
};

export const createSingleProduct = (database, fields) =>
    createProduct(database, {
        name: "Vol.3",
        price: 500,
        color: "#0277BD",
        lowThreshold: 3,
        ...fields,
    });

/** `components` holds `{ product, quantity = 1 }`. */
export const createSetProduct = (database, { components, ...fields }) =>
    createSingleProduct(database, {
        name: "Starter set",
        price: 700,
        kind: "set",
        components: components.map(({ product, quantity = 1 }) => ({
            productId: product.id,
            quantity,
        })),
        ...fields,
    });

export const createStockedProduct = async (database, { event, broughtCount = 10, ...fields }) => {
    const product = await createSingleProduct(database, fields);
    await setBroughtCount(database, {
        eventId: event.id,
        productId: product.id,
        quantity: broughtCount,
    });
    return product;
};

/**
 * Creates the open event "Summer Fair" with `broughtCount` copies of "Vol.3" at ¥500, in `database`
 * or else in a new one. The other options are fields of the product.
 */
export const createStockedEvent = async ({ database: existingDatabase, ...options } = {}) => {
    const database = existingDatabase ?? (await createTestDatabase());
    const event = await createOpenEvent(database);
    const product = await createStockedProduct(database, { event, ...options });
    return { database, event, product };
};

const addCartLine = (cart, { product, quantity = 1, isFree = false, priceOverride }) => {
    const nextCart = changeLineQuantity(cart, { productId: product.id, isFree }, quantity);
    return priceOverride === undefined
        ? nextCart
        : setPriceOverride(nextCart, product.id, priceOverride);
};

/**
 * Adds `lines` of `{ product, quantity = 1, isFree = false, priceOverride }` to the stored cart.
 * The fields of a single line can be given without `lines`. Returns the cart.
 */
export const fillCart = async (database, { lines, payment = EXACT_PAYMENT, ...singleLine }) => {
    for (const line of lines ?? [singleLine]) {
        await updateCart(database, cart => addCartLine(cart, line));
    }
    return updateCart(database, cart => updatePayment(cart, () => payment));
};

/** Fills the cart (see fillCart) and completes the sale in the open `event`. */
export const createCompletedSale = async (database, { event, ...cartOptions }) => {
    const cart = await fillCart(database, cartOptions);
    const productsById = indexBy(await listProducts(database), product => product.id);
    const { total } = calculateCheckout(cart, { productsById, startAtExact: false });
    return completeSale(database, { eventId: event.id, expectedTotal: total });
};

/** Completes a sale at `localDateTime` in Japan, then restores the clock. */
export const createSaleAt = async (database, localDateTime, saleOptions) => {
    const clockSpies = [setDeviceUtcOffset(540), setCurrentTime(`${localDateTime}+09:00`)];
    const sale = await createCompletedSale(database, saleOptions);
    clockSpies.forEach(spy => spy.mockRestore());
    return sale;
};

/** Returns the payment of a seller who typed `amount` on the keypad. */
export const createCashPayment = amount => ({ mode: "digits", amount });

/** Stores `copyCount` copies of `sale` and its lines in a few statements, and returns their ids. */
export const copySale = async (database, { sale, copyCount }) => {
    const lines = await listRecords(database, RECORD_TYPES.saleLines, { saleId: sale.id });
    const saleIds = Array.from({ length: copyCount }, (_, index) => `copy-${index}`);
    await insertRecords(
        database,
        RECORD_TYPES.sales,
        saleIds.map(id => ({ ...sale, id })),
    );
    await insertRecords(
        database,
        RECORD_TYPES.saleLines,
        saleIds.flatMap(saleId =>
            lines.map((line, index) => ({ ...line, id: `${saleId}-${index}`, saleId })),
        ),
    );
    return saleIds;
};
