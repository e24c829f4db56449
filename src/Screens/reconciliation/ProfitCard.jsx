import SummaryCard from "../../Components/SummaryCard";
import { useLocalizer } from "../../Hooks/useLocalizer";

const ProfitCard = ({ report: { profit, grossTotal, owedAmount, expenseAmount } }) => {
    const { t, formatAmount } = useLocalizer();
    const figures = [
        { label: t("reports.profit"), value: formatAmount(profit) },
        { label: t("reports.grossTotal"), value: formatAmount(grossTotal) },
        owedAmount > 0 && {
            label: t("reconciliation.consignment"),
            value: formatAmount(-owedAmount),
        },
        { label: t("reconciliation.expenses"), value: formatAmount(-expenseAmount) },
    ];
    return <SummaryCard figures={figures.filter(Boolean)} />;
};

export default ProfitCard;
