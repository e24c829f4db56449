import { useState } from "react";
import Badge from "../../Components/Badge";
import BarChart from "../../Components/BarChart";
import Card from "../../Components/Card";
import Chip from "../../Components/Chip";
import ChipScroller from "../../Components/ChipScroller";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { buildHourBars } from "../../Reports/salesSections";
import HourStepper from "./HourStepper";

const HourChartCard = ({ report: { days, hours } }) => {
    const { t, formatAmount, formatIsoDate } = useLocalizer();
    const [selection, setSelection] = useState({ isoDate: null, barLabel: null });
    // A report of all events has no days, and shows the hours of the day.
    const selectedDay =
        days.find(day => day.isoDate === selection.isoDate) ?? days[days.length - 1];
    const bars = buildHourBars(selectedDay?.hours ?? hours);
    const peakBar = bars.find(bar => bar.isPeak);
    const selectedBar = bars.find(bar => bar.label === selection.barLabel) ?? peakBar;
    const selectBar = barLabel => setSelection({ ...selection, barLabel });

    return (
        <Card
            title={t("reports.byHour")}
            accessory={
                <Badge
                    tone="tonal"
                    label={t("stats.peak", {
                        hour: peakBar.label,
                        amount: formatAmount(peakBar.value),
                    })}
                />
            }
        >
            {days.length > 1 && (
                <ChipScroller>
                    {days.map(day => (
                        <Chip
                            key={day.isoDate}
                            label={formatIsoDate(day.isoDate, "monthDay")}
                            isSelected={day === selectedDay}
                            onPress={() => setSelection({ isoDate: day.isoDate, barLabel: null })}
                        />
                    ))}
                </ChipScroller>
            )}
            <BarChart bars={bars} selectedLabel={selectedBar.label} onSelect={selectBar} />
            <HourStepper bars={bars} selectedBar={selectedBar} onSelect={selectBar} />
        </Card>
    );
};

export default HourChartCard;
