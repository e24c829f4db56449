import { useLocalizer } from "../Hooks/useLocalizer";
import Dialog from "./Dialog";

const DiscardDialog = ({ onDiscard, onClose }) => {
    const { t } = useLocalizer();
    return (
        <Dialog
            isDestructive
            title={t("common.discardTitle")}
            message={t("common.discardMessage")}
            confirmLabel={t("common.discard")}
            cancelLabel={t("common.keepEditing")}
            onConfirm={onDiscard}
            onClose={onClose}
        />
    );
};

export default DiscardDialog;
