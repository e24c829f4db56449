import { create } from "zustand";
import { EMPTY_CART } from "../Domain/cart";

/** `cart` is the last committed cart. `lastSale` is the sale whose change is still on screen. */
export const useCartStore = create(() => ({ cart: EMPTY_CART, lastSale: null }));

export const setCart = cart =>
    useCartStore.setState(cart.lines.length === 0 ? { cart } : { cart, lastSale: null });

export const setCompletedSale = sale => useCartStore.setState({ cart: EMPTY_CART, lastSale: sale });

export const clearLastSale = () => useCartStore.setState({ lastSale: null });
