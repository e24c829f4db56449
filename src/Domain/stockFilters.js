/** Stock lists an archived product only in events where it has movements or sales. */
export const isListedInStock = ({ product, hasMovements, soldCount }) =>
    !product.archived || soldCount > 0 || (hasMovements && product.kind === "single");

/** The "Brought" filter of Stock keeps an unstocked product once it is sold, to show its count. */
export const isBroughtInStock = ({ hasMovements, soldCount }) => hasMovements || soldCount > 0;

/** The "Brought" filter of Register ignores sales, which would move the tiles while selling. */
export const isBroughtInRegister = ({ hasMovements }) => hasMovements;

/**
 * Returns the `filteredLevels` under the "Brought" filter. `hasBroughtFilter` is false, and the
 * filter has no effect, unless only part of the catalogue is stocked.
 */
export const applyBroughtFilter = (stockLevels, { isBrought, isOn }) => {
    const hasBroughtFilter =
        stockLevels.some(level => level.hasMovements) && !stockLevels.every(isBrought);
    return {
        hasBroughtFilter,
        filteredLevels: hasBroughtFilter && isOn ? stockLevels.filter(isBrought) : stockLevels,
    };
};
