import { calculateCheckout, listStockShortages } from "../../src/Domain/checkout";
import { indexBy } from "../../src/Domain/collections";
import { EXACT_PAYMENT, UNSET_PAYMENT } from "../../src/Domain/payment";
import { indexStockLevels } from "../../src/Domain/stockLevels";
import { buildProduct, buildSet } from "./support/products";

const PRODUCT_A = buildProduct("A", { price: 500 });
const PRODUCT_B = buildProduct("B", { price: 300 });

describe("calculateCheckout", () => {
    const priceLines = (lines, payment = UNSET_PAYMENT) =>
        calculateCheckout(
            {
                lines: lines.map(line => ({
                    quantity: 1,
                    isFree: false,
                    priceOverride: null,
                    ...line,
                })),
                payment,
            },
            {
                productsById: indexBy([PRODUCT_A, PRODUCT_B], product => product.id),
                startAtExact: false,
            },
        );

    test("sums price × quantity", () => {
        expect(priceLines([{ productId: "A", quantity: 2 }, { productId: "B" }])).toMatchObject({
            total: 1300,
            unitCount: 3,
        });
    });

    test("prices a free line at 0, whatever its override", () => {
        expect(priceLines([{ productId: "A", isFree: true, priceOverride: 300 }]).total).toBe(0);
    });

    test("takes an override of 0 as a price", () => {
        expect(priceLines([{ productId: "A", priceOverride: 0 }]).total).toBe(0);
    });

    test("leaves out a line whose product is gone", () => {
        expect(priceLines([{ productId: "deleted" }, { productId: "B" }]).lines).toMatchObject([
            { productId: "B" },
        ]);
    });

    test.each([
        [500, false],
        [799, false],
        [800, true],
    ])("¥800 with %i received has canComplete %p", (amount, expected) => {
        const checkout = priceLines([{ productId: "A" }, { productId: "B" }], {
            mode: "digits",
            amount,
        });

        expect(checkout.canComplete).toBe(expected);
    });

    test("cannot complete an empty cart", () => {
        expect(priceLines([], EXACT_PAYMENT)).toMatchObject({ isEmpty: true, canComplete: false });
    });

    test("can complete a total of 0 with nothing received", () => {
        expect(priceLines([{ productId: "A", isFree: true }]).canComplete).toBe(true);
    });

    test("cannot complete a total above 99,999,999", () => {
        const checkout = priceLines(
            [{ productId: "A", quantity: 200, priceOverride: 500_000 }],
            EXACT_PAYMENT,
        );

        expect(checkout).toMatchObject({ isOverLimit: true, canComplete: false });
    });
});

describe("listStockShortages", () => {
    const indexLevels = remainingCount =>
        indexStockLevels([
            { product: PRODUCT_A, remainingCount },
            { product: PRODUCT_B, remainingCount: 10 },
        ]);

    test("accepts a sale of the last copy", () => {
        expect(listStockShortages([{ product: PRODUCT_A, quantity: 2 }], indexLevels(2))).toEqual(
            [],
        );
    });

    test.each([
        [0, true],
        [-1, false],
    ])("a sale at remaining %i has isNewlyNegative %p", (remainingCount, isNewlyNegative) => {
        const shortages = listStockShortages(
            [{ product: PRODUCT_A, quantity: 1 }],
            indexLevels(remainingCount),
        );

        expect(shortages).toMatchObject([{ isNewlyNegative }]);
    });

    test("adds up sets and singles", () => {
        const lines = [
            { product: buildSet("set", { A: 2, B: 1 }), quantity: 2 },
            { product: PRODUCT_A, quantity: 1 },
        ];

        expect(listStockShortages(lines, indexLevels(4))).toEqual([
            { product: PRODUCT_A, nextRemainingCount: -1, isNewlyNegative: true },
        ]);
    });
});
