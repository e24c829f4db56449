/**
 * Picks the latest of `sourceEvents` (latest date first) that is not after `event`, or else the
 * nearest.
 */
export const getDefaultSourceEvent = (sourceEvents, event) =>
    sourceEvents.find(source => source.date <= event.date) ?? sourceEvents[sourceEvents.length - 1];

/**
 * Returns `{ product, quantity }` for each unarchived single product. `quantity` is the source
 * event's remaining count where that is positive and not a consignor's, and null elsewhere.
 */
export const listCarryOverEntries = sourceStockLevels =>
    sourceStockLevels
        .filter(({ product }) => product.kind === "single" && !product.archived)
        .map(({ product, remainingCount, consignorName }) => ({
            product,
            quantity: remainingCount > 0 && consignorName === null ? remainingCount : null,
        }));
