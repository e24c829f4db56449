import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import Typography from "../../Components/Typography";
import { SPACING, TONES } from "../../Config/theme";
import { calculateCountDifference, getCountStatus } from "../../Domain/counts";
import { NO_VALUE } from "../../Domain/formatting";
import { useLayout } from "../../Hooks/useLayout";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { COUNT_STATUS_TONES } from "./countTones";

/** Compares the expected cash with `countedAmount`, the count as typed so far, or null. */
const CashBalanceCard = ({
    cashBalance: { openingCashAmount, cashRevenue, movementAmount, expectedAmount },
    countedAmount,
}) => {
    const { t, formatAmount } = useLocalizer();
    const { isNarrow, isShort } = useLayout();
    const isCounted = countedAmount !== null;
    const difference = calculateCountDifference(countedAmount, expectedAmount);
    const status = getCountStatus(difference);
    const figures = [
        { label: t("reconciliation.expected"), value: formatAmount(expectedAmount) },
        {
            label: t("reconciliation.counted"),
            value: isCounted ? formatAmount(countedAmount) : NO_VALUE,
            align: "center",
        },
        {
            label: t(`reconciliation.countStatus.${status}`),
            value: isCounted ? formatAmount(Math.abs(difference)) : NO_VALUE,
            color: isCounted ? TONES[COUNT_STATUS_TONES[status]].foreground : undefined,
            align: "right",
        },
    ];
    // All three figures shrink by the factor that the longest one needs.
    const fittingScale =
        (isNarrow ? 6.5 : 8) / Math.max(...figures.map(figure => figure.value.length));
    const formulaTerms = [
        t("reconciliation.expectedFormula", {
            opening: formatAmount(openingCashAmount),
            sales: formatAmount(cashRevenue),
        }),
        movementAmount !== 0 &&
            t(movementAmount > 0 ? "reconciliation.plusCashIn" : "reconciliation.minusCashOut", {
                amount: formatAmount(Math.abs(movementAmount)),
            }),
    ].filter(Boolean);
    return (
        <Card style={styles.card}>
            <View style={styles.figures}>
                {figures.map(({ label, value, color, align }) => (
                    <View
                        key={label}
                        accessible
                        aria-label={`${label} ${value}`}
                        style={layout.fill}
                    >
                        <Note align={align} maxDisplayWidth={isNarrow ? 13 : undefined}>
                            {label}
                        </Note>
                        <Typography
                            variant="title"
                            weight="bold"
                            color={color}
                            align={align}
                            maxDisplayWidth={value.length * fittingScale}
                        >
                            {value}
                        </Typography>
                    </View>
                ))}
            </View>
            {!isShort && (
                <View accessible aria-label={formulaTerms.join(" ")} style={styles.formula}>
                    {formulaTerms.map(term => (
                        <Note key={term}>{term}</Note>
                    ))}
                </View>
            )}
        </Card>
    );
};

export default CashBalanceCard;

const styles = StyleSheet.create({
    card: { gap: SPACING.xs, paddingVertical: SPACING.md },
    figures: { flexDirection: "row", alignItems: "flex-end" },
    formula: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xs },
});
