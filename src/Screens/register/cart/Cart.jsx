import { useState } from "react";
import { useAnnouncement } from "../../../Hooks/useAnnouncement";
import { useCartPrefetch, useCompleteSale } from "../../../Hooks/useCartWrites";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import CartPane from "./CartPane";
import CartPanel from "./CartPanel";
import CartSheet from "./CartSheet";
import NegativeStockDialog from "./NegativeStockDialog";
import { useCheckout } from "./useCheckout";

/** The cart as a bottom panel, or as a side pane when `paneWidth` is above 0. */
const Cart = ({ eventId, stockLevels, paneWidth }) => {
    const { t, formatAmount } = useLocalizer();
    const checkout = useCheckout(stockLevels);
    const completeSale = useCompleteSale();
    useCartPrefetch(stockLevels);
    const [isExpanded, setIsExpanded] = useState(false);
    const [isConfirmingShortage, setIsConfirmingShortage] = useState(false);
    const expandCart = () => setIsExpanded(true);
    const { total, startAtExact, changeAmount, shortages, isEmpty } = checkout;
    useAnnouncement(
        changeAmount > 0 && t("register.changeDue", { amount: formatAmount(changeAmount) }),
    );

    // Whatever empties the cart also returns to the grid.
    if (isEmpty && (isExpanded || isConfirmingShortage)) {
        setIsExpanded(false);
        setIsConfirmingShortage(false);
    }

    const saveSale = () => completeSale({ eventId, expectedTotal: total, startAtExact });
    const newShortages = shortages.filter(shortage => shortage.isNewlyNegative);
    const cartProps = {
        checkout,
        onComplete: newShortages.length > 0 ? () => setIsConfirmingShortage(true) : saveSale,
    };

    return (
        <>
            {paneWidth > 0 ? (
                <CartPane {...cartProps} width={paneWidth} onExpand={expandCart} />
            ) : (
                <CartPanel {...cartProps} onExpand={expandCart} />
            )}
            {isExpanded && <CartSheet {...cartProps} onClose={() => setIsExpanded(false)} />}
            {isConfirmingShortage && (
                <NegativeStockDialog
                    shortages={newShortages}
                    onConfirm={saveSale}
                    onClose={() => setIsConfirmingShortage(false)}
                />
            )}
        </>
    );
};

export default Cart;
