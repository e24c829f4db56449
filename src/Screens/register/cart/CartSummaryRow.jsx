import { StyleSheet, View } from "react-native";
import Badge from "../../../Components/Badge";
import Icon from "../../../Components/Icon";
import { layout } from "../../../Components/layoutStyles";
import TouchTarget from "../../../Components/TouchTarget";
import Typography from "../../../Components/Typography";
import { SIZES, SPACING } from "../../../Config/theme";
import { formatLineSummary } from "../../../Domain/formatting";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import UndoButton from "./UndoButton";

const CartSummaryRow = ({
    checkout: { lines, unitCount, isEmpty, canUndo },
    numberOfLines = 1,
    onExpand,
}) => {
    const { t } = useLocalizer();
    const itemCount = t("register.itemCount", { count: unitCount });
    const summary = isEmpty
        ? t("register.emptyCart")
        : formatLineSummary(
              lines.map(({ product, quantity }) => ({ name: product.name, quantity })),
          );
    return (
        <View style={styles.row}>
            <TouchTarget
                aria-label={`${t("register.cart")}, ${itemCount}, ${summary}`}
                disabled={isEmpty}
                onPress={onExpand}
                style={[layout.row, styles.summary]}
            >
                {isEmpty ? (
                    <Icon name="cart-outline" size={18} />
                ) : (
                    <Badge tone="tonal" label={itemCount} />
                )}
                <Typography
                    variant="table"
                    color={isEmpty ? "onSurfaceVariant" : "onSurface"}
                    numberOfLines={numberOfLines}
                    style={layout.fill}
                >
                    {summary}
                </Typography>
                {!isEmpty && <Icon name="chevron-up" color="onSurface" />}
            </TouchTarget>
            <UndoButton isDisabled={!canUndo} />
        </View>
    );
};

export default CartSummaryRow;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.xs },
    summary: { flex: 1, minHeight: SIZES.touchTarget, paddingLeft: SPACING.xs },
});
