import noop from "lodash/noop";
import { prepareLaunch } from "../Api/sharedState";
import { openDatabase } from "../Database/db";
import { deleteExportFiles } from "./exportFiles";

/** Resolves to `{ database, isCartDiscarded }`. On failure no connection stays open. */
export const launchApp = async (services, { onCorruption }) => {
    // The system may clear the cache itself, so a file that cannot be deleted is harmless.
    deleteExportFiles(services).catch(noop);

    const database = await openDatabase(services.sqlite, { onCorruption });
    try {
        const deviceLanguage = services.locale.getLanguage();
        return { database, ...(await prepareLaunch(database, { deviceLanguage })) };
    } catch (error) {
        await database.close().catch(noop);
        throw error;
    }
};
