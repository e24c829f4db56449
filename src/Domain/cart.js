import sumBy from "lodash/sumBy";
import { RANGES } from "../Config/limits";
import { DomainError } from "./DomainError";
import { CASHLESS_PAYMENT, EXACT_PAYMENT, UNSET_PAYMENT } from "./payment";

/**
 * `lines` holds `{ productId, isFree, quantity, priceOverride }`, one per (productId, isFree) pair;
 * that pair is the line's key. `tapHistory` holds the product id of each tile tap that undo can
 * still revert. Every operation here returns a new cart.
 */
export const EMPTY_CART = { lines: [], tapHistory: [], payment: UNSET_PAYMENT };

export const getPaidLineKey = productId => ({ productId, isFree: false });

const findLine = (lines, { productId, isFree }) =>
    lines.find(line => line.productId === productId && line.isFree === isFree);

export const getLineQuantity = (cart, lineKey) => findLine(cart.lines, lineKey)?.quantity ?? 0;

/** Returns the quantity of a product's paid and free lines together. */
export const getProductQuantity = (cart, productId) =>
    sumBy(cart.lines, line => (line.productId === productId ? line.quantity : 0));

const replaceLines = (cart, lines) => {
    if (lines.length === 0) {
        return EMPTY_CART;
    }
    const productIds = new Set(lines.map(line => line.productId));
    return { ...cart, lines, tapHistory: cart.tapHistory.filter(id => productIds.has(id)) };
};

const updateLine = (cart, lineKey, changes) => {
    const targetLine = findLine(cart.lines, lineKey);
    const lines = cart.lines.map(line => (line === targetLine ? { ...line, ...changes } : line));
    return replaceLines(
        cart,
        lines.filter(line => line.quantity > 0),
    );
};

/** Adds `delta`, which may be negative, to a line. The line is created or removed as needed. */
export const changeLineQuantity = (cart, lineKey, delta) => {
    const { productId, isFree } = lineKey;
    const quantity = getLineQuantity(cart, lineKey) + delta;
    if (quantity > RANGES.lineQuantity.max) {
        throw new DomainError(
            "LINE_QUANTITY_LIMIT",
            `changeLineQuantity: quantity of product ${productId} would be ${quantity}, expected at most ${RANGES.lineQuantity.max}`,
            { max: RANGES.lineQuantity.max },
        );
    }
    if (findLine(cart.lines, lineKey) === undefined && quantity > 0) {
        const line = { productId, isFree, quantity, priceOverride: null };
        return replaceLines(cart, [...cart.lines, line]);
    }
    return updateLine(cart, lineKey, { quantity });
};

export const setLineQuantity = (cart, lineKey, quantity) =>
    changeLineQuantity(cart, lineKey, quantity - getLineQuantity(cart, lineKey));

/** Applies a tile tap. */
export const addProduct = (cart, productId) => ({
    ...changeLineQuantity(cart, getPaidLineKey(productId), 1),
    tapHistory: [...cart.tapHistory, productId],
});

/** Reverts the last tile tap: on the paid line, or on the free line it has since become. */
export const undoLastTap = cart => {
    if (cart.tapHistory.length === 0) {
        return cart;
    }
    const productId = cart.tapHistory[cart.tapHistory.length - 1];
    const isFree = getLineQuantity(cart, getPaidLineKey(productId)) === 0;
    const tapHistory = cart.tapHistory.slice(0, -1);
    return changeLineQuantity({ ...cart, tapHistory }, { productId, isFree }, -1);
};

/** Turns a whole line from paid to free or back, merging it into its counterpart if one exists. */
export const toggleFreeLine = (cart, lineKey) => {
    const counterpartKey = { productId: lineKey.productId, isFree: !lineKey.isFree };
    if (findLine(cart.lines, counterpartKey) === undefined) {
        return updateLine(cart, lineKey, counterpartKey);
    }
    const mergedCart = changeLineQuantity(cart, counterpartKey, getLineQuantity(cart, lineKey));
    return setLineQuantity(mergedCart, lineKey, 0);
};

/** Sets the paid line's unit price for this sale only; null returns to the catalogue price. */
export const setPriceOverride = (cart, productId, priceOverride) =>
    updateLine(cart, getPaidLineKey(productId), { priceOverride });

export const retainProducts = (cart, productIds) =>
    replaceLines(
        cart,
        cart.lines.filter(line => productIds.has(line.productId)),
    );

/** An empty cart takes no payment. */
export const updatePayment = (cart, getNextPayment) =>
    cart.lines.length === 0 ? cart : { ...cart, payment: getNextPayment(cart.payment) };

const getSalePayment = ({ paymentMethod, received, change }) => {
    if (paymentMethod === "cashless") {
        return CASHLESS_PAYMENT;
    }
    return change === 0 ? EXACT_PAYMENT : { mode: "digits", amount: received };
};

/** Rebuilds the cart of `sale`, with the sale's prices and payment. Each line has its `product`. */
export const createCartFromSale = sale => {
    let cart = EMPTY_CART;
    for (const { productId, free, quantity, unitPrice, product } of sale.lines) {
        cart = changeLineQuantity(cart, { productId, isFree: free }, quantity);
        if (!free && unitPrice !== product.price) {
            cart = setPriceOverride(cart, productId, unitPrice);
        }
    }
    return updatePayment(cart, () => getSalePayment(sale));
};
