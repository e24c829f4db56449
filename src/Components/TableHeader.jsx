import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../Config/theme";
import { useLocalizer } from "../Hooks/useLocalizer";
import Icon from "./Icon";
import { layout } from "./layoutStyles";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

/**
 * `sorting` is `{ columnIndex, direction }`. With `onSort(columnIndex)` the headers are buttons.
 */
const TableHeader = ({ columns, tableLayout, sorting, onSort }) => {
    const { t } = useLocalizer();
    const { cellStyles, isStacked, isWrapped } = tableLayout;

    const renderCell = (columnIndex, style) => {
        const label = columns[columnIndex];
        const isRightAligned = columnIndex > 0 && !isWrapped;
        const isSorted = sorting?.columnIndex === columnIndex;
        const color = isSorted ? "onPrimaryContainer" : "onSurfaceVariant";
        const text = (
            <Typography variant="micro" color={color} align={isRightAligned ? "right" : undefined}>
                {label}
            </Typography>
        );
        if (!onSort) {
            return (
                <View key={columnIndex} style={[styles.cell, style]}>
                    {text}
                </View>
            );
        }
        return (
            <TouchTarget
                key={columnIndex}
                aria-label={t(isSorted ? `stats.sorted.${sorting.direction}` : "stats.sortBy", {
                    column: label,
                })}
                onPress={() => onSort(columnIndex)}
                style={[
                    styles.cell,
                    styles.sortableCell,
                    isRightAligned && styles.figureCell,
                    style,
                ]}
            >
                {isSorted && (
                    <Icon
                        name={sorting.direction === "asc" ? "arrow-up" : "arrow-down"}
                        size={12}
                        color={color}
                    />
                )}
                {text}
            </TouchTarget>
        );
    };

    return (
        <View style={!isStacked && styles.row}>
            {!isStacked && renderCell(0, layout.fill)}
            <View style={[styles.row, isWrapped && styles.wrapped]}>
                {cellStyles.map((style, index) => renderCell(index + 1, style))}
            </View>
        </View>
    );
};

export default TableHeader;

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    wrapped: { flexWrap: "wrap" },
    cell: { justifyContent: "flex-end", paddingBottom: SPACING.sm },
    sortableCell: { minHeight: SIZES.touchTarget },
    figureCell: { alignItems: "flex-end" },
});
