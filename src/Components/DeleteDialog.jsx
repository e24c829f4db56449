import { useLocalizer } from "../Hooks/useLocalizer";
import Dialog from "./Dialog";

/** Asks before running the delete `action` on `recordId`, the record called `name`. */
const DeleteDialog = ({
    name,
    message,
    action,
    recordId,
    onClose,
    onDeleted = onClose,
    children,
}) => {
    const { t } = useLocalizer();
    return (
        <Dialog
            isDestructive
            title={t("common.deleteTitle", { name })}
            message={message ?? t("common.cannotUndo")}
            confirmLabel={t("common.delete")}
            isBusy={action.isPending}
            onConfirm={() => action.run(recordId, onDeleted)}
            onClose={onClose}
        >
            {children}
        </Dialog>
    );
};

export default DeleteDialog;
