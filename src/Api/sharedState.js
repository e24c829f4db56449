import { DEFAULT_SETTINGS } from "../Config/defaults";
import { EMPTY_CART } from "../Domain/cart";
import { getAppState } from "./appState";
import { saveCart } from "./cart";
import { findOpenEvent, listEvents, selectEvent } from "./events";
import { saveSettings } from "./settings";

/** Applies the launch rules. It writes only what must change, so a full disk still launches. */
export const prepareLaunch = (database, { deviceLanguage }) =>
    database.runTransaction(async transaction => {
        const { settings, cart, selectedEventId } = await getAppState(transaction);
        const openEvent = await findOpenEvent(transaction);
        if (settings === null) {
            await saveSettings(transaction, { ...DEFAULT_SETTINGS, language: deviceLanguage });
        }
        if (openEvent !== null && openEvent.id !== selectedEventId) {
            await selectEvent(transaction, openEvent.id);
        }
        if (cart === null) {
            await saveCart(transaction, EMPTY_CART);
        }
        return { isCartDiscarded: cart === null };
    });

/** Returns the stored state that every screen shares. */
export const getSharedState = database =>
    database.runExclusive(async executor => {
        const { settings, cart, selectedEventId } = await getAppState(executor);
        const events = await listEvents(executor);
        const openEvent = events.find(event => event.status === "open") ?? null;
        const selectedEvent = events.find(event => event.id === selectedEventId);
        return {
            settings: settings ?? DEFAULT_SETTINGS,
            cart: cart ?? EMPTY_CART,
            openEvent,
            selectedEvent: selectedEvent ?? openEvent ?? events[0] ?? null,
        };
    });
