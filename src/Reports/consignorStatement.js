import { calculateOwedAmount } from "../Domain/consignments";
import { formatCount, formatSignedCount } from "../Domain/formatting";
import { formatEventCaption } from "./salesDocument";
import { createRow } from "./sections";

/** Returns the `{ label, value }` counts of one consigned product. */
export const buildConsignmentCounts = (stockLevel, { t }) => [
    { label: t("stock.brought"), value: formatCount(stockLevel.broughtCount) },
    { label: t("stock.added"), value: formatCount(stockLevel.addedCount) },
    { label: t("stock.adjusted"), value: formatSignedCount(stockLevel.adjustedCount) },
    { label: t("reconciliation.paidCount"), value: formatCount(stockLevel.paidCount) },
    { label: t("reconciliation.freeCount"), value: formatCount(stockLevel.freeCount) },
    { label: t("reconciliation.inSetCount"), value: formatCount(stockLevel.inSetCount) },
    { label: t("reconciliation.returnCount"), value: formatCount(stockLevel.remainingCount) },
];

/** It receives one consignor, not the report, so it cannot reveal anyone else's figures. */
export const buildConsignorStatement = ({ event, consignor }, localizer) => {
    const { t, formatAmount } = localizer;
    const owedLabel = t("reports.columns.owedAmount");
    return {
        title: t("reconciliation.statementTitle", { name: consignor.consignorName }),
        subtitle: formatEventCaption(event, localizer),
        figures: [{ label: owedLabel, value: formatAmount(consignor.owedAmount) }],
        sections: consignor.stockLevels.map(stockLevel => ({
            title: stockLevel.product.name,
            rows: buildConsignmentCounts(stockLevel, localizer).map(({ label, value }) =>
                createRow(label, value),
            ),
            totalRow: createRow(owedLabel, formatAmount(calculateOwedAmount(stockLevel))),
        })),
    };
};
