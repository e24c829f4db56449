import { StyleSheet, View } from "react-native";
import Divider from "../../../Components/Divider";
import Keypad from "../../../Components/Keypad";
import Sheet from "../../../Components/Sheet";
import { SIZES } from "../../../Config/theme";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { useCartActions } from "../useCartActions";
import CartLines from "./CartLines";
import CartNotices from "./CartNotices";
import CheckoutButtons from "./CheckoutButtons";
import ClearCartButton from "./ClearCartButton";
import PaymentAmounts from "./PaymentAmounts";
import QuickAmountKeys from "./QuickAmountKeys";

const CartSheet = ({ checkout, onComplete, onClose }) => {
    const { t } = useLocalizer();
    const { pressKeypadKey } = useCartActions();
    const footer = (
        <View style={styles.payment}>
            <Divider />
            <PaymentAmounts checkout={checkout} />
            <QuickAmountKeys isExact={checkout.paymentMode === "exact"} />
            <Keypad onPressKey={pressKeypadKey} />
            <CheckoutButtons checkout={checkout} onComplete={onComplete} />
        </View>
    );
    return (
        <Sheet
            title={t("register.cart")}
            headerAction={<ClearCartButton />}
            footer={footer}
            onClose={onClose}
        >
            <CartLines lines={checkout.lines} />
            <CartNotices checkout={checkout} />
        </Sheet>
    );
};

export default CartSheet;

const styles = StyleSheet.create({
    payment: { gap: SIZES.keyGap },
});
