import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "react-native-gesture-handler";
import Badge from "../../Components/Badge";
import { STOCK_STATUS_TONES } from "../../Components/stockTones";
import TileFace from "../../Components/TileFace";
import Typography from "../../Components/Typography";
import { PRESSED_OPACITY, RADII, SHADOWS } from "../../Config/theme";
import { getProductQuantity } from "../../Domain/cart";
import { formatCount } from "../../Domain/formatting";
import { getStockStatus } from "../../Domain/stockLevels";
import { useCoverDataUri } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createThemedStyles } from "../../Hooks/useTheme";
import { useCartStore } from "../../Stores/cartStore";
import { CELL_PADDING, PRICE_ROW_HEIGHT } from "./gridLayout";
import QuantityBadge from "./QuantityBadge";

const LONG_PRESS_DELAY_MS = 450;
/** The average width, with padding, of a character of the price and the remaining count. */
const PRICE_ROW_CHARACTER_WIDTH = 8.8;

const listFlags = ({ product, consignorName }, status, t) =>
    [
        status !== "inStock" && t(`stock.status.${status}`),
        product.kind === "set" && t("catalogue.set"),
        product.ageRestricted && t("catalogue.ageRestricted"),
        consignorName !== null && t("stock.consigned"),
    ].filter(Boolean);

const ProductTile = ({
    stockLevel,
    tileWidth,
    tileHeight,
    fontScale,
    isLarge,
    onPress,
    onLongPress,
}) => {
    const styles = useStyles();
    const { t, formatAmount } = useLocalizer();
    const { product, hasCount, remainingCount } = stockLevel;
    // Each tile subscribes to its own quantity, so a tap renders no other tile.
    const cartQuantity = useCartStore(state => getProductQuantity(state.cart, product.id));
    const coverUri = useCoverDataUri(product.coverId);

    const status = getStockStatus(stockLevel);
    const flags = listFlags(stockLevel, status, t);
    const price = formatAmount(product.price);
    const remaining = { quantity: formatCount(remainingCount) };
    const fitsBesidePrice = text =>
        (price.length + text.length) * PRICE_ROW_CHARACTER_WIDTH * fontScale <= tileWidth;
    const fullRemaining = t("register.remaining", remaining);
    const shownRemaining = fitsBesidePrice(fullRemaining)
        ? fullRemaining
        : t("register.remainingShort", remaining);
    const priceRowCount = fitsBesidePrice(shownRemaining) ? 1 : 2;
    const labelParts = [
        product.name,
        price,
        hasCount && fullRemaining,
        ...flags,
        cartQuantity > 0 && t("register.inCart", { count: cartQuantity }),
    ];

    return (
        <View style={styles.cell}>
            <Touchable
                accessible
                accessibilityRole="button"
                accessibilityLabel={labelParts.filter(Boolean).join(", ")}
                accessibilityActions={[
                    { name: "activate" },
                    { name: "longpress", label: t("register.setQuantity") },
                ]}
                onAccessibilityAction={({ nativeEvent }) =>
                    nativeEvent.actionName === "activate" ? onPress(product) : onLongPress(product)
                }
                activeOpacity={PRESSED_OPACITY}
                delayLongPress={LONG_PRESS_DELAY_MS}
                onPress={() => onPress(product)}
                onLongPress={() => onLongPress(product)}
            >
                <View style={[styles.tile, { height: tileHeight }]}>
                    <TileFace
                        name={product.name}
                        color={product.color}
                        hasCover={product.coverId !== null}
                        coverUri={coverUri}
                        isLarge={isLarge}
                        isFaded={status === "soldOut"}
                        width={tileWidth}
                        height={tileHeight - priceRowCount * PRICE_ROW_HEIGHT * fontScale}
                        fontScale={fontScale}
                    />
                    <View style={styles.priceRow}>
                        <Typography
                            variant={isLarge ? "heading" : "body"}
                            weight="semiBold"
                            maxDisplayWidth={9}
                        >
                            {price}
                        </Typography>
                        {hasCount && (
                            <Badge
                                tone={STOCK_STATUS_TONES[status]}
                                label={shownRemaining}
                                style={styles.remaining}
                            />
                        )}
                    </View>
                    <View style={styles.flags}>
                        {flags.map(flag => (
                            <Badge key={flag} tone="cover" label={flag} style={styles.flag} />
                        ))}
                    </View>
                </View>
            </Touchable>
            {cartQuantity > 0 && (
                <View aria-hidden style={[StyleSheet.absoluteFill, styles.selection]}>
                    <QuantityBadge quantity={cartQuantity} />
                </View>
            )}
        </View>
    );
};

export default memo(ProductTile);

const useStyles = createThemedStyles(colors => ({
    cell: { padding: CELL_PADDING },
    tile: {
        borderRadius: RADII.control,
        backgroundColor: colors.surface,
        boxShadow: SHADOWS.card,
        overflow: "hidden",
    },
    priceRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        paddingLeft: 7,
        paddingRight: 5,
        paddingTop: 3,
        paddingBottom: 5,
    },
    remaining: { paddingHorizontal: 5 },
    flags: {
        position: "absolute",
        top: 6,
        left: 6,
        right: 6,
        flexDirection: "row",
        flexWrap: "wrap",
        gap: 2,
    },
    flag: { paddingHorizontal: 5, borderRadius: 5 },
    selection: {
        alignItems: "flex-end",
        margin: CELL_PADDING - 2,
        padding: 5,
        borderWidth: 2.5,
        borderColor: colors.primary,
        borderRadius: RADII.control + 2,
        pointerEvents: "none",
    },
}));
