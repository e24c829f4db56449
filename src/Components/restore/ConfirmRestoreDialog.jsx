import { formatCount, NO_VALUE } from "../../Domain/formatting";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createRow } from "../../Reports/sections";
import Dialog from "../Dialog";
import Notice from "../Notice";
import ProgressBar from "../ProgressBar";
import Table from "../Table";

const COUNTED_TYPE_NAMES = ["events", "products", "sales"];
/** The inner width of a dialog on the narrowest screen. */
const TABLE_WIDTH = 246;

/** `progress` is null until the restore runs. `currentCounts` is undefined when it is unknown. */
const ConfirmRestoreDialog = ({
    backup: { exportedAt, snapshot },
    currentCounts,
    message,
    progress,
    onConfirm,
    onClose,
}) => {
    const { t, formatDateTime } = useLocalizer();
    const section = {
        columns: ["", t("backup.inBackup"), t("backup.current")],
        rows: COUNTED_TYPE_NAMES.map(name =>
            createRow(
                t(`backup.records.${name}`),
                formatCount(snapshot[name].length),
                currentCounts ? formatCount(currentCounts[name]) : NO_VALUE,
            ),
        ),
    };
    return (
        <Dialog
            isDestructive
            title={t("backup.confirmTitle")}
            message={message}
            confirmLabel={t("backup.confirm")}
            isBusy={progress !== null}
            onConfirm={onConfirm}
            onClose={onClose}
        >
            {progress !== null && <ProgressBar label={t("backup.restoring")} ratio={progress} />}
            <Notice
                tone="tonal"
                icon="calendar-clock"
                message={t("backup.savedAt", { time: formatDateTime({ at: exportedAt }) })}
            />
            <Table section={section} width={TABLE_WIDTH} />
        </Dialog>
    );
};

export default ConfirmRestoreDialog;
