import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect, Text as SvgText } from "react-native-svg";
import { FONTS } from "../Config/theme";
import { useLayout } from "../Hooks/useLayout";
import { useLocalizer } from "../Hooks/useLocalizer";
import { useColors } from "../Hooks/useTheme";
import { layOutBarChart } from "../Reports/barChart";
import { layout } from "./layoutStyles";
import TouchTarget from "./TouchTarget";

const CHART_HEIGHT = 136;

/** Draws the bars of buildHourBars across a card. Each bar is a labelled touch target. */
const BarChart = ({ bars: hourBars, selectedLabel, onSelect }) => {
    const colors = useColors();
    const { t, formatAmount, formatCompactNumber } = useLocalizer();
    const { cardContentWidth: width } = useLayout();
    const { plotX, gridLines, bars } = layOutBarChart({
        bars: hourBars,
        width,
        height: CHART_HEIGHT,
    });
    const labelProps = {
        fontFamily: FONTS.regular.family,
        fontSize: 11,
        fill: colors.onSurfaceVariant,
    };
    return (
        <View>
            <View aria-hidden>
                <Svg width={width} height={CHART_HEIGHT}>
                    {gridLines.map(line => (
                        <Fragment key={line.value}>
                            <Line
                                x1={plotX}
                                x2={width}
                                y1={line.y}
                                y2={line.y}
                                stroke={colors.border}
                            />
                            <SvgText
                                x={line.labelX}
                                y={line.labelY}
                                textAnchor="end"
                                {...labelProps}
                            >
                                {formatCompactNumber(line.value)}
                            </SvgText>
                        </Fragment>
                    ))}
                    {bars.map(bar => (
                        <Fragment key={bar.label}>
                            <Rect
                                {...bar.rectangle}
                                fill={
                                    bar.label === selectedLabel
                                        ? colors.primary
                                        : colors.primaryMuted
                                }
                            />
                            {bar.hasLabel && (
                                <SvgText
                                    x={bar.labelX}
                                    y={bar.labelY}
                                    textAnchor="middle"
                                    {...labelProps}
                                >
                                    {bar.label}
                                </SvgText>
                            )}
                        </Fragment>
                    ))}
                </Svg>
            </View>
            <View style={[StyleSheet.absoluteFill, styles.targets, { left: plotX }]}>
                {bars.map(bar => (
                    <TouchTarget
                        key={bar.label}
                        role={onSelect ? "radio" : "img"}
                        aria-checked={onSelect && bar.label === selectedLabel}
                        aria-label={`${bar.label}, ${formatAmount(bar.value)}, ${t("common.saleCount", { count: bar.saleCount })}`}
                        onPress={() => onSelect?.(bar.label)}
                        style={layout.fill}
                    />
                ))}
            </View>
        </View>
    );
};

export default BarChart;

const styles = StyleSheet.create({
    targets: { flexDirection: "row" },
});
