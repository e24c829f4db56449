import sumBy from "lodash/sumBy";
import { groupBy, indexBy } from "./collections";
import { calculateSellThrough } from "./ratios";
import { getStockedCount, NO_MOVEMENTS } from "./stockLevels";

/** Returns the sale that took the last of `availableCount` copies, or null if some remain. */
const findSellOutSale = (sales, availableCount) => {
    let soldCount = 0;
    for (const sale of sales) {
        soldCount += sale.quantity;
        if (soldCount >= availableCount) {
            return sale;
        }
    }
    return null;
};

const buildEventResult = (event, movementTotal, sales) => {
    const stockedCount = getStockedCount(movementTotal);
    const soldCount = sumBy(sales, sale => sale.quantity);
    const availableCount = stockedCount + movementTotal.adjustedCount;
    return {
        event,
        stockedCount,
        soldCount,
        sellThrough: calculateSellThrough({ soldCount, stockedCount }),
        sellOutSale: availableCount > 0 ? findSellOutSale(sales, availableCount) : null,
    };
};

/** Returns one product's result in each of `events` where it was stocked or sold. */
export const buildProductHistory = ({ events, movementTotals, sales }) => {
    const movementTotalsByEventId = indexBy(movementTotals, total => total.eventId);
    const salesByEventId = groupBy(sales, sale => sale.eventId);
    return events
        .map(event =>
            buildEventResult(
                event,
                movementTotalsByEventId.get(event.id) ?? NO_MOVEMENTS,
                salesByEventId.get(event.id) ?? [],
            ),
        )
        .filter(result => result.stockedCount > 0 || result.soldCount > 0);
};
