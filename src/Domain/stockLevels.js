import { indexBy } from "./collections";

export const NO_MOVEMENTS = { broughtCount: 0, addedCount: 0, adjustedCount: 0 };
const NO_SALES = { unitCount: 0, freeCount: 0, revenue: 0, inSetCount: 0, inSetValue: 0 };

/** The denominator of sell-through. Adjustments do not count. */
export const getStockedCount = ({ broughtCount, addedCount }) => broughtCount + addedCount;

const buildStockLevel = ({ product, movementTotal, saleTotal, consignment }) => {
    const { broughtCount, addedCount, adjustedCount } = movementTotal ?? NO_MOVEMENTS;
    const { unitCount, freeCount, revenue, inSetCount, inSetValue } = saleTotal ?? NO_SALES;
    const soldCount = unitCount + inSetCount;
    return {
        product,
        consignorName: consignment?.consignorName ?? null,
        hasMovements: movementTotal !== undefined,
        hasRemainingCount: movementTotal !== undefined || soldCount > 0,
        broughtCount,
        addedCount,
        adjustedCount,
        soldCount,
        paidCount: unitCount - freeCount,
        freeCount,
        inSetCount,
        revenue,
        inSetValue,
        remainingCount: broughtCount + addedCount + adjustedCount - soldCount,
    };
};

/** A set has no stock of its own: its scarcest component limits it. */
const deriveSetLevel = (setLevel, levelsByProductId) => {
    const components = setLevel.product.components.map(({ productId, quantity }) => ({
        ...levelsByProductId.get(productId),
        quantity,
    }));
    if (components.length === 0) {
        return { ...setLevel, hasRemainingCount: false, remainingCount: 0 };
    }
    return {
        ...setLevel,
        hasMovements: components.every(component => component.hasMovements),
        hasRemainingCount: components.every(component => component.hasRemainingCount),
        remainingCount: Math.min(
            ...components.map(({ remainingCount, quantity }) =>
                Math.floor(remainingCount / quantity),
            ),
        ),
    };
};

export const indexStockLevels = stockLevels => indexBy(stockLevels, level => level.product.id);

/**
 * Combines one event's totals into one stock level per product. `soldCount` includes the
 * `inSetCount` copies sold inside sets. `hasRemainingCount` is false until a movement or a sale
 * exists.
 */
export const buildStockLevels = ({ products, movementTotals, saleTotals, consignments }) => {
    const getProductId = record => record.productId;
    const movementTotalsByProductId = indexBy(movementTotals, getProductId);
    const saleTotalsByProductId = indexBy(saleTotals, getProductId);
    const consignmentsByProductId = indexBy(consignments, getProductId);
    const stockLevels = products.map(product =>
        buildStockLevel({
            product,
            movementTotal: movementTotalsByProductId.get(product.id),
            saleTotal: saleTotalsByProductId.get(product.id),
            consignment: consignmentsByProductId.get(product.id),
        }),
    );
    const levelsByProductId = indexStockLevels(stockLevels);
    return stockLevels.map(level =>
        level.product.kind === "set" ? deriveSetLevel(level, levelsByProductId) : level,
    );
};

/** Returns "notEntered", "negative", "soldOut", "low" or "inStock". */
export const getStockStatus = ({ hasRemainingCount, remainingCount, product }) => {
    if (!hasRemainingCount) {
        return "notEntered";
    }
    if (remainingCount < 0) {
        return "negative";
    }
    if (remainingCount === 0) {
        return "soldOut";
    }
    return remainingCount < product.lowThreshold ? "low" : "inStock";
};
