import {
    addProduct,
    changeLineQuantity,
    createCartFromSale,
    EMPTY_CART,
    getPaidLineKey,
    getProductQuantity,
    retainProducts,
    setLineQuantity,
    setPriceOverride,
    toggleFreeLine,
    undoLastTap,
    updatePayment,
} from "../../src/Domain/cart";
import { CASHLESS_PAYMENT, EXACT_PAYMENT } from "../../src/Domain/payment";
import { buildProduct } from "./support/products";

const PAID_A = getPaidLineKey("A");
const FREE_A = { productId: "A", isFree: true };

const tapTiles = (...productIds) => productIds.reduce(addProduct, EMPTY_CART);

describe("quantities", () => {
    test("taps add up per product, in the order of the first tap", () => {
        expect(tapTiles("A", "B", "A").lines).toEqual([
            { productId: "A", isFree: false, quantity: 2, priceOverride: null },
            { productId: "B", isFree: false, quantity: 1, priceOverride: null },
        ]);
    });

    test("setLineQuantity replaces the quantity", () => {
        expect(setLineQuantity(tapTiles("A", "A"), PAID_A, 999).lines).toMatchObject([
            { quantity: 999 },
        ]);
    });

    test("quantity 0 removes the line", () => {
        expect(setLineQuantity(tapTiles("A", "B"), PAID_A, 0).lines).toMatchObject([
            { productId: "B" },
        ]);
    });

    test("decreasing a missing line changes nothing", () => {
        expect(changeLineQuantity(tapTiles("B"), PAID_A, -1)).toEqual(tapTiles("B"));
    });

    test("a tap beyond 999 is refused", () => {
        const cart = setLineQuantity(EMPTY_CART, PAID_A, 999);

        expect(() => addProduct(cart, "A")).toThrow(
            expect.objectContaining({ code: "LINE_QUANTITY_LIMIT" }),
        );
    });

    test("getProductQuantity adds the paid and the free line", () => {
        expect(getProductQuantity(setLineQuantity(tapTiles("A", "B"), FREE_A, 2), "A")).toBe(3);
    });

    test("retainProducts removes the lines and taps of other products", () => {
        expect(retainProducts(tapTiles("A", "B"), new Set(["A"]))).toEqual(tapTiles("A"));
    });
});

describe("free copies", () => {
    test("the toggle applies to the whole line", () => {
        expect(toggleFreeLine(tapTiles("A", "A"), PAID_A).lines).toMatchObject([
            { isFree: true, quantity: 2 },
        ]);
    });

    test("the next tap starts a paid line beside the free one", () => {
        const cart = addProduct(toggleFreeLine(tapTiles("A"), PAID_A), "A");

        expect(cart.lines).toMatchObject([
            { isFree: true, quantity: 1 },
            { isFree: false, quantity: 1 },
        ]);
    });

    test("a toggled line merges into its counterpart", () => {
        const cart = setLineQuantity(tapTiles("A"), FREE_A, 2);

        expect(toggleFreeLine(cart, FREE_A).lines).toMatchObject([{ isFree: false, quantity: 3 }]);
    });

    test("a second toggle with the old key changes nothing", () => {
        const cart = toggleFreeLine(tapTiles("A"), PAID_A);

        expect(toggleFreeLine(cart, PAID_A)).toEqual(cart);
    });
});

describe("undoLastTap", () => {
    test("takes back the last tap", () => {
        expect(undoLastTap(tapTiles("A", "B", "A"))).toEqual(tapTiles("A", "B"));
    });

    test("takes the copy from a line that has become free", () => {
        const cart = toggleFreeLine(tapTiles("A", "A"), PAID_A);

        expect(undoLastTap(cart).lines).toMatchObject([{ isFree: true, quantity: 1 }]);
    });

    test("skips the taps of a removed line", () => {
        const cart = setLineQuantity(tapTiles("B", "B", "A"), PAID_A, 0);

        expect(undoLastTap(cart)).toEqual(tapTiles("B"));
    });

    test("leaves a quantity that no tap added", () => {
        const cart = setLineQuantity(EMPTY_CART, PAID_A, 5);

        expect(undoLastTap(cart).lines).toMatchObject([{ quantity: 5 }]);
    });
});

describe("price override", () => {
    test("stays when another copy is added", () => {
        const cart = addProduct(setPriceOverride(tapTiles("A"), "A", 300), "A");

        expect(cart.lines).toMatchObject([{ quantity: 2, priceOverride: 300 }]);
    });

    test("is removed by null", () => {
        const cart = setPriceOverride(tapTiles("A"), "A", 300);

        expect(setPriceOverride(cart, "A", null)).toEqual(tapTiles("A"));
    });
});

describe("payment", () => {
    test("resets when the cart empties", () => {
        const cart = updatePayment(tapTiles("A"), () => CASHLESS_PAYMENT);

        expect(undoLastTap(cart).payment).toEqual({ mode: "unset", amount: 0 });
    });

    test("is not taken by an empty cart", () => {
        expect(updatePayment(EMPTY_CART, () => EXACT_PAYMENT).payment.mode).toBe("unset");
    });

    test.each([
        [
            { paymentMethod: "cash", received: 500, change: 0 },
            { mode: "exact", amount: 0 },
        ],
        [
            { paymentMethod: "cash", received: 1000, change: 500 },
            { mode: "digits", amount: 1000 },
        ],
        [
            { paymentMethod: "cashless", received: 500, change: 0 },
            { mode: "cashless", amount: 0 },
        ],
    ])("is rebuilt from the sale %j", (sale, expected) => {
        const line = {
            productId: "A",
            product: buildProduct("A"),
            unitPrice: 500,
            quantity: 1,
            free: false,
        };

        expect(createCartFromSale({ ...sale, lines: [line] }).payment).toEqual(expected);
    });
});
