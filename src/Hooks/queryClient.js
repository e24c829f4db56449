import { QueryClient } from "@tanstack/react-query";

/** The prefix of every query that a screen runs on stored records. */
export const RECORDS_KEY = ["records"];
export const SHARED_STATE_KEY = ["sharedState"];
export const COVERS_KEY = ["covers"];

// The default network mode would pause queries and mutations while the phone is offline.
const OFFLINE_OPTIONS = { networkMode: "always", retry: false };

export const createQueryClient = () =>
    new QueryClient({
        defaultOptions: {
            // Only this app writes the database, so a result is fresh until a write invalidates it.
            queries: { ...OFFLINE_OPTIONS, staleTime: Infinity, gcTime: Infinity },
            // A finished restore holds a whole backup in its variables.
            mutations: { ...OFFLINE_OPTIONS, gcTime: 500 },
        },
    });

/**
 * Refetches the visible screen's queries. Those of other screens are removed or reset, so that they
 * send no statement and never paint a figure from before the write. It never rejects.
 */
export const refreshRecords = queryClient => {
    queryClient.removeQueries({
        queryKey: RECORDS_KEY,
        predicate: query => query.getObserversCount() === 0,
    });
    queryClient.resetQueries({ queryKey: RECORDS_KEY, type: "inactive" });
    return queryClient.invalidateQueries({ queryKey: RECORDS_KEY, type: "active" });
};

export const refreshSharedState = queryClient =>
    queryClient.invalidateQueries({ queryKey: SHARED_STATE_KEY });
