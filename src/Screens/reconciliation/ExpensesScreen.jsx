import { useState } from "react";
import BottomBar from "../../Components/BottomBar";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import ScrollPage from "../../Components/ScrollPage";
import { useLocalizer } from "../../Hooks/useLocalizer";
import EventReportScreen from "./EventReportScreen";
import ExpenseSheet, { EXPENSE_ICONS } from "./ExpenseSheet";
import ProfitCard from "./ProfitCard";

const ExpensesScreen = ({ route }) => {
    const { t, formatAmount } = useLocalizer();
    // `{ expense }` while the sheet edits one, and `{}` while it adds one.
    const [sheet, setSheet] = useState(null);

    const renderExpense = expense => (
        <ListRow
            key={expense.id}
            icon={EXPENSE_ICONS[expense.category]}
            title={t(`reconciliation.expenseCategories.${expense.category}`)}
            description={expense.note}
            numberOfLines={2}
            value={formatAmount(expense.amount)}
            onPress={() => setSheet({ expense })}
        />
    );

    const renderReport = report => (
        <>
            <ScrollPage>
                <ProfitCard report={report} />
                {report.expenses.length === 0 ? (
                    <EmptyState
                        isInline
                        icon="receipt-text-outline"
                        title={t("reconciliation.noExpensesTitle")}
                        message={t("reconciliation.noExpensesMessage")}
                    />
                ) : (
                    <ListCard>{report.expenses.map(renderExpense)}</ListCard>
                )}
            </ScrollPage>
            <BottomBar>
                <Button
                    icon="plus"
                    label={t("reconciliation.addExpense")}
                    onPress={() => setSheet({})}
                />
            </BottomBar>
            {sheet && (
                <ExpenseSheet
                    eventId={route.params.eventId}
                    expense={sheet.expense}
                    onClose={() => setSheet(null)}
                />
            )}
        </>
    );

    return (
        <EventReportScreen title={t("reconciliation.expenses")}>{renderReport}</EventReportScreen>
    );
};

export default ExpensesScreen;
