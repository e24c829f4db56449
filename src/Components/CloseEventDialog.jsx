import { useCloseEvent } from "../Hooks/mutations";
import { useLocalizer } from "../Hooks/useLocalizer";
import { useStartReconciliation } from "../Hooks/useStartReconciliation";
import CartDiscardNotice from "./CartDiscardNotice";
import Dialog from "./Dialog";

const CloseEventDialog = ({ event, onClose }) => {
    const { t } = useLocalizer();
    const closeEvent = useCloseEvent();
    const startReconciliation = useStartReconciliation();

    const handleClosed = () => {
        onClose();
        startReconciliation(event.id);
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
