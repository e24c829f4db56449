import { useNavigation } from "@react-navigation/native";
import { useCloseEvent } from "../Hooks/mutations";
import { useSaveAutomaticBackup } from "../Hooks/useAutomaticBackups";
import { useLocalizer } from "../Hooks/useLocalizer";
import CartDiscardNotice from "./CartDiscardNotice";
import Dialog from "./Dialog";

const CloseEventDialog = ({ event, onClose }) => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const closeEvent = useCloseEvent();
    const saveAutomaticBackup = useSaveAutomaticBackup();

    const handleClosed = () => {
        onClose();
        navigation.navigate("EventReconciliation", { eventId: event.id, isJustClosed: true });
        saveAutomaticBackup("eventClosed");
    };

    return (
        <Dialog
            title={t("events.closeTitle", { name: event.name })}
            message={t("events.closeMessage")}
            confirmLabel={t("events.close")}
            isBusy={closeEvent.isPending}
            onConfirm={() => closeEvent.run(event.id, handleClosed)}
            onClose={onClose}
        >
            <CartDiscardNotice />
        </Dialog>
    );
};

export default CloseEventDialog;
