import { useState } from "react";
import CartDiscardNotice from "../../Components/CartDiscardNotice";
import Dialog from "../../Components/Dialog";
import { useOpenEvent } from "../../Hooks/mutations";
import { useSaveAutomaticBackup } from "../../Hooks/useAutomaticBackups";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useEventStore } from "../../Stores/eventStore";

/** Asks to close the open event in order to open `event`. */
const SwitchEventDialog = ({ event, onOpened, onClose }) => {
    const { t } = useLocalizer();
    const [closingEvent] = useState(useEventStore.getState().openEvent);
    const openEvent = useOpenEvent();
    const saveAutomaticBackup = useSaveAutomaticBackup();

    const handleOpened = () => {
        onClose();
        onOpened();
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
