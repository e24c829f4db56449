import noop from "lodash/noop";
import { prepareLaunch } from "../Api/sharedState";
import { openDatabase } from "../Database/db";
import { DomainError } from "../Domain/DomainError";
import { runWithExclusiveConnection } from "./connectionQueue";
import { deleteExportFiles } from "./exportFiles";
import { hasRebuildMarker } from "./rebuildMarker";

const assertNoInterruptedRebuild = async services => {
    // A backup directory that cannot be listed must not prevent selling.
    if (await hasRebuildMarker(services).catch(() => false)) {
        throw new DomainError("DATABASE_CORRUPT", "launchApp: rebuildDatabase was interrupted");
    }
};

const openPreparedDatabase = async (services, { onCorruption }) => {
    const database = await openDatabase(services.sqlite, { onCorruption });
    try {
        const deviceLanguage = services.locale.getLanguage();
        return { database, ...(await prepareLaunch(database, { deviceLanguage })) };
    } catch (error) {
        await database.close().catch(noop);
        throw error;
    }
};

/**
 * Closes the database of any earlier launch, and resolves to `{ database, isCartDiscarded }`. On
 * failure no connection stays open.
 */
export const launchApp = (services, { onCorruption }) => {
    // The system may clear the cache itself, so a file that cannot be deleted is harmless.
    deleteExportFiles(services).catch(noop);

    return runWithExclusiveConnection(services.sqlite, async () => {
        await assertNoInterruptedRebuild(services);
        return openPreparedDatabase(services, { onCorruption });
    });
};
