import { useQueryClient } from "@tanstack/react-query";
import noop from "lodash/noop";
import { useCallback, useEffect } from "react";
import { prefetchCart, updateCart } from "../Api/cart";
import { completeSale } from "../Api/checkout";
import { setCart, setCompletedSale } from "../Stores/cartStore";
import { hideToast } from "../Stores/toastStore";
import { refreshRecords } from "./queryClient";
import { usePlayFeedback, useReportError } from "./useFeedback";
import { useServices } from "./useServices";

// These bypass useAction: a rapid tap must be queued, not ignored, and pending state would cost
// every tap two more renders.

/** Returns a function that commits `operation(cart)`, publishes it, and resolves to its success. */
export const useUpdateCart = () => {
    const { database } = useServices();
    const playFeedback = usePlayFeedback();
    const reportError = useReportError();
    return useCallback(
        async (operation, { isAddition = false } = {}) => {
            try {
                setCart(await updateCart(database, operation));
            } catch (error) {
                reportError(error);
                return false;
            }
            if (isAddition) {
                playFeedback("add");
            }
            return true;
        },
        [database, playFeedback, reportError],
    );
};

export const useCompleteSale = () => {
    const { database } = useServices();
    const queryClient = useQueryClient();
    const playFeedback = usePlayFeedback();
    const reportError = useReportError();

    const publishSale = sale => {
        if (sale !== null) {
            setCompletedSale(sale);
            // An earlier error toast would imply that this sale failed.
            hideToast();
            playFeedback("complete");
            refreshRecords(queryClient);
        }
    };

    return parameters => completeSale(database, parameters).then(publishSale, reportError);
};

/** Reads the cart on mount and after each change of `stockLevels`, so that a tap only writes. */
export const useCartPrefetch = stockLevels => {
    const { database } = useServices();
    useEffect(() => {
        // If this read fails, the next tap repeats it and reports the failure.
        prefetchCart(database).catch(noop);
    }, [database, stockLevels]);
};
