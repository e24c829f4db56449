import { useState } from "react";
import { useTouchBlock } from "../Hooks/useTouchBlock";
import TouchBlocker from "./TouchBlocker";

/**
 * Placed after the rows of a list, it blocks them briefly when `rowCount` decreases. Otherwise a
 * double tap on a row's remove button would also press that of the row that replaces it.
 */
const RowRemovalGuard = ({ rowCount }) => {
    const { isBlocking, startBlocking } = useTouchBlock();
    const [previousRowCount, setPreviousRowCount] = useState(rowCount);
    if (rowCount !== previousRowCount) {
        setPreviousRowCount(rowCount);
        if (rowCount < previousRowCount) {
            startBlocking();
        }
    }
    return isBlocking && <TouchBlocker />;
};

export default RowRemovalGuard;
