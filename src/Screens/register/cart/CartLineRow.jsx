import { StyleSheet, View } from "react-native";
import Chip from "../../../Components/Chip";
import Icon from "../../../Components/Icon";
import { layout } from "../../../Components/layoutStyles";
import ProductThumbnail from "../../../Components/ProductThumbnail";
import Stepper from "../../../Components/Stepper";
import TouchTarget from "../../../Components/TouchTarget";
import Typography from "../../../Components/Typography";
import { RANGES } from "../../../Config/limits";
import { SIZES, SPACING } from "../../../Config/theme";
import { calculateLineTotal } from "../../../Domain/sales";
import { useLayout } from "../../../Hooks/useLayout";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { useCartActions } from "../useCartActions";

const CartLineRow = ({ line, onEditPrice }) => {
    const { t, formatAmount } = useLocalizer();
    const { isNarrow, isShort, isLandscapePhone, fontScale } = useLayout();
    const { stepQuantity, toggleFree } = useCartActions();
    const { product, isFree, quantity, priceOverride } = line;
    const { name } = product;
    const amount = formatAmount(calculateLineTotal(line));
    const isRepriced = !isFree && priceOverride !== null;
    // With enlarged text the label would wrap the chip, and one line would fill the sheet.
    const hasChipLabel = !(isNarrow && isShort && fontScale > 1);
    return (
        <View style={layout.row}>
            {!isNarrow && !isLandscapePhone && <ProductThumbnail product={product} />}
            <View style={styles.details}>
                <Typography variant="label" numberOfLines={2} style={styles.name}>
                    {name}
                </Typography>
                <View style={layout.wrap}>
                    <TouchTarget
                        aria-label={t("register.changePriceOf", { name, amount })}
                        disabled={isFree}
                        onPress={onEditPrice}
                        style={styles.price}
                    >
                        <Typography weight="semiBold" color={isRepriced ? "warning" : "onSurface"}>
                            {amount}
                        </Typography>
                        {isRepriced && <Icon name="tag" size={14} color="warning" />}
                        {!isRepriced && !isFree && <Icon name="pencil-outline" size={14} />}
                    </TouchTarget>
                    <Chip
                        isSmall
                        role="checkbox"
                        icon="gift-outline"
                        label={hasChipLabel ? t("register.freeCopy") : undefined}
                        aria-label={`${t("register.freeCopy")}: ${name}`}
                        isSelected={isFree}
                        onPress={() => toggleFree(line)}
                    />
                </View>
            </View>
            <Stepper
                name={name}
                value={quantity}
                max={RANGES.lineQuantity.max}
                onStep={delta => stepQuantity(line, delta)}
            />
        </View>
    );
};

export default CartLineRow;

const styles = StyleSheet.create({
    details: { flex: 1, paddingLeft: 2 },
    // The touch targets below the name are taller than their content.
    name: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
    price: {
        flexDirection: "row",
        alignItems: "center",
        gap: 2,
        minWidth: 64,
        minHeight: SIZES.touchTarget,
    },
});
