import { getCountStatus } from "../Domain/counts";
import { sumExpensesByCategory } from "../Domain/expenses";
import { formatCount, formatSignedCount } from "../Domain/formatting";
import { createRow, translateColumns } from "./sections";

export const buildProfitSection = (report, { t, formatAmount }) => {
    if (!report.hasCosts) {
        return null;
    }
    const costs = [
        { label: t("reports.owedToConsignors"), amount: report.owedAmount },
        ...sumExpensesByCategory(report.expenses).map(({ category, amount }) => ({
            label: t(`reconciliation.expenseCategories.${category}`),
            amount,
        })),
    ];
    return {
        title: t("reports.profit"),
        rows: [
            createRow(t("reports.grossTotal"), formatAmount(report.grossTotal)),
            ...costs
                .filter(cost => cost.amount > 0)
                .map(cost => createRow(cost.label, formatAmount(-cost.amount))),
        ],
        totalRow: createRow(t("reports.profit"), formatAmount(report.profit)),
    };
};

export const buildConsignorSection = ({ consignors }, { t, formatAmount }) => {
    if (consignors.length === 0) {
        return null;
    }
    return {
        title: t("reconciliation.consignment"),
        columns: translateColumns(t, ["consignor", "owedAmount"]),
        rows: consignors.map(({ consignorName, owedAmount }) =>
            createRow(consignorName, formatAmount(owedAmount)),
        ),
    };
};

export const buildCashSection = ({ cashBalance }, { t, formatAmount, formatSignedAmount }) => {
    if (cashBalance === null || cashBalance.countedAmount === null) {
        return null;
    }
    const {
        openingCashAmount,
        cashRevenue,
        movementAmount,
        expectedAmount,
        countedAmount,
        difference,
    } = cashBalance;
    return {
        title: t("reconciliation.cashCount"),
        rows: [
            createRow(t("events.openingCash"), formatAmount(openingCashAmount)),
            createRow(t("reconciliation.cashSales"), formatAmount(cashRevenue)),
            createRow(t("reconciliation.cashMovement"), formatSignedAmount(movementAmount)),
            createRow(t("reconciliation.expected"), formatAmount(expectedAmount)),
            createRow(t("reconciliation.counted"), formatAmount(countedAmount)),
        ],
        totalRow: createRow(
            t(`reconciliation.countStatus.${getCountStatus(difference)}`),
            formatAmount(Math.abs(difference)),
        ),
    };
};

export const buildStockCountSection = ({ stockCountResults }, { t }) => {
    const countedEntries = stockCountResults.filter(entry => entry.countedQuantity !== null);
    if (countedEntries.length === 0) {
        return null;
    }
    return {
        title: t("reconciliation.stockCount"),
        columns: translateColumns(t, ["item", "remainingCount", "countedQuantity", "difference"]),
        rows: countedEntries.map(({ product, remainingCount, countedQuantity, difference }) =>
            createRow(
                product.name,
                formatCount(remainingCount),
                formatCount(countedQuantity),
                formatSignedCount(difference),
            ),
        ),
    };
};
