import sum from "lodash/sum";
import unzip from "lodash/unzip";
import getDisplayWidth from "string-width";
import { SIZES } from "../Config/theme";

// Upper estimates, in points, of one display column of a figure and of a header.
const FIGURE_CHARACTER_WIDTH = 7.8;
const HEADER_CHARACTER_WIDTH = 6.6;
const COLUMN_GAP = 8;
const MIN_NAME_WIDTH = 96;

const getLongestWordWidth = text =>
    Math.max(...text.split(/[ -]/).map(word => getDisplayWidth(word)));

/**
 * Sizes the figure columns of a report section to their longest cell, so that no amount is cut.
 * When too little is left for the names, `isStacked` puts each name above its figures.
 */
export const layOutTable = ({ columns, rows, totalRow }, { width, fontScale }) => {
    const figureColumns = unzip([...rows, totalRow].filter(Boolean).map(row => row.cells.slice(1)));
    const columnWidths = figureColumns.map((cells, index) => {
        const cellWidth = Math.max(...cells.map(cell => cell.length)) * FIGURE_CHARACTER_WIDTH;
        const headerWidth =
            getLongestWordWidth(columns?.[index + 1] ?? "") * HEADER_CHARACTER_WIDTH;
        return Math.max(
            SIZES.touchTarget,
            Math.max(cellWidth, headerWidth) * fontScale + COLUMN_GAP,
        );
    });
    const isStacked = width - sum(columnWidths) < MIN_NAME_WIDTH * fontScale;
    return {
        isStacked,
        cellStyles: columnWidths.map(columnWidth => ({
            width: columnWidth,
            flexGrow: isStacked ? 1 : 0,
        })),
    };
};
