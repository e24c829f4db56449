import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "react-native-gesture-handler";
import { PRESSED_OPACITY, RADII } from "../../Config/theme";
import { getProductQuantity } from "../../Domain/cart";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createThemedStyles } from "../../Hooks/useTheme";
import { useCartStore } from "../../Stores/cartStore";
import { CELL_PADDING } from "./gridLayout";
import QuantityBadge from "./QuantityBadge";
import TileContent from "./TileContent";
import { getTileText } from "./tileText";

const LONG_PRESS_DELAY_MS = 450;

const ProductTile = ({ stockLevel, gridLayout, onPress, onLongPress }) => {
    const styles = useStyles();
    const localizer = useLocalizer();
    const { t } = localizer;
    const { product } = stockLevel;
    const text = getTileText(stockLevel, localizer);
    // Each tile subscribes to its own quantity, so a tap renders no other tile.
    const cartQuantity = useCartStore(state => getProductQuantity(state.cart, product.id));
    const isInCart = cartQuantity > 0;

    return (
        <View style={styles.cell}>
            <Touchable
                accessible
                accessibilityRole="button"
                accessibilityLabel={
                    isInCart
                        ? `${text.label}, ${t("register.inCart", { count: cartQuantity })}`
                        : text.label
                }
                accessibilityActions={[
                    { name: "activate" },
                    { name: "longpress", label: t("register.setQuantity") },
                ]}
                onAccessibilityAction={({ nativeEvent }) =>
                    nativeEvent.actionName === "activate" ? onPress(product) : onLongPress(product)
                }
                activeOpacity={PRESSED_OPACITY}
                animationDuration={0}
                delayLongPress={LONG_PRESS_DELAY_MS}
                onPress={() => onPress(product)}
                onLongPress={() => onLongPress(product)}
            >
                <TileContent stockLevel={stockLevel} text={text} gridLayout={gridLayout} />
            </Touchable>
            {isInCart && (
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
