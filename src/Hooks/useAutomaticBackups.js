import { matchMutation, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { listAutomaticBackups, writeAndPruneAutomaticBackups } from "../Workflows/backup";
import { WRITE_KEY } from "./mutations";
import { useReportError } from "./useFeedback";
import { useServices } from "./useServices";

const AUTOMATIC_BACKUPS_KEY = ["automaticBackups"];

/**
 * Returns the options of a mutation that writes an automatic backup: such mutations run in turn.
 */
export const useBackupWriterOptions = () => {
    const queryClient = useQueryClient();
    return {
        scope: { id: "automaticBackups" },
        onSettled: () => queryClient.invalidateQueries({ queryKey: AUTOMATIC_BACKUPS_KEY }),
    };
};

export const useAutomaticBackups = () => {
    const services = useServices();
    return useQuery({
        queryKey: AUTOMATIC_BACKUPS_KEY,
        queryFn: () => listAutomaticBackups(services),
    });
};

/**
 * Returns a function of the trigger that saves a backup in the background and reports a failure.
 */
export const useSaveAutomaticBackup = () => {
    const services = useServices();
    const reportError = useReportError();
    return useMutation({
        ...useBackupWriterOptions(),
        mutationFn: trigger => writeAndPruneAutomaticBackups(services, { trigger }),
        // The message of the cause would say that nothing was saved, but the triggering write was.
        onError: () => reportError({ code: "AUTOMATIC_BACKUP_FAILED" }),
    }).mutate;
};

/**
 * Saves an automatic backup when the caller unmounts, if a write succeeded while it was mounted.
 */
export const useBackupOnUnmount = trigger => {
    const queryClient = useQueryClient();
    const saveBackup = useSaveAutomaticBackup();
    useEffect(() => {
        let hasWritten = false;
        const unsubscribe = queryClient.getMutationCache().subscribe(({ action, mutation }) => {
            hasWritten ||=
                action?.type === "success" && matchMutation({ mutationKey: WRITE_KEY }, mutation);
        });
        return () => {
            unsubscribe();
            if (hasWritten) {
                saveBackup(trigger);
            }
        };
    }, [queryClient, saveBackup, trigger]);
};
