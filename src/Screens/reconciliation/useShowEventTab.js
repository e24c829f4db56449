import { useNavigation } from "@react-navigation/native";
import { useSelectEvent } from "../../Hooks/mutations";

/** Returns a function that selects the event and shows the Stock tab. */
export const useShowStock = eventId => {
    const navigation = useNavigation();
    const selectEvent = useSelectEvent();
    return () => selectEvent.run(eventId, () => navigation.popTo("Tabs", { screen: "Stock" }));
};
