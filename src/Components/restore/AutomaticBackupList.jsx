import { MAX_AUTOMATIC_BACKUP_COUNT } from "../../Config/limits";
import { useAutomaticBackups } from "../../Hooks/useAutomaticBackups";
import { useLocalizer } from "../../Hooks/useLocalizer";
import ListCard from "../ListCard";
import ListRow from "../ListRow";
import PageNote from "../PageNote";
import QueryView from "../QueryView";
import SectionTitle from "../SectionTitle";

const AutomaticBackupList = ({ onSelect }) => {
    const { t, formatDateTime } = useLocalizer();
    const backupsQuery = useAutomaticBackups();
    return (
        <>
            <SectionTitle>{t("backup.automatic")}</SectionTitle>
            <QueryView isInline query={backupsQuery}>
                {backups => (
                    <>
                        <ListCard>
                            {backups.map(backup => (
                                <ListRow
                                    key={backup.path}
                                    icon="history"
                                    title={formatDateTime({ at: backup.createdAt })}
                                    description={t(`backup.triggers.${backup.trigger}`)}
                                    onPress={() => onSelect(backup)}
                                />
                            ))}
                            {backups.length === 0 && (
                                <ListRow
                                    icon="history"
                                    iconTone="neutral"
                                    title={t("backup.noAutomatic")}
                                />
                            )}
                        </ListCard>
                        <PageNote>
                            {t("backup.automaticHint", { max: MAX_AUTOMATIC_BACKUP_COUNT })}
                        </PageNote>
                    </>
                )}
            </QueryView>
        </>
    );
};

export default AutomaticBackupList;
