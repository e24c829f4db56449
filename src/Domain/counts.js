// A count compares the cash or stock that the seller counted with what the records expect.

/** Positive is over and negative is short. Returns null when `countedValue` is null. */
export const calculateCountDifference = (countedValue, expectedValue) =>
    countedValue === null ? null : countedValue - expectedValue;

/** Classifies a result of calculateCountDifference. */
export const getCountStatus = difference => {
    if (difference === null) {
        return "notCounted";
    }
    if (difference === 0) {
        return "matching";
    }
    return difference > 0 ? "over" : "short";
};
