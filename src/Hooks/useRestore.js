import { useQueryClient } from "@tanstack/react-query";
import { clearLastSale } from "../Stores/cartStore";
import { readBackup, rebuildDatabase, restoreBackup } from "../Workflows/restore";
import { COVERS_KEY } from "./queryClient";
import { useBackupWriterOptions } from "./useAutomaticBackups";
import { usePlayFeedback } from "./useFeedback";
import { useRefreshAfterWrite } from "./useRefreshAfterWrite";
import { useWorkflow } from "./useWorkflow";

/** Its `error` is shown by the caller, in a dialog that names the cause. */
export const useReadBackup = () => {
    const playFeedback = usePlayFeedback();
    return useWorkflow(readBackup, { onError: () => playFeedback("error") });
};

export const useRestoreBackup = () => {
    const queryClient = useQueryClient();
    const refreshAfterWrite = useRefreshAfterWrite();
    return useWorkflow(restoreBackup, {
        ...useBackupWriterOptions(),
        fallbackErrorCode: "RESTORE_FAILED",
        onSuccess: () => {
            clearLastSale();
            queryClient.resetQueries({ queryKey: COVERS_KEY });
            return refreshAfterWrite();
        },
    });
};

export const useRebuildDatabase = () =>
    useWorkflow(rebuildDatabase, { fallbackErrorCode: "RESTORE_FAILED" });
