import { EMPTY_CART, retainProducts } from "../Domain/cart";
import { DomainError } from "../Domain/DomainError";
import { parseStoredCart, serializeCart } from "../Domain/storedCart";
import { updateAppState } from "./appState";

/** Returns the cart with the id of the open event, to which it belongs, or null. */
export const getCartState = async executor => {
    const [{ cart, openEventId }] = await executor.executeSql(
        `SELECT cart, (SELECT id FROM events WHERE status = 'open') AS openEventId FROM app_state`,
    );
    return { cart: parseStoredCart(cart) ?? EMPTY_CART, openEventId };
};

export const saveCart = (executor, cart) => updateAppState(executor, { cart: serializeCart(cart) });

const CART_STATE_KEY = "cartState";

const readCachedCartState = async executor => {
    if (!executor.readCache.has(CART_STATE_KEY)) {
        executor.readCache.set(CART_STATE_KEY, await getCartState(executor));
    }
    return executor.readCache.get(CART_STATE_KEY);
};

/** Reads the cart ahead, so that the next updateCart sends only its write. */
export const prefetchCart = database => database.runExclusive(readCachedCartState);

/** Applies `operation` to the latest committed cart in one write, and returns the new cart. */
export const updateCart = (database, operation) =>
    database.runExclusive(async executor => {
        const { cart, openEventId } = await readCachedCartState(executor);
        if (openEventId === null) {
            throw new DomainError("EVENT_NOT_OPEN", 'updateCart: no event has status "open"');
        }
        const nextCart = operation(cart);
        await saveCart(executor, nextCart);
        executor.readCache.set(CART_STATE_KEY, { cart: nextCart, openEventId });
        return nextCart;
    });

/** Removes the cart lines of archived and deleted products. */
export const pruneCart = async transaction => {
    const { cart } = await getCartState(transaction);
    const rows = await transaction.executeSql("SELECT id FROM products WHERE archived = 0");
    await saveCart(transaction, retainProducts(cart, new Set(rows.map(row => row.id))));
};
