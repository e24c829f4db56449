import clamp from "lodash/clamp";
import { SPACING, TEXT_VARIANTS } from "../../Config/theme";

export const GRID_PADDING = SPACING.sm;
export const CELL_PADDING = SPACING.xs;

const MAX_LARGE_TILE_COUNT = 4;
const TARGET_CELL_WIDTH = 185;
const FLAT_TARGET_CELL_WIDTH = 120;
/** On a short screen this leaves a full row of tiles above the cart panel. */
const MAX_SHORT_TILE_HEIGHT = 168;
const PRICE_ROW_HEIGHT = 34;
const NARROW_TILE_WIDTH = 108;

/** Returns the width of the cart's side pane, or 0 where the cart is a bottom panel. */
export const getCartPaneWidth = ({ width, isWide, isFlat }) =>
    isWide || isFlat ? clamp(width * 0.42, 310, 400) : 0;

const countColumns = ({ gridWidth, isLarge, isFlat }) => {
    if (isFlat) {
        return Math.max(2, Math.floor(gridWidth / FLAT_TARGET_CELL_WIDTH));
    }
    return Math.max(isLarge ? 2 : 3, Math.floor(gridWidth / TARGET_CELL_WIDTH));
};

/** Sizes the tiles from the screen and `productCount` alone, so that no sale can move one. */
export const layOutGrid = (screenLayout, productCount) => {
    const { width, fontScale, isShort, isFlat } = screenLayout;
    const gridWidth = width - getCartPaneWidth(screenLayout) - 2 * GRID_PADDING;
    const isLarge = productCount <= MAX_LARGE_TILE_COUNT;
    const columnCount = countColumns({ gridWidth, isLarge, isFlat });
    const tileWidth = gridWidth / columnCount - 2 * CELL_PADDING;
    const coverHeight = tileWidth * (isLarge ? 1.06 : 0.7);
    const nameHeight = 2 * TEXT_VARIANTS.tile.lineHeight * fontScale;
    const tileHeight = Math.round(coverHeight + nameHeight + PRICE_ROW_HEIGHT * fontScale);
    return {
        columnCount,
        isLarge,
        isNarrow: tileWidth / fontScale < NARROW_TILE_WIDTH,
        nameHeight,
        tileHeight: isShort ? Math.min(tileHeight, MAX_SHORT_TILE_HEIGHT) : tileHeight,
    };
};
