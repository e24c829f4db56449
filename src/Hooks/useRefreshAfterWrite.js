import { useQueryClient } from "@tanstack/react-query";
import { refreshRecords, refreshSharedState } from "./queryClient";

/** Returns a function that brings the stores and the visible screen up to date after a write. */
export const useRefreshAfterWrite = () => {
    const queryClient = useQueryClient();
    return () => Promise.all([refreshSharedState(queryClient), refreshRecords(queryClient)]);
};
