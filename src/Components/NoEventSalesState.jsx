import { useLocalizer } from "../Hooks/useLocalizer";
import EmptyState from "./EmptyState";

const NoEventSalesState = ({ onShowAllEvents }) => {
    const { t } = useLocalizer();
    return (
        <EmptyState
            isInline
            illustration="chart"
            title={t("stats.noEventSales")}
            message={t("stats.emptyMessage")}
            actionLabel={t("stats.showAllEvents")}
            onAction={onShowAllEvents}
        />
    );
};

export default NoEventSalesState;
