import { replaceEqualDeep, useQuery } from "@tanstack/react-query";
import { getSharedState } from "../Api/sharedState";
import { i18n } from "../Config/i18n";
import { clearLastSale, setCart } from "../Stores/cartStore";
import { useEventStore } from "../Stores/eventStore";
import { useSettingsStore } from "../Stores/settingsStore";
import { SHARED_STATE_KEY } from "./queryClient";
import { useServices } from "./useServices";

const publishSharedState = ({ settings, cart, selectedEvent, openEvent }) => {
    const previous = useEventStore.getState();
    if (
        selectedEvent?.id !== previous.selectedEvent?.id ||
        openEvent?.id !== previous.openEvent?.id
    ) {
        clearLastSale();
    }
    setCart(cart);
    // Unchanged values keep their identity, so that their subscribers do not render again.
    useEventStore.setState(state => replaceEqualDeep(state, { selectedEvent, openEvent }));
    useSettingsStore.setState(state => replaceEqualDeep(state, settings));
    if (i18n.language !== settings.language) {
        i18n.changeLanguage(settings.language);
    }
};

/**
 * Loads the settings, the cart and the current events into their stores, and again after a write.
 */
export const useSharedState = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: SHARED_STATE_KEY,
        throwOnError: true,
        queryFn: async () => {
            publishSharedState(await getSharedState(database));
            return null;
        },
    });
};
