import { useState } from "react";

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_STEP = 50;

/** Limits how many of `rows` a card mounts, so that a screen opens equally fast for any number. */
export const useRowLimit = rows => {
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    return {
        visibleRows: rows.slice(0, rowCount),
        hiddenCount: rows.length - rowCount,
        showMore: () => setRowCount(rowCount + ROW_COUNT_STEP),
    };
};
