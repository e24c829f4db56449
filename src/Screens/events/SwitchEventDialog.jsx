import CartDiscardNotice from "../../Components/CartDiscardNotice";
import Dialog from "../../Components/Dialog";
import { useOpenEvent } from "../../Hooks/mutations";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useStartReconciliation } from "../../Hooks/useStartReconciliation";

/** Asks to close `closingEvent` in order to open `event`. */
const SwitchEventDialog = ({ event, closingEvent, onOpened, onClose }) => {
    const { t } = useLocalizer();
    const openEventAction = useOpenEvent();
    const startReconciliation = useStartReconciliation();

    const handleOpened = () => {
        onClose();
        onOpened();
        startReconciliation(closingEvent.id);
    };

    return (
        <Dialog
            title={t("events.closeTitle", { name: closingEvent.name })}
            message={t("events.switchMessage", { name: event.name })}
            confirmLabel={t("events.switchConfirm")}
            isBusy={openEventAction.isPending}
            onConfirm={() =>
                openEventAction.run(
                    { eventId: event.id, closingEventId: closingEvent.id },
                    handleOpened,
                )
            }
            onClose={onClose}
        >
            <CartDiscardNotice />
        </Dialog>
    );
};

export default SwitchEventDialog;
