import { View } from "react-native";
import { SIZES, SPACING } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";
import { layout } from "./layoutStyles";
import Note from "./Note";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

const TableRow = ({
    row,
    columns,
    tableLayout,
    boldColumnIndex,
    isTotal = false,
    hasDivider = true,
    onPress,
}) => {
    const styles = useStyles();
    const { cellStyles, isStacked, isWrapped } = tableLayout;
    const [name, ...figures] = row.cells;
    const getWeight = index => (isTotal || index + 1 === boldColumnIndex ? "semiBold" : "regular");
    const figureLabels = figures.map((figure, index) =>
        figure && columns ? `${columns[index + 1]} ${figure}` : figure,
    );
    const Container = onPress ? TouchTarget : View;

    const renderFigure = (figure, index) => (
        <Typography
            key={index}
            variant="table"
            weight={getWeight(index)}
            align="right"
            style={cellStyles[index]}
        >
            {figure}
        </Typography>
    );

    const renderLabelledFigure = (figure, index) =>
        figure !== "" && (
            <View key={index} style={cellStyles[index]}>
                <Note variant="micro">{columns[index + 1]}</Note>
                <Typography variant="table" weight={getWeight(index)}>
                    {figure}
                </Typography>
            </View>
        );

    return (
        <Container
            accessible
            role={onPress ? "button" : "row"}
            aria-label={[name, row.note, ...figureLabels].filter(Boolean).join(", ")}
            onPress={onPress}
            style={[styles.row, !isStacked && styles.inlineRow, hasDivider && styles.divider]}
        >
            <View style={!isStacked && layout.fill}>
                <Typography variant="table" weight={isTotal ? "semiBold" : "medium"}>
                    {name}
                </Typography>
                {row.note && <Note>{row.note}</Note>}
            </View>
            <View style={[styles.figures, isWrapped && styles.wrapped]}>
                {figures.map(isWrapped ? renderLabelledFigure : renderFigure)}
            </View>
        </Container>
    );
};

export default TableRow;

const useStyles = createThemedStyles(colors => ({
    row: { minHeight: SIZES.touchTarget, justifyContent: "center", paddingVertical: SPACING.sm },
    inlineRow: { flexDirection: "row", alignItems: "center" },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
    figures: { flexDirection: "row" },
    wrapped: { flexWrap: "wrap", rowGap: SPACING.xs, paddingTop: SPACING.xs },
}));
