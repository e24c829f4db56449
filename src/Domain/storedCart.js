import attempt from "lodash/attempt";
import { RANGES } from "../Config/limits";
import { EMPTY_CART } from "./cart";
import { DomainError } from "./DomainError";
import { isIntegerInRange } from "./parsing";
import { PAYMENT_MODES } from "./payment";

// These checks run on every tile tap, where a yup schema would cost milliseconds.

const isCartLine = line =>
    typeof line?.productId === "string" &&
    typeof line.isFree === "boolean" &&
    isIntegerInRange(line.quantity, RANGES.lineQuantity) &&
    (line.priceOverride === null || isIntegerInRange(line.priceOverride, RANGES.price));

const isCart = cart =>
    Array.isArray(cart?.lines) &&
    cart.lines.every(isCartLine) &&
    Array.isArray(cart.tapHistory) &&
    PAYMENT_MODES.includes(cart.payment?.mode) &&
    isIntegerInRange(cart.payment.amount, RANGES.amount);

/** Throws for a cart that parseStoredCart would discard, since storing it would lose every line. */
export const serializeCart = cart => {
    const json = JSON.stringify(cart);
    if (!isCart(cart)) {
        throw new DomainError("INVALID_INPUT", `serializeCart: cart ${json} has an invalid value`);
    }
    return cart.lines.length === 0 ? null : json;
};

/** The inverse of serializeCart. Returns null when `json` is corrupt. */
export const parseStoredCart = json => {
    if (json === null) {
        return EMPTY_CART;
    }
    const cart = attempt(JSON.parse, json);
    return isCart(cart) ? cart : null;
};
