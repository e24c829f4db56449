import { View } from "react-native";
import Divider from "../../../Components/Divider";
import { RADII, SHADOWS, SIZES, SPACING } from "../../../Config/theme";
import { useLayout } from "../../../Hooks/useLayout";
import { createThemedStyles } from "../../../Hooks/useTheme";
import CartNotices from "./CartNotices";
import CartSummaryRow from "./CartSummaryRow";
import CheckoutButtons from "./CheckoutButtons";
import PaymentAmounts, { PAYMENT_AMOUNTS_HEIGHT } from "./PaymentAmounts";
import QuickAmountKeys from "./QuickAmountKeys";
import SaleResult from "./SaleResult";

/** Its height is the same in every state, so that no tile or key moves while selling. */
const CartPanel = ({ checkout, onExpand, onComplete }) => {
    const styles = useStyles();
    const { fontScale } = useLayout();
    return (
        <View>
            <CartNotices checkout={checkout} style={styles.notices} />
            <View style={styles.panel}>
                <View
                    style={{
                        height: SIZES.touchTarget + SPACING.xs + PAYMENT_AMOUNTS_HEIGHT * fontScale,
                    }}
                >
                    {checkout.lastSale ? (
                        <SaleResult sale={checkout.lastSale} style={styles.result} />
                    ) : (
                        <View style={styles.status}>
                            <CartSummaryRow checkout={checkout} onExpand={onExpand} />
                            <Divider />
                            <PaymentAmounts checkout={checkout} />
                        </View>
                    )}
                </View>
                <QuickAmountKeys
                    isDisabled={checkout.isEmpty}
                    isExact={checkout.paymentMode === "exact"}
                />
                <CheckoutButtons
                    checkout={checkout}
                    onOpenKeypad={onExpand}
                    onComplete={onComplete}
                />
            </View>
        </View>
    );
};

export default CartPanel;

const useStyles = createThemedStyles(colors => ({
    panel: {
        gap: SIZES.keyGap,
        paddingTop: 2,
        paddingHorizontal: SPACING.md,
        paddingBottom: SPACING.sm,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        backgroundColor: colors.surface,
        boxShadow: SHADOWS.panel,
    },
    notices: {
        position: "absolute",
        bottom: "100%",
        left: SPACING.md,
        right: SPACING.md,
        paddingBottom: 6,
    },
    status: { flex: 1, justifyContent: "space-between" },
    result: { flex: 1, marginTop: SPACING.sm },
}));
