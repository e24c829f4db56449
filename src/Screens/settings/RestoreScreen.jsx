import RestorePanel from "../../Components/restore/RestorePanel";
import Screen from "../../Components/Screen";
import ScrollPage from "../../Components/ScrollPage";
import TitleHeader from "../../Components/TitleHeader";
import { useRecordCounts } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useRestoreBackup } from "../../Hooks/useRestore";

const RestoreScreen = ({ navigation }) => {
    const { t } = useLocalizer();
    const { data: currentCounts } = useRecordCounts();
    const restoreBackup = useRestoreBackup();
    return (
        <Screen header={<TitleHeader title={t("backup.restore")} />}>
            <ScrollPage>
                <RestorePanel
                    restoreAction={restoreBackup}
                    currentCounts={currentCounts}
                    confirmMessage={t("backup.confirmMessage")}
                    onRestored={navigation.goBack}
                />
            </ScrollPage>
        </Screen>
    );
};

export default RestoreScreen;
