import { StyleSheet, View } from "react-native";
import Badge from "../../Components/Badge";
import Button from "../../Components/Button";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import ProductCountRow from "../../Components/ProductCountRow";
import { RANGES } from "../../Config/limits";
import { SPACING } from "../../Config/theme";
import { calculateCountDifference, getCountStatus } from "../../Domain/counts";
import { formatCount, formatSignedCount } from "../../Domain/formatting";
import { isIntegerInRange, parseInteger } from "../../Domain/parsing";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { COUNT_STATUS_TONES } from "./countTones";

const StockCountRow = ({ product, remainingCount, field, onAdjust }) => {
    const { t } = useLocalizer();
    const quantity = parseInteger(field.value);
    const difference = calculateCountDifference(
        isIntegerInRange(quantity, RANGES.stockQuantity) ? quantity : null,
        remainingCount,
    );
    const status = getCountStatus(difference);
    const isMismatch = status === "over" || status === "short";
    const details = (
        <View style={layout.wrap}>
            <Note>{`${t("stock.remaining")} ${formatCount(remainingCount)}`}</Note>
            <Badge
                tone={status === "notCounted" ? "neutral" : COUNT_STATUS_TONES[status]}
                label={
                    isMismatch
                        ? formatSignedCount(difference)
                        : t(`reconciliation.countStatus.${status}`)
                }
            />
        </View>
    );
    return (
        <>
            <ProductCountRow product={product} details={details} field={field} />
            {isMismatch && (
                <Button
                    size="small"
                    tone="tonal"
                    label={t("reconciliation.adjustToMatch")}
                    aria-label={`${t("reconciliation.adjustToMatch")}: ${product.name}`}
                    onPress={() => onAdjust(quantity)}
                    style={styles.adjust}
                />
            )}
        </>
    );
};

export default StockCountRow;

const styles = StyleSheet.create({
    adjust: { alignSelf: "flex-end", marginBottom: SPACING.md },
});
