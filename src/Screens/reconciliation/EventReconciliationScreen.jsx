import BackupRow from "../../Components/BackupRow";
import BottomBar from "../../Components/BottomBar";
import Button from "../../Components/Button";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import PageNote from "../../Components/PageNote";
import Notice from "../../Components/Notice";
import ScrollPage from "../../Components/ScrollPage";
import SectionTitle from "../../Components/SectionTitle";
import SummaryCard from "../../Components/SummaryCard";
import { useBackupOnUnmount } from "../../Hooks/useAutomaticBackups";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { buildSummaryFigures, formatEventCaption } from "../../Reports/salesDocument";
import { useEventStore } from "../../Stores/eventStore";
import EventReportScreen from "./EventReportScreen";
import ProfitCard from "./ProfitCard";
import ReconciliationSteps from "./ReconciliationSteps";
import { useShowEventTab } from "./useShowEventTab";

const EventReconciliationScreen = ({ navigation, route }) => {
    const localizer = useLocalizer();
    const { t } = localizer;
    const { eventId, isJustClosed } = route.params;
    const showStats = useShowEventTab(eventId, "Stats");
    // While another event is open, Done returns to Register instead of Stats.
    const isSelling = useEventStore(state => state.openEvent !== null);
    useBackupOnUnmount("reconciled");

    const renderReport = report => (
        <>
            <ScrollPage>
                {isJustClosed && (
                    <Notice
                        tone="success"
                        icon="check-circle"
                        message={t("reconciliation.justClosed")}
                    />
                )}
                <SectionTitle>{formatEventCaption(report.event, localizer)}</SectionTitle>
                {report.hasCosts ? (
                    <ProfitCard report={report} />
                ) : (
                    <SummaryCard figures={buildSummaryFigures(report, localizer)} />
                )}
                <ReconciliationSteps report={report} />
                <ListCard>
                    <ListRow
                        icon="export-variant"
                        iconTone={report.hasSales ? "tonal" : "neutral"}
                        title={t("export.title")}
                        description={t(
                            report.hasSales
                                ? "reconciliation.exportDescription"
                                : "stats.noEventSales",
                        )}
                        onPress={
                            report.hasSales
                                ? () =>
                                      navigation.navigate("Export", {
                                          event: report.event,
                                          scope: "event",
                                      })
                                : undefined
                        }
                    />
                    <BackupRow />
                </ListCard>
                <PageNote>{t("backup.onlyOnDevice")}</PageNote>
            </ScrollPage>
            <BottomBar>
                <Button
                    label={t("common.done")}
                    onPress={isJustClosed && !isSelling ? showStats : navigation.goBack}
                />
            </BottomBar>
        </>
    );

    return <EventReportScreen title={t("reconciliation.title")}>{renderReport}</EventReportScreen>;
};

export default EventReconciliationScreen;
