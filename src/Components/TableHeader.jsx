import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../Config/theme";
import { useLocalizer } from "../Hooks/useLocalizer";
import Icon from "./Icon";
import { layout } from "./layoutStyles";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

/** `sorting` is `{ columnIndex, direction }`. With `onSort(columnIndex)` the headers are buttons. */
const TableHeader = ({ columns, tableLayout, sorting, onSort }) => {
    const { t } = useLocalizer();
    const { cellStyles, isStacked } = tableLayout;

    const renderCell = (columnIndex, style) => {
        const label = columns[columnIndex];
        const isSorted = sorting?.columnIndex === columnIndex;
        const color = isSorted ? "onPrimaryContainer" : "onSurfaceVariant";
        const text = (
            <Typography variant="micro" color={color} align={columnIndex > 0 ? "right" : undefined}>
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
                    columnIndex > 0 && styles.figureCell,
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
            <View style={[styles.row, styles.figures]}>
                {cellStyles.map((style, index) => renderCell(index + 1, style))}
            </View>
        </View>
    );
};

export default TableHeader;

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    figures: { flexWrap: "wrap" },
    cell: { justifyContent: "flex-end", paddingBottom: SPACING.sm },
    sortableCell: { minHeight: SIZES.touchTarget },
    figureCell: { alignItems: "flex-end" },
});
