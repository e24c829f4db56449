import CartDiscardNotice from "../../Components/CartDiscardNotice";
import DeleteDialog from "../../Components/DeleteDialog";
import Dialog from "../../Components/Dialog";
import QueryErrorDialog from "../../Components/QueryErrorDialog";
import Typography from "../../Components/Typography";
import { useDeleteEvent } from "../../Hooks/mutations";
import { useEventUsage } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";

const DeleteEventDialog = ({ event, onClose }) => {
    const { t } = useLocalizer();
    const usageQuery = useEventUsage(event.id);
    const deleteEvent = useDeleteEvent();

    if (!usageQuery.isSuccess) {
        return <QueryErrorDialog query={usageQuery} onClose={onClose} />;
    }
    const { hasSales, recordCounts } = usageQuery.data;
    if (hasSales) {
        return (
            <Dialog
                title={t("events.undeletableTitle")}
                message={t("errors.EVENT_HAS_SALES")}
                onClose={onClose}
            />
        );
    }
    const deletedRecords = Object.entries(recordCounts)
        .filter(([, count]) => count > 0)
        .map(([typeName, count]) => `• ${t(`events.records.${typeName}`, { count })}`);
    return (
        <DeleteDialog
            name={event.name}
            message={deletedRecords.length > 0 ? t("events.deleteWithRecords") : undefined}
            action={deleteEvent}
            recordId={event.id}
            onClose={onClose}
        >
            {deletedRecords.length > 0 && (
                <Typography variant="label">{deletedRecords.join("\n")}</Typography>
            )}
            {event.status === "open" && <CartDiscardNotice />}
        </DeleteDialog>
    );
};

export default DeleteEventDialog;
