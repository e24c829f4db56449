import { applyBroughtFilter, isBroughtInStock } from "../../src/Domain/stockFilters";
import { buildStockLevels, getStockStatus, NO_MOVEMENTS } from "../../src/Domain/stockLevels";
import { buildProduct, buildSet } from "./support/products";

const SINGLES = [buildProduct("A"), buildProduct("B")];

const buildLevels = (products, broughtCountsById) =>
    buildStockLevels({
        products,
        movementTotals: Object.entries(broughtCountsById).map(([productId, broughtCount]) => ({
            ...NO_MOVEMENTS,
            productId,
            broughtCount,
        })),
        saleTotals: [],
        consignments: [],
    });

describe("getStockStatus", () => {
    test.each([
        [-1, "negative"],
        [0, "soldOut"],
        [1, "low"],
        [2, "low"],
        [3, "inStock"],
    ])("remaining %i under a threshold of 3 is %s", (remainingCount, expected) => {
        expect(
            getStockStatus({
                hasRemainingCount: true,
                remainingCount,
                product: { lowThreshold: 3 },
            }),
        ).toBe(expected);
    });

    test("tells brought 0 from no entry", () => {
        expect(buildLevels(SINGLES, { A: 0 }).map(getStockStatus)).toEqual([
            "soldOut",
            "notEntered",
        ]);
    });
});

describe("a set", () => {
    const products = [buildSet("set", { A: 2, B: 1 }), ...SINGLES];

    test.each([
        [{ A: 7, B: 9 }, 3],
        [{ A: 7, B: 2 }, 2],
        [{ A: 1, B: 9 }, 0],
    ])("of 2 A and 1 B with the stock %j has %i remaining", (broughtCountsById, expected) => {
        expect(buildLevels(products, broughtCountsById)[0].remainingCount).toBe(expected);
    });

    test("has no count until every component has one", () => {
        expect(getStockStatus(buildLevels(products, { A: 7 })[0])).toBe("notEntered");
    });

    test("without components has 0 remaining", () => {
        expect(buildLevels([buildSet("set", {})], {})[0].remainingCount).toBe(0);
    });
});

test.each([
    [{}, false],
    [{ A: 5 }, true],
    [{ A: 5, B: 5 }, false],
])("hasBroughtFilter for A and B with the stock %j is %p", (broughtCountsById, expected) => {
    const stockLevels = buildLevels(SINGLES, broughtCountsById);

    const { hasBroughtFilter } = applyBroughtFilter(stockLevels, { isBrought: isBroughtInStock });

    expect(hasBroughtFilter).toBe(expected);
});
