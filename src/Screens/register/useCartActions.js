import { useMemo } from "react";
import { Keyboard } from "react-native";
import {
    addProduct,
    changeLineQuantity,
    EMPTY_CART,
    setLineQuantity,
    setPriceOverride,
    toggleFreeLine,
    undoLastTap,
    updatePayment,
} from "../../Domain/cart";
import { addDenomination, applyPaymentKey } from "../../Domain/payment";
import { useUpdateCart } from "../../Hooks/useCartWrites";

/** Returns the register's cart operations as stable functions. See useUpdateCart. */
export const useCartActions = () => {
    const updateCart = useUpdateCart();
    return useMemo(() => {
        const changePayment = getNextPayment =>
            updateCart(cart => updatePayment(cart, getNextPayment));
        return {
            tapProduct: product => {
                // After a search the keyboard covers the cart panel.
                Keyboard.dismiss();
                return updateCart(cart => addProduct(cart, product.id), { isAddition: true });
            },
            undoTap: () => updateCart(undoLastTap),
            clearCart: () => updateCart(() => EMPTY_CART),
            stepQuantity: (lineKey, delta) =>
                updateCart(cart => changeLineQuantity(cart, lineKey, delta), {
                    isAddition: delta > 0,
                }),
            setQuantity: (lineKey, quantity) =>
                updateCart(cart => setLineQuantity(cart, lineKey, quantity), { isAddition: true }),
            toggleFree: lineKey => updateCart(cart => toggleFreeLine(cart, lineKey)),
            overridePrice: (productId, price) =>
                updateCart(cart => setPriceOverride(cart, productId, price)),
            setPayment: payment => changePayment(() => payment),
            pressDenomination: amount => changePayment(payment => addDenomination(payment, amount)),
            pressKeypadKey: key => changePayment(payment => applyPaymentKey(payment, key)),
        };
    }, [updateCart]);
};
