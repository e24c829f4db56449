import EmptyState from "../../Components/EmptyState";
import { useLocalizer } from "../../Hooks/useLocalizer";
import EventReportScreen from "./EventReportScreen";
import StockCountForm from "./StockCountForm";
import { useShowEventTab } from "./useShowEventTab";

const StockCountScreen = ({ navigation, route }) => {
    const { t } = useLocalizer();
    const showStock = useShowEventTab(route.params.eventId, "Stock");
    return (
        <EventReportScreen title={t("reconciliation.stockCount")}>
            {({ event, stockCountResults }) =>
                stockCountResults.length === 0 ? (
                    <EmptyState
                        illustration="box"
                        title={t("reconciliation.noStockTitle")}
                        message={t("reconciliation.noStockMessage")}
                        actionLabel={t("reconciliation.goToStock")}
                        onAction={showStock}
                    />
                ) : (
                    <StockCountForm
                        eventId={event.id}
                        stockCountResults={stockCountResults}
                        onFinish={navigation.goBack}
                    />
                )
            }
        </EventReportScreen>
    );
};

export default StockCountScreen;
