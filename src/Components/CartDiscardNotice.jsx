import { useLocalizer } from "../Hooks/useLocalizer";
import { useCartStore } from "../Stores/cartStore";
import Notice from "./Notice";

const CartDiscardNotice = () => {
    const { t } = useLocalizer();
    const hasCartLines = useCartStore(state => state.cart.lines.length > 0);
    return hasCartLines && <Notice icon="cart-remove" message={t("events.cartWillBeDiscarded")} />;
};

export default CartDiscardNotice;
