import { ScrollView, View } from "react-native";
import Divider from "../../../Components/Divider";
import EmptyState from "../../../Components/EmptyState";
import Keypad from "../../../Components/Keypad";
import { layout } from "../../../Components/layoutStyles";
import Typography from "../../../Components/Typography";
import { SIZES, SPACING } from "../../../Config/theme";
import { useLayout } from "../../../Hooks/useLayout";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { createThemedStyles } from "../../../Hooks/useTheme";
import { useCartActions } from "../useCartActions";
import CartLines from "./CartLines";
import CartNotices from "./CartNotices";
import CartSummaryRow from "./CartSummaryRow";
import CheckoutButtons from "./CheckoutButtons";
import ClearCartButton from "./ClearCartButton";
import PaymentAmounts from "./PaymentAmounts";
import QuickAmountKeys from "./QuickAmountKeys";
import SaleResult from "./SaleResult";
import UndoButton from "./UndoButton";

/** Below this screen height the keypad would leave no room for the lines, and opens in a sheet. */
const MIN_HEIGHT_WITH_KEYPAD = 700;

const CartPane = ({ checkout, width, onExpand, onComplete }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const screenLayout = useLayout();
    const { pressKeypadKey } = useCartActions();
    const { isEmpty, lastSale } = checkout;
    const hasKeypad = screenLayout.height >= MIN_HEIGHT_WITH_KEYPAD;

    const lines = screenLayout.isLandscapePhone ? (
        <View style={layout.fill}>
            <CartSummaryRow checkout={checkout} numberOfLines={2} onExpand={onExpand} />
        </View>
    ) : (
        <>
            <View style={layout.row}>
                <Typography role="heading" variant="subtitle" style={layout.fill}>
                    {t("register.cart")}
                </Typography>
                <ClearCartButton isDisabled={isEmpty} />
                <UndoButton isDisabled={!checkout.canUndo} />
            </View>
            <ScrollView contentContainerStyle={layout.grow}>
                {isEmpty && (
                    <EmptyState isInline icon="cart-outline" title={t("register.emptyCart")} />
                )}
                <CartLines lines={checkout.lines} />
            </ScrollView>
        </>
    );

    return (
        <>
            <View style={[styles.pane, { width }]}>
                {lines}
                {lastSale ? (
                    <SaleResult sale={lastSale} />
                ) : (
                    <>
                        <Divider />
                        <PaymentAmounts checkout={checkout} />
                    </>
                )}
                <QuickAmountKeys isDisabled={isEmpty} isExact={checkout.paymentMode === "exact"} />
                {hasKeypad && <Keypad isDisabled={isEmpty} onPressKey={pressKeypadKey} />}
                <CheckoutButtons
                    checkout={checkout}
                    onOpenKeypad={hasKeypad ? undefined : onExpand}
                    onComplete={onComplete}
                />
            </View>
            <CartNotices checkout={checkout} style={[styles.notices, { right: width }]} />
        </>
    );
};

export default CartPane;

const useStyles = createThemedStyles(colors => ({
    pane: {
        gap: SIZES.keyGap,
        paddingTop: SPACING.xs,
        paddingHorizontal: SPACING.md,
        paddingBottom: SPACING.sm,
        borderLeftWidth: 1,
        borderLeftColor: colors.border,
        backgroundColor: colors.surface,
    },
    notices: { position: "absolute", left: 0, bottom: 0, padding: SPACING.sm },
}));
