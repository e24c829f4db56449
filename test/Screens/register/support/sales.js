import { screen } from "@testing-library/react-native";
import { listRecords } from "../../../../src/Api/records";
import { RECORD_TYPES } from "../../../../src/Api/recordTypes";
import { pressButtons } from "./controls";

const SALE_ROW_LABEL = /^\d+:\d\d, /;

export const listStoredSales = database => listRecords(database, RECORD_TYPES.sales);

export const listStoredSaleLines = database => listRecords(database, RECORD_TYPES.saleLines);

export const listSaleRows = () => screen.queryAllByRole("button", { name: SALE_ROW_LABEL });

/** Returns the label of each sale row, without its time. */
export const listSaleRowLabels = () =>
    listSaleRows().map(row => row.props.accessibilityLabel.replace(SALE_ROW_LABEL, ""));

/** Opens Sale detail from a list that has one sale. */
export const openSaleDetail = () => pressButtons(SALE_ROW_LABEL);
