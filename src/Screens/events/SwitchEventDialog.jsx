import { useNavigation } from "@react-navigation/native";
import CartDiscardNotice from "../../Components/CartDiscardNotice";
import Dialog from "../../Components/Dialog";
import { useOpenEvent } from "../../Hooks/mutations";
import { useSaveAutomaticBackup } from "../../Hooks/useAutomaticBackups";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** Asks to close `closingEvent` in order to open `event`. */
const SwitchEventDialog = ({ event, closingEvent, onOpened, onClose }) => {
    const { t } = useLocalizer();

    const navigation = useNavigation();
    const openEvent = useOpenEvent();
    const saveAutomaticBackup = useSaveAutomaticBackup();

    const handleOpened = () => {
        onClose();
        onOpened();
        navigation.navigate("EventReconciliation", {
            eventId: closingEvent.id,
            isJustClosed: true,
        });
        saveAutomaticBackup("eventClosed");
    };

    return (
        <Dialog
            title={t("events.closeTitle", { name: closingEvent.name })}
            message={t("events.switchMessage", { name: event.name })}
            confirmLabel={t("events.switchConfirm")}
            isBusy={openEvent.isPending}
            onConfirm={() =>
                openEvent.run({ eventId: event.id, closingEventId: closingEvent.id }, handleOpened)
            }
            onClose={onClose}
        >
            <CartDiscardNotice />
        </Dialog>
    );
};

export default SwitchEventDialog;
