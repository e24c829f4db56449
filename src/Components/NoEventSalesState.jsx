import { useLayout } from "../Hooks/useLayout";
import { useLocalizer } from "../Hooks/useLocalizer";
import EmptyState from "./EmptyState";

const NoEventSalesState = ({ onShowAllEvents }) => {
    const { t } = useLocalizer();
    // On a short screen the message would push the button under Export's bottom bar.
    const { isShort } = useLayout();
    return (
        <EmptyState
            isInline
            illustration="chart"
            title={t("stats.noEventSales")}
            message={!isShort && t("stats.emptyMessage")}
            actionLabel={t("stats.showAllEvents")}
            onAction={onShowAllEvents}
        />
    );
};

export default NoEventSalesState;
