import sumBy from "lodash/sumBy";
import { RANGES } from "../Config/limits";
import { groupBy } from "./collections";
import { resolvePayment } from "./payment";
import { calculateLineTotal } from "./sales";

const priceLine = (line, product) => ({
    ...line,
    product,
    unitPrice: line.isFree ? 0 : (line.priceOverride ?? product.price),
});

/**
 * Prices `cart` at the current catalogue prices. The register displays this result and
 * completeSale stores it. A line whose product is not in `productsById` is left out.
 */
export const calculateCheckout = (cart, { productsById, startAtExact }) => {
    const lines = cart.lines
        .filter(line => productsById.has(line.productId))
        .map(line => priceLine(line, productsById.get(line.productId)));
    const total = sumBy(lines, calculateLineTotal);
    const payment = resolvePayment(cart.payment, { total, startAtExact });
    const isEmpty = lines.length === 0;
    const isOverLimit = total > RANGES.amount.max;
    return {
        ...payment,
        lines,
        total,
        unitCount: sumBy(lines, line => line.quantity),
        isEmpty,
        isOverLimit,
        canComplete: !isEmpty && !isOverLimit && payment.changeAmount >= 0,
    };
};

const listStockDemands = ({ product, quantity }) =>
    product.kind === "set"
        ? product.components.map(component => ({
              productId: component.productId,
              quantity: component.quantity * quantity,
          }))
        : [{ productId: product.id, quantity }];

/**
 * Returns the single products whose remaining count `lines` would leave below 0, with sets and
 * singles added up. `isNewlyNegative` is true when the count is not below 0 already.
 */
export const listStockShortages = (lines, levelsByProductId) =>
    Array.from(groupBy(lines.flatMap(listStockDemands), demand => demand.productId))
        .map(([productId, demands]) => {
            const { product, remainingCount } = levelsByProductId.get(productId);
            return {
                product,
                nextRemainingCount: remainingCount - sumBy(demands, demand => demand.quantity),
                isNewlyNegative: remainingCount >= 0,
            };
        })
        .filter(shortage => shortage.nextRemainingCount < 0);
