import { useState } from "react";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useReadBackup } from "../../Hooks/useRestore";
import { showToast } from "../../Stores/toastStore";
import Dialog from "../Dialog";
import ListCard from "../ListCard";
import ListRow from "../ListRow";
import ProgressBar from "../ProgressBar";
import AutomaticBackupList from "./AutomaticBackupList";
import ConfirmRestoreDialog from "./ConfirmRestoreDialog";

const describeReadError = ({ code, details }, t) =>
    code === "DISK_FULL"
        ? { title: t("backup.noSpaceTitle"), message: t("backup.noSpaceMessage") }
        : {
              title: t("backup.notRecognised"),
              message: t(`backup.causes.${details?.cause ?? "unreadable"}`),
          };

/** Chooses a backup, validates it, asks, and then runs `restoreAction` with its snapshot. */
const RestorePanel = ({ restoreAction, currentCounts, confirmMessage, onRestored }) => {
    const { t } = useLocalizer();
    const readBackup = useReadBackup();
    const [backup, setBackup] = useState(null);

    const handleRestored = () => {
        setBackup(null);
        showToast({ messageKey: "backup.restored" });
        onRestored();
    };

    return (
        <>
            <ListCard>
                <ListRow
                    icon="file-upload-outline"
                    title={t("backup.chooseFile")}
                    description={t(
                        readBackup.isPending ? "backup.checking" : "backup.chooseFileDescription",
                    )}
                    details={
                        readBackup.isPending && (
                            <ProgressBar
                                label={t("backup.checking")}
                                ratio={readBackup.progress ?? 0}
                            />
                        )
                    }
                    onPress={() => readBackup.run({}, setBackup)}
                />
            </ListCard>
            <AutomaticBackupList
                onSelect={automaticBackup => readBackup.run({ automaticBackup }, setBackup)}
            />
            {readBackup.error && (
                <Dialog {...describeReadError(readBackup.error, t)} onClose={readBackup.reset} />
            )}
            {backup && (
                <ConfirmRestoreDialog
                    backup={backup}
                    currentCounts={currentCounts}
                    message={confirmMessage}
                    progress={restoreAction.isPending ? (restoreAction.progress ?? 0) : null}
                    onConfirm={() =>
                        restoreAction.run({ snapshot: backup.snapshot }, handleRestored)
                    }
                    onClose={() => setBackup(null)}
                />
            )}
        </>
    );
};

export default RestorePanel;
