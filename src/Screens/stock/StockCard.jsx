import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ProgressBar from "../../Components/ProgressBar";
import { SIZES, SPACING } from "../../Config/theme";
import { calculateRatio } from "../../Domain/ratios";
import { getStockedCount } from "../../Domain/stockLevels";
import { useLocalizer } from "../../Hooks/useLocalizer";
import StockSummary from "./StockSummary";

const ACTION_NAMES = ["setBrought", "addStock", "adjust"];

/** A set has no stock of its own, so its card shows `setContents` and no actions. */
const StockCard = ({ stockLevel, setContents, onOpenSheet }) => {
    const { t } = useLocalizer();
    const { product, remainingCount } = stockLevel;
    const openSheet = name => onOpenSheet({ name, productId: product.id });

    if (product.kind === "set") {
        return (
            <Card style={[styles.card, styles.setCard]}>
                <StockSummary stockLevel={stockLevel} setContents={setContents} />
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            <StockSummary stockLevel={stockLevel} onPress={() => openSheet("history")} />
            <ProgressBar
                ratio={calculateRatio(remainingCount, getStockedCount(stockLevel)) ?? 0}
                fillColor={product.color}
            />
            <View style={styles.actions}>
                {ACTION_NAMES.map(name => (
                    <Button
                        key={name}
                        size="small"
                        tone="tonal"
                        label={t(`stock.${name}`)}
                        aria-label={`${t(`stock.${name}`)}: ${product.name}`}
                        onPress={() => openSheet(name)}
                        style={styles.action}
                    />
                ))}
            </View>
        </Card>
    );
};

export default memo(StockCard);

const styles = StyleSheet.create({
    card: { gap: 10, marginBottom: 10, padding: SPACING.md },
    // Aligns the remaining count with those that have a chevron after them.
    setCard: { paddingRight: SPACING.md + 14 },
    actions: { flexDirection: "row", gap: SIZES.keyGap },
    action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
