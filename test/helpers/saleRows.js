import { listLabels, pressControl } from "./controls";

const SALE_ROW_LABEL = /^\d+:\d\d, /;

/** Waits for the sale rows, and returns the label of each without its time. */
export const listSaleRowLabels = async () =>
    (await listLabels("button", SALE_ROW_LABEL)).map(label => label.replace(SALE_ROW_LABEL, ""));

/** Opens Sale detail from a list that has one sale. */
export const openSaleDetail = () => pressControl(SALE_ROW_LABEL);
