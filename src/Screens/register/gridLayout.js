import clamp from "lodash/clamp";
import { TILE_NAME_HEIGHT } from "../../Components/TileFace";
import { SPACING } from "../../Config/theme";

export const GRID_PADDING = SPACING.sm;
export const CELL_PADDING = SPACING.xs;

const MAX_LARGE_TILE_COUNT = 4;
const TARGET_CELL_WIDTH = 185;
const LANDSCAPE_TARGET_CELL_WIDTH = 116;
const MIN_THREE_COLUMN_WIDTH = 280;
/** The header, the chips, the cart panel and the tab bar together. */
const RESERVED_HEIGHT = 392;
/** The height of a tile that fits above the cart panel on the shortest screen. */
const COMPACT_TILE_HEIGHT = 168;
export const PRICE_ROW_HEIGHT = 30;

/** Returns the width of the cart's side pane, or 0 where the cart is a bottom panel. */
export const getCartPaneWidth = ({ width, isWide, isLandscapePhone }) =>
    isWide || isLandscapePhone ? clamp(width * 0.42, 310, 400) : 0;

const countColumns = ({ gridWidth, isLarge, isLandscapePhone }) => {
    if (isLandscapePhone) {
        return Math.max(2, Math.floor(gridWidth / LANDSCAPE_TARGET_CELL_WIDTH));
    }
    const minColumnCount = isLarge || gridWidth < MIN_THREE_COLUMN_WIDTH ? 2 : 3;
    return Math.max(minColumnCount, Math.floor(gridWidth / TARGET_CELL_WIDTH));
};

/** Sizes the tiles from the screen and `productCount` alone, so that no sale can move one. */
export const layOutGrid = (screenLayout, productCount) => {
    const { width, height, fontScale, isLandscapePhone } = screenLayout;
    const gridWidth = width - getCartPaneWidth(screenLayout) - 2 * GRID_PADDING;
    const isLarge = productCount <= MAX_LARGE_TILE_COUNT;
    const columnCount = countColumns({
        gridWidth: gridWidth / fontScale,
        isLarge,
        isLandscapePhone,
    });
    const tileWidth = gridWidth / columnCount - 2 * CELL_PADDING;
    const coverHeight = tileWidth * (isLarge ? 1.08 : 0.74);
    const tileHeight = Math.round(coverHeight + (TILE_NAME_HEIGHT + PRICE_ROW_HEIGHT) * fontScale);
    // Tiles shrink so that two rows, or the only row, are in view without scrolling.
    const visibleRowCount = productCount > columnCount ? 2 : 1;
    const maxTileHeight = Math.max(
        COMPACT_TILE_HEIGHT,
        Math.floor((height - RESERVED_HEIGHT) / visibleRowCount) - 2 * CELL_PADDING,
    );
    return {
        columnCount,
        isLarge,
        fontScale,
        tileWidth,
        tileHeight: Math.min(tileHeight, maxTileHeight),
    };
};
