/** The badge tone of each result of getStockStatus. */
export const STOCK_STATUS_TONES = {
    notEntered: "neutral",
    inStock: "neutral",
    low: "warning",
    soldOut: "error",
    negative: "error",
};
