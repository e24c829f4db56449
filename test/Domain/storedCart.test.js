import { addProduct, EMPTY_CART } from "../../src/Domain/cart";
import { parseStoredCart, serializeCart } from "../../src/Domain/storedCart";

const CART = addProduct(EMPTY_CART, "A");
const stringifyCart = changes => JSON.stringify({ ...CART, ...changes });
const stringifyLine = changes => stringifyCart({ lines: [{ ...CART.lines[0], ...changes }] });

test.each([
    ["an empty", EMPTY_CART],
    ["a filled", CART],
])("%s cart survives serialisation", (_description, cart) => {
    expect(parseStoredCart(serializeCart(cart))).toEqual(cart);
});

test.each([
    ["truncated JSON", '{"lines":['],
    ["JSON null", "null"],
    ["a null line", stringifyCart({ lines: [null] })],
    ["no tap history", stringifyCart({ tapHistory: undefined })],
    ["an unknown payment mode", stringifyCart({ payment: { mode: "card", amount: 0 } })],
    ["a negative amount", stringifyCart({ payment: { mode: "digits", amount: -1 } })],
    ["quantity 0", stringifyLine({ quantity: 0 })],
    ["a fractional price", stringifyLine({ priceOverride: 0.5 })],
])("parseStoredCart returns null for %s", (_description, json) => {
    expect(parseStoredCart(json)).toBeNull();
});
