import { useState } from "react";
import Card from "../../Components/Card";
import Chip from "../../Components/Chip";
import ChipScroller from "../../Components/ChipScroller";
import Table from "../../Components/Table";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { buildEventSection, listEventMeasures } from "../../Reports/salesSections";
import HorizontalBarChart from "./HorizontalBarChart";

const EventComparisonCard = ({ report }) => {
    const localizer = useLocalizer();
    const [measureIndex, setMeasureIndex] = useState(0);
    const measures = listEventMeasures(localizer);
    const { key, format } = measures[measureIndex];
    const section = buildEventSection(report, localizer);
    const bars = report.eventSummaries.map(summary => ({
        key: summary.event.id,
        label: summary.event.name,
        value: summary[key],
        figure: format(summary[key]),
    }));
    return (
        <Card title={section.title}>
            <ChipScroller>
                {measures.map((measure, index) => (
                    <Chip
                        key={measure.key}
                        label={localizer.t(`reports.columns.${measure.key}`)}
                        isSelected={index === measureIndex}
                        onPress={() => setMeasureIndex(index)}
                    />
                ))}
            </ChipScroller>
            <HorizontalBarChart bars={bars} />
            <Table section={section} />
        </Card>
    );
};

export default EventComparisonCard;
