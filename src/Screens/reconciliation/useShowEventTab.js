import { useNavigation } from "@react-navigation/native";
import { useSelectEvent } from "../../Hooks/mutations";

/** Returns a function that selects the event and shows the tab `tabName`. */
export const useShowEventTab = (eventId, tabName) => {
    const navigation = useNavigation();
    const selectEvent = useSelectEvent();
    return () => selectEvent.run(eventId, () => navigation.popTo("Tabs", { screen: tabName }));
};
