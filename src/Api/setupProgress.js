import { hasRecords } from "./records";
import { RECORD_TYPES } from "./recordTypes";

/** Returns which preparations for selling are done. `eventId` is null when no event exists. */
export const getSetupProgress = (database, eventId) =>
    database.runExclusive(async executor => ({
        hasProducts: await hasRecords(executor, RECORD_TYPES.products),
        hasStock:
            eventId !== null &&
            (await hasRecords(executor, RECORD_TYPES.stockMovements, { eventId })),
    }));
