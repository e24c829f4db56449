import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import { layout } from "../../../Components/layoutStyles";
import Note from "../../../Components/Note";
import TouchTarget from "../../../Components/TouchTarget";
import Typography from "../../../Components/Typography";
import { SPACING, TEXT_VARIANTS } from "../../../Config/theme";
import { ZERO_PAYMENT } from "../../../Domain/payment";
import { useLayout } from "../../../Hooks/useLayout";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { useCartActions } from "../useCartActions";
import CustomerDisplay from "./CustomerDisplay";

export const PAYMENT_AMOUNTS_HEIGHT =
    TEXT_VARIANTS.caption.lineHeight + TEXT_VARIANTS.amount.lineHeight;

const PaymentAmounts = ({ checkout }) => {
    const { t, formatAmount } = useLocalizer();
    const { isNarrow, isLandscapePhone } = useLayout();
    const { setPayment } = useCartActions();
    const [isShownToCustomer, setIsShownToCustomer] = useState(false);
    const { total, receivedAmount, changeAmount, isEmpty } = checkout;

    const isUnderpaid = changeAmount < 0;
    const totalText = formatAmount(total);
    const receivedText = formatAmount(receivedAmount);
    const changeText = isUnderpaid
        ? t("register.short", { amount: formatAmount(-changeAmount) })
        : formatAmount(changeAmount);
    const maxDisplayWidth = isNarrow || isLandscapePhone ? 6.5 : 8;

    return (
        <View style={styles.row}>
            <TouchTarget
                aria-label={`${t("common.total")} ${totalText}`}
                accessibilityHint={t("register.showToCustomer")}
                disabled={isEmpty}
                onPress={() => setIsShownToCustomer(true)}
                style={layout.fill}
            >
                <View style={styles.inline}>
                    <Note>{t("common.total")}</Note>
                    {!isEmpty && <Icon name="arrow-expand" size={12} />}
                </View>
                <Typography
                    variant="amount"
                    color={isEmpty ? "onSurfaceVariant" : "onSurface"}
                    maxDisplayWidth={maxDisplayWidth}
                >
                    {totalText}
                </Typography>
            </TouchTarget>
            <TouchTarget
                aria-label={`${t("sales.received")} ${receivedText}`}
                accessibilityHint={t("register.clearReceived")}
                disabled={receivedAmount === 0}
                onPress={() => setPayment(ZERO_PAYMENT)}
                style={styles.received}
            >
                <Note>{t("sales.received")}</Note>
                <View style={[styles.inline, layout.grow]}>
                    <Typography
                        variant="subtitle"
                        weight="medium"
                        color={receivedAmount === 0 ? "onSurfaceVariant" : "onSurface"}
                        maxDisplayWidth={maxDisplayWidth + 0.5}
                        style={layout.shrink}
                    >
                        {receivedText}
                    </Typography>
                    {receivedAmount > 0 && <Icon name="close-circle" size={16} />}
                </View>
            </TouchTarget>
            <View
                accessible
                role="status"
                aria-label={`${t("sales.change")} ${changeText}`}
                style={styles.change}
            >
                <Note>{t("sales.change")}</Note>
                <View style={[styles.inline, layout.grow]}>
                    {isUnderpaid ? (
                        <Typography
                            weight="semiBold"
                            color={receivedAmount === 0 ? "onSurfaceVariant" : "warning"}
                            maxDisplayWidth={maxDisplayWidth * 1.7}
                            style={layout.shrink}
                        >
                            {changeText}
                        </Typography>
                    ) : (
                        <Typography
                            variant="amount"
                            color={isEmpty ? "onSurfaceVariant" : "success"}
                            maxDisplayWidth={maxDisplayWidth}
                            style={layout.shrink}
                        >
                            {changeText}
                        </Typography>
                    )}
                </View>
            </View>
            {isShownToCustomer && (
                <CustomerDisplay checkout={checkout} onClose={() => setIsShownToCustomer(false)} />
            )}
        </View>
    );
};

export default PaymentAmounts;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.xs, paddingHorizontal: SPACING.xs },
    inline: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, maxWidth: "100%" },
    received: { flex: 1, alignItems: "center" },
    change: { flex: 1, alignItems: "flex-end" },
});
