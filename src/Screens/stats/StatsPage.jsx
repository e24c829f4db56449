import Card from "../../Components/Card";
import Deferred from "../../Components/Deferred";
import NoEventSalesState from "../../Components/NoEventSalesState";
import QueryView from "../../Components/QueryView";
import ScopeControl from "../../Components/ScopeControl";
import ScrollPage from "../../Components/ScrollPage";
import SummaryCard from "../../Components/SummaryCard";
import Table from "../../Components/Table";
import { useReport } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { buildOptionalSections, buildSummaryFigures } from "../../Reports/salesDocument";
import EventComparisonCard from "./EventComparisonCard";
import HourChartCard from "./HourChartCard";
import ItemChartCard from "./ItemChartCard";
import ItemTableCard from "./ItemTableCard";

const StatsPage = ({ eventId, scope, onChangeScope }) => {
    const localizer = useLocalizer();
    const reportQuery = useReport(scope === "all" ? null : eventId);

    const renderReport = report => (
        <>
            <SummaryCard figures={buildSummaryFigures(report, localizer)} />
            {report.eventSummaries.length > 0 && <EventComparisonCard report={report} />}
            {report.hours.length > 0 && <HourChartCard key={report.event?.id} report={report} />}
            <Deferred>
                {report.items.length > 0 && <ItemChartCard items={report.items} />}
                {report.items.length > 0 && <ItemTableCard report={report} />}
                {buildOptionalSections(report, localizer).map(section => (
                    <Card key={section.title} title={section.title}>
                        <Table section={section} />
                    </Card>
                ))}
            </Deferred>
        </>
    );

    return (
        <ScrollPage>
            <ScopeControl value={scope} onChange={onChangeScope} />
            <QueryView isInline query={reportQuery}>
                {report =>
                    report.hasSales ? (
                        renderReport(report)
                    ) : (
                        <NoEventSalesState onShowAllEvents={() => onChangeScope("all")} />
                    )
                }
            </QueryView>
        </ScrollPage>
    );
};

export default StatsPage;
