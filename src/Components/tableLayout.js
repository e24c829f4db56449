import clamp from "lodash/clamp";
import sum from "lodash/sum";
import unzip from "lodash/unzip";
import getDisplayWidth from "string-width";
import { SIZES } from "../Config/theme";

// Upper estimates, in points, of one display column of a cell and of a header.
const CELL_CHARACTER_WIDTH = 7.8;
const HEADER_CHARACTER_WIDTH = 6.6;
const MIN_COLUMN_GAP = 8;
const MAX_EXTRA_GAP = 32;
const MIN_NAME_WIDTH = 104;
const MAX_NAME_LINE_COUNT = 3;

const getMaxDisplayWidth = texts => Math.max(0, ...texts.map(text => getDisplayWidth(text)));

const measureNameColumn = ({ columns, rows, totalRow }, fontScale) => {
    const texts = [
        columns?.[0],
        totalRow?.cells[0],
        ...rows.flatMap(row => [row.cells[0], row.note]),
    ];
    return getMaxDisplayWidth(texts.filter(Boolean)) * CELL_CHARACTER_WIDTH * fontScale;
};

const measureFigureColumns = ({ columns, rows, totalRow }, fontScale) =>
    unzip([...rows, totalRow].filter(Boolean).map(row => row.cells.slice(1))).map(
        (cells, index) => {
            const headerWords = (columns?.[index + 1] ?? "").split(/[ -]/);
            const textWidth = Math.max(
                getMaxDisplayWidth(cells) * CELL_CHARACTER_WIDTH,
                getMaxDisplayWidth(headerWords) * HEADER_CHARACTER_WIDTH,
            );
            return Math.max(SIZES.touchTarget, textWidth * fontScale + MIN_COLUMN_GAP);
        },
    );

/**
 * Sizes the figure columns of a report section to their longest cell, so that no amount is cut.
 * `isStacked` puts each name above its figures when too little is left for the names. `isWrapped`
 * means that even the figures do not fit one line, so that each needs its own label.
 */
export const layOutTable = (section, { width, fontScale }) => {
    const columnWidths = measureFigureColumns(section, fontScale);
    const nameWidth = width - sum(columnWidths);
    const longestNameWidth = measureNameColumn(section, fontScale);
    const minNameWidth = Math.max(
        Math.min(MIN_NAME_WIDTH * fontScale, longestNameWidth),
        longestNameWidth / MAX_NAME_LINE_COUNT,
    );
    const isStacked = nameWidth < minNameWidth;
    const isWrapped = nameWidth < 0;
    const extraGap = clamp(
        (nameWidth - Math.max(minNameWidth, longestNameWidth)) / columnWidths.length,
        0,
        MAX_EXTRA_GAP,
    );
    const wrappedColumnWidth = Math.floor(
        width / Math.max(1, Math.floor(width / Math.max(...columnWidths))),
    );
    return {
        isStacked,
        isWrapped,
        cellStyles: columnWidths.map(columnWidth =>
            isWrapped
                ? { width: wrappedColumnWidth }
                : { width: columnWidth + extraGap, flexGrow: isStacked ? 1 : 0 },
        ),
    };
};
