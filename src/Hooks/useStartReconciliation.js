import { useNavigation } from "@react-navigation/native";
import { useSaveAutomaticBackup } from "./useAutomaticBackups";

/** Returns the function to call once an event has closed. It shows the close-out and backs up. */
export const useStartReconciliation = () => {
    const navigation = useNavigation();
    const saveAutomaticBackup = useSaveAutomaticBackup();
    return eventId => {
        navigation.navigate("EventReconciliation", { eventId, isJustClosed: true });
        saveAutomaticBackup("eventClosed");
    };
};
