import { useState } from "react";
import { NO_VALUE } from "../Domain/formatting";
import { useLastBackupTime } from "../Hooks/queries";
import { useLocalizer } from "../Hooks/useLocalizer";
import BackupSheet from "./BackupSheet";
import ListRow from "./ListRow";

/** "Back up data", with the time of the last exported backup. */
const BackupRow = () => {
    const { t, formatDateTime } = useLocalizer();
    const { data: lastBackupAt, isSuccess } = useLastBackupTime();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const status = lastBackupAt
        ? t("backup.lastSaved", { time: formatDateTime({ at: lastBackupAt }) })
        : t("backup.neverSaved");
    return (
        <>
            <ListRow
                icon="content-save-outline"
                title={t("backup.title")}
                description={isSuccess ? status : NO_VALUE}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && <BackupSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

export default BackupRow;
