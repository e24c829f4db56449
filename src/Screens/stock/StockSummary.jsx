import { StyleSheet, View } from "react-native";
import Badge from "../../Components/Badge";
import Icon from "../../Components/Icon";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import ProductThumbnail from "../../Components/ProductThumbnail";
import { STOCK_STATUS_TONES } from "../../Components/stockTones";
import TouchTarget from "../../Components/TouchTarget";
import Typography from "../../Components/Typography";
import { formatCount, formatSignedCount, NO_VALUE } from "../../Domain/formatting";
import { getStockStatus } from "../../Domain/stockLevels";
import { useLocalizer } from "../../Hooks/useLocalizer";

const listCounts = ({ product, broughtCount, addedCount, adjustedCount, soldCount }, t) =>
    [
        product.kind === "single" && [t("stock.brought"), formatCount(broughtCount)],
        product.kind === "single" && [t("stock.added"), formatCount(addedCount)],
        adjustedCount !== 0 && [t("stock.adjusted"), formatSignedCount(adjustedCount)],
        [t("stock.sold"), formatCount(soldCount)],
    ].filter(Boolean);

/** A product with its counts and flags. With `onPress` it is the button for its history. */
const StockSummary = ({ stockLevel, setContents, onPress }) => {
    const { t } = useLocalizer();
    const { product, hasRemainingCount, remainingCount, consignorName } = stockLevel;
    const status = getStockStatus(stockLevel);
    const counts = listCounts(stockLevel, t);
    const remaining = hasRemainingCount ? formatCount(remainingCount) : NO_VALUE;
    const badges = [
        status !== "inStock" && {
            tone: STOCK_STATUS_TONES[status],
            label: t(`stock.status.${status}`),
        },
        product.kind === "set" && { tone: "tonal", label: t("catalogue.set") },
        consignorName !== null && { tone: "tonal", label: t("stock.consigned") },
        product.archived && { label: t("catalogue.archived") },
    ].filter(Boolean);
    const labelParts = [
        product.name,
        ...counts.map(count => count.join(" ")),
        `${t("stock.remaining")} ${remaining}`,
        ...badges.map(badge => badge.label),
    ];
    const Container = onPress ? TouchTarget : View;

    return (
        <Container
            accessible
            aria-label={labelParts.join(", ")}
            accessibilityHint={onPress && t("stock.historyHint")}
            onPress={onPress}
            style={layout.wideRow}
        >
            <ProductThumbnail product={product} />
            <View style={layout.fill}>
                <View style={layout.wrap}>
                    <Typography weight="semiBold" numberOfLines={3} style={layout.shrink}>
                        {product.name}
                    </Typography>
                    {badges.map(badge => (
                        <Badge key={badge.label} {...badge} />
                    ))}
                </View>
                {product.kind === "set" && <Note>{setContents}</Note>}
                <View style={layout.wrap}>
                    {counts.map(([label, value]) => (
                        <Note key={label}>
                            {`${label} `}
                            <Note weight="semiBold">{value}</Note>
                        </Note>
                    ))}
                </View>
            </View>
            <View style={styles.remaining}>
                <Typography
                    variant="amount"
                    color={status === "negative" ? "error" : "onSurface"}
                    maxDisplayWidth={5}
                >
                    {remaining}
                </Typography>
                <Note variant="micro" weight="regular" style={styles.remainingLabel}>
                    {t("stock.remaining")}
                </Note>
            </View>
            {onPress && (
                <View style={styles.chevron}>
                    <Icon name="chevron-right" size={18} />
                </View>
            )}
        </Container>
    );
};

export default StockSummary;

const styles = StyleSheet.create({
    remaining: { alignItems: "flex-end" },
    chevron: { marginLeft: -10, marginRight: -6 },
    remainingLabel: { marginTop: -3 },
});
