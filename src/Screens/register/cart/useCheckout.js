import { useMemo } from "react";
import { calculateCheckout, listStockShortages } from "../../../Domain/checkout";
import { indexBy } from "../../../Domain/collections";
import { indexStockLevels } from "../../../Domain/stockLevels";
import { useCartStore } from "../../../Stores/cartStore";
import { useSettingsStore } from "../../../Stores/settingsStore";

/** Returns calculateCheckout of the current cart, with everything else that the cart displays. */
export const useCheckout = stockLevels => {
    const { cart, lastSale } = useCartStore();
    const startAtExact = useSettingsStore(settings => settings.startAtExact);
    const { productsById, levelsByProductId } = useMemo(
        () => ({
            productsById: indexBy(
                stockLevels.map(level => level.product),
                product => product.id,
            ),
            levelsByProductId: indexStockLevels(stockLevels),
        }),
        [stockLevels],
    );
    const checkout = calculateCheckout(cart, { productsById, startAtExact });
    return {
        ...checkout,
        startAtExact,
        lastSale,
        canUndo: cart.tapHistory.length > 0,
        shortages: listStockShortages(checkout.lines, levelsByProductId),
    };
};
