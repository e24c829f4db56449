import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { layout } from "../../Components/layoutStyles";
import ShowMoreButton from "../../Components/ShowMoreButton";
import Typography from "../../Components/Typography";
import { SPACING } from "../../Config/theme";
import { useLayout } from "../../Hooks/useLayout";
import { useRowLimit } from "../../Hooks/useRowLimit";
import { useColors } from "../../Hooks/useTheme";

const BAR_HEIGHT = 12;
const LABEL_WIDTH_RATIO = 0.38;
const FIGURE_CHARACTER_WIDTH = 8;

/**
 * A horizontal bar chart of `{ key, label, value, figure }`, where `figure` is the value as text.
 */
const HorizontalBarChart = ({ bars }) => {
    const colors = useColors();
    const { cardContentWidth, fontScale } = useLayout();
    const rowLimit = useRowLimit(bars);
    const labelWidth = cardContentWidth * LABEL_WIDTH_RATIO;
    const figureWidth =
        Math.max(...bars.map(bar => bar.figure.length)) * FIGURE_CHARACTER_WIDTH * fontScale;
    const maxBarWidth = Math.max(0, cardContentWidth - labelWidth - figureWidth - 2 * SPACING.sm);
    const maxValue = Math.max(1, ...bars.map(bar => bar.value));
    return (
        <View>
            {rowLimit.visibleRows.map(({ key, label, value, figure }) => {
                const width = Math.ceil((value / maxValue) * maxBarWidth);
                return (
                    <View
                        key={key}
                        accessible
                        role="img"
                        aria-label={`${label}, ${figure}`}
                        style={[layout.row, styles.row]}
                    >
                        <Typography
                            variant="caption"
                            numberOfLines={1}
                            style={{ width: labelWidth }}
                        >
                            {label}
                        </Typography>
                        {width > 0 && (
                            <Svg width={width} height={BAR_HEIGHT}>
                                <Rect
                                    width={width}
                                    height={BAR_HEIGHT}
                                    rx={4}
                                    fill={colors.primary}
                                />
                            </Svg>
                        )}
                        <Typography variant="caption" weight="semiBold">
                            {figure}
                        </Typography>
                    </View>
                );
            })}
            <ShowMoreButton rowLimit={rowLimit} />
        </View>
    );
};

export default HorizontalBarChart;

const styles = StyleSheet.create({
    row: { minHeight: 24 },
});
