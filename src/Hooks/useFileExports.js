import { showToast } from "../Stores/toastStore";
import { exportBackup } from "../Workflows/backup";
import { exportConsignorStatement, exportReport } from "../Workflows/exportReport";
import { useRefreshAfterWrite } from "./useRefreshAfterWrite";
import { useWorkflow } from "./useWorkflow";

const EXPORT_OPTIONS = {
    fallbackErrorCode: "EXPORT_FAILED",
    onSuccess: (outcome, { destination }) =>
        showToast({
            messageKey: `export.outcomes.${destination}.${outcome}`,
            tone: outcome === "completed" ? "success" : "tonal",
        }),
};

export const useExportReport = () => useWorkflow(exportReport, EXPORT_OPTIONS);

export const useExportConsignorStatement = () =>
    useWorkflow(exportConsignorStatement, EXPORT_OPTIONS);

export const useExportBackup = () =>
    useWorkflow(exportBackup, { ...EXPORT_OPTIONS, onSettled: useRefreshAfterWrite() });
