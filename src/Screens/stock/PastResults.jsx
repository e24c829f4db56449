import { View } from "react-native";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import { RADII, SPACING, TEXT_VARIANTS } from "../../Config/theme";
import { formatLocalTime } from "../../Domain/dates";
import { formatCount } from "../../Domain/formatting";
import { useProductHistory } from "../../Hooks/queries";
import { useLayout } from "../../Hooks/useLayout";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createThemedStyles } from "../../Hooks/useTheme";

const RESULT_COUNT = 3;

const describeResult = ({ soldCount, stockedCount, sellOutSale }, t) => {
    const counts = { sold: formatCount(soldCount), stocked: formatCount(stockedCount) };
    if (stockedCount === 0) {
        return t("stock.pastSoldOnly", counts);
    }
    return sellOutSale
        ? t("stock.pastSellOut", { ...counts, time: formatLocalTime(sellOutSale) })
        : t("stock.pastResult", counts);
};

/** The product's last results in other events. */
const PastResults = ({ eventId, productId }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const { fontScale, isShort } = useLayout();
    const { data: history } = useProductHistory(productId);
    const results = history
        ?.filter(({ event }) => event.id !== eventId && event.status !== "planned")
        .slice(0, RESULT_COUNT);
    // A constant height keeps the sheet from growing on load. A short screen has no room for it.
    const minHeight = RESULT_COUNT * TEXT_VARIANTS.caption.lineHeight * fontScale + 2 * SPACING.xs;
    return (
        <View style={[styles.results, !isShort && { minHeight }]}>
            {results?.length === 0 && <Note align="center">{t("stock.noPastResults")}</Note>}
            {results?.map(result => (
                <View
                    key={result.event.id}
                    accessible
                    aria-label={`${result.event.name}: ${describeResult(result, t)}`}
                    style={layout.row}
                >
                    <Note color="onSurface" numberOfLines={1} style={layout.fill}>
                        {result.event.name}
                    </Note>
                    <Note weight="semiBold" color="onPrimaryContainer">
                        {describeResult(result, t)}
                    </Note>
                </View>
            ))}
        </View>
    );
};

export default PastResults;

const useStyles = createThemedStyles(colors => ({
    results: {
        justifyContent: "center",
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.control,
        backgroundColor: colors.primaryContainer,
    },
}));
