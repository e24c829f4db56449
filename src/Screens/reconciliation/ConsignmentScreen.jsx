import EmptyState from "../../Components/EmptyState";
import PageNote from "../../Components/PageNote";
import ScrollPage from "../../Components/ScrollPage";
import { useLocalizer } from "../../Hooks/useLocalizer";
import ConsignorCard from "./ConsignorCard";
import EventReportScreen from "./EventReportScreen";
import { useShowEventTab } from "./useShowEventTab";

const ConsignmentScreen = ({ route }) => {
    const { t } = useLocalizer();
    const showStock = useShowEventTab(route.params.eventId, "Stock");
    return (
        <EventReportScreen title={t("reconciliation.consignment")}>
            {({ event, consignors }) =>
                consignors.length === 0 ? (
                    <EmptyState
                        icon="handshake-outline"
                        title={t("reconciliation.noConsignmentTitle")}
                        message={t("reconciliation.noConsignmentMessage")}
                        actionLabel={t("reconciliation.goToStock")}
                        onAction={showStock}
                    />
                ) : (
                    <ScrollPage>
                        {consignors.map(consignor => (
                            <ConsignorCard
                                key={consignor.consignorName}
                                event={event}
                                consignor={consignor}
                            />
                        ))}
                        <PageNote>{t("reconciliation.consignmentHint")}</PageNote>
                    </ScrollPage>
                )
            }
        </EventReportScreen>
    );
};

export default ConsignmentScreen;
