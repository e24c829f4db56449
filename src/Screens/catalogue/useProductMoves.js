import { useRef, useState } from "react";
import { useReorderProducts } from "../../Hooks/mutations";

/**
 * `moveProduct(productId, offset)` moves one of `products` by `offset` rows and saves the order.
 * A move made during a save builds on the order being saved, and is saved after it. A failed save
 * drops the unsaved moves and increments `failureCount`.
 */
export const useProductMoves = products => {
    const reorderProducts = useReorderProducts();
    // The latest requested order, or null once it is stored.
    const pendingIdsRef = useRef(null);
    const [failureCount, setFailureCount] = useState(0);

    const savePendingOrder = async () => {
        const productIds = pendingIdsRef.current;
        if ((await reorderProducts.run(productIds)) === "failed") {
            pendingIdsRef.current = null;
            setFailureCount(count => count + 1);
        } else if (pendingIdsRef.current === productIds) {
            pendingIdsRef.current = null;
        } else {
            await savePendingOrder();
        }
    };

    const moveProduct = (productId, offset) => {
        const isSaving = pendingIdsRef.current !== null;
        const currentIds = pendingIdsRef.current ?? products.map(product => product.id);
        const toIndex = currentIds.indexOf(productId) + offset;
        if (offset === 0 || toIndex < 0 || toIndex >= currentIds.length) {
            return;
        }
        const nextIds = currentIds.filter(id => id !== productId);
        nextIds.splice(toIndex, 0, productId);
        pendingIdsRef.current = nextIds;
        if (!isSaving) {
            savePendingOrder();
        }
    };

    return { moveProduct, failureCount };
};
