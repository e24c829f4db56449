/** The tone of each result of getCountStatus. */
export const COUNT_STATUS_TONES = {
    notCounted: "tonal",
    matching: "success",
    over: "warning",
    short: "error",
};
