import { useNavigation } from "@react-navigation/native";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import { getCountStatus } from "../../Domain/counts";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { COUNT_STATUS_TONES } from "./countTones";

const describeCashCount = ({ difference }, { t, formatAmount }) => {
    const status = getCountStatus(difference);
    const label = t(`reconciliation.countStatus.${status}`);
    return {
        iconTone: COUNT_STATUS_TONES[status],
        description: difference ? `${label} ${formatAmount(Math.abs(difference))}` : label,
    };
};

const describeStockCount = (stockCountResults, { t }) => {
    const countedEntries = stockCountResults.filter(entry => entry.difference !== null);
    if (countedEntries.length === 0) {
        return { description: t("reconciliation.countStatus.notCounted") };
    }
    const mismatchCount = countedEntries.filter(entry => entry.difference !== 0).length;
    const progress = t("reconciliation.countedOf", {
        counted: countedEntries.length,
        total: stockCountResults.length,
    });
    const result =
        mismatchCount > 0
            ? t("reconciliation.mismatchCount", { count: mismatchCount })
            : t("reconciliation.countStatus.matching");
    return {
        iconTone: mismatchCount > 0 ? "warning" : "success",
        description: `${progress} · ${result}`,
    };
};

const ReconciliationSteps = ({ report }) => {
    const localizer = useLocalizer();
    const { t, formatAmount } = localizer;
    const navigation = useNavigation();
    const {
        event,
        cashBalance,
        stockCountResults,
        expenses,
        expenseAmount,
        consignors,
        owedAmount,
    } = report;
    const showStep = routeName => navigation.navigate(routeName, { eventId: event.id });
    return (
        <ListCard>
            <ListRow
                icon="cash-multiple"
                title={t("reconciliation.cashCount")}
                {...describeCashCount(cashBalance, localizer)}
                onPress={() => showStep("CashCount")}
            />
            <ListRow
                icon="package-variant-closed"
                title={t("reconciliation.stockCount")}
                {...describeStockCount(stockCountResults, localizer)}
                onPress={() => showStep("StockCount")}
            />
            <ListRow
                icon="receipt-text-outline"
                title={t("reconciliation.expenses")}
                description={
                    expenses.length > 0 ? formatAmount(expenseAmount) : t("reconciliation.none")
                }
                onPress={() => showStep("Expenses")}
            />
            <ListRow
                icon="handshake-outline"
                title={t("reconciliation.consignment")}
                description={
                    consignors.length > 0
                        ? t("reconciliation.owed", { amount: formatAmount(owedAmount) })
                        : t("reconciliation.none")
                }
                onPress={() => showStep("Consignment")}
            />
        </ListCard>
    );
};

export default ReconciliationSteps;
