import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Divider from "../../../Components/Divider";
import Keypad from "../../../Components/Keypad";
import { layout } from "../../../Components/layoutStyles";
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
    // The sheet never shrinks: removing a line would move "Clear cart" to its remove button.
    const [minHeight, setMinHeight] = useState(0);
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
            <View
                onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
                style={[layout.stack, { minHeight }]}
            >
                <CartLines lines={checkout.lines} />
                <CartNotices checkout={checkout} />
            </View>
        </Sheet>
    );
};

export default CartSheet;

const styles = StyleSheet.create({
    payment: { gap: SIZES.keyGap },
});
