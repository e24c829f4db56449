import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import BackupSheet from "../../Components/BackupSheet";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import { useLocalizer } from "../../Hooks/useLocalizer";
import FailurePage from "./FailurePage";

/** Shown after a render error. The data is intact, so it can still be backed up from here. */
const CrashScreen = ({ onRetry }) => {
    const { t } = useLocalizer();
    const [isBackingUp, setIsBackingUp] = useState(false);
    const queryClient = useQueryClient();

    // A cached error or result may be what failed to render, and would fail again.
    const handleRetry = () => {
        queryClient.removeQueries();
        onRetry();
    };

    return (
        <FailurePage failureName="crash" icon="alert-circle-outline" onRetry={handleRetry}>
            <ListCard>
                <ListRow
                    icon="content-save-outline"
                    title={t("backup.title")}
                    onPress={() => setIsBackingUp(true)}
                />
            </ListCard>
            {isBackingUp && <BackupSheet onClose={() => setIsBackingUp(false)} />}
        </FailurePage>
    );
};

export default CrashScreen;
