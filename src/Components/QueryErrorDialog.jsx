import { useLocalizer } from "../Hooks/useLocalizer";
import Dialog from "./Dialog";

/**
 * Stands in for a dialog whose `query` has no result: nothing while it loads, Retry if it failed.
 */
const QueryErrorDialog = ({ query, onClose }) => {
    const { t } = useLocalizer();
    return (
        query.isError && (
            <Dialog
                title={t("common.loadFailed")}
                message={t("common.loadFailedMessage")}
                confirmLabel={t("common.retry")}
                onConfirm={query.refetch}
                onClose={onClose}
            />
        )
    );
};

export default QueryErrorDialog;
