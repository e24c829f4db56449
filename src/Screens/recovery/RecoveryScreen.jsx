import RestorePanel from "../../Components/restore/RestorePanel";
import SectionTitle from "../../Components/SectionTitle";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useRebuildDatabase } from "../../Hooks/useRestore";
import FailurePage from "./FailurePage";

/** Shown when the database cannot be used. Restore is offered only when the data is unreadable. */
const RecoveryScreen = ({ error, onRetry }) => {
    const { t } = useLocalizer();
    const rebuildDatabase = useRebuildDatabase();

    if (error.code === "DISK_FULL") {
        return <FailurePage failureName="diskFull" icon="harddisk" onRetry={onRetry} />;
    }
    if (error.code === "DATABASE_TOO_NEW") {
        return <FailurePage failureName="newerVersion" icon="update" onRetry={onRetry} />;
    }
    return (
        <FailurePage failureName="unreadable" icon="database-alert-outline" onRetry={onRetry}>
            <SectionTitle>{t("backup.restore")}</SectionTitle>
            <RestorePanel
                restoreAction={rebuildDatabase}
                confirmMessage={t("recovery.confirmMessage")}
                onRestored={onRetry}
            />
        </FailurePage>
    );
};

export default RecoveryScreen;
