import { getAppState } from "../../src/Api/appState";
import { restoreSnapshot } from "../../src/Api/backup";
import { openDatabase } from "../../src/Database/db";
import { renderCovers } from "./covers";
import { buildSampleSnapshot } from "./snapshot";

/** Fills a new database with the sample circle. A database is new until it has stored settings. */
export const seedSampleCircle = async ({ sqlite, locale }) => {
    const database = await openDatabase(sqlite);
    const { settings } = await getAppState(database);
    if (settings === null) {
        const snapshot = buildSampleSnapshot({
            language: locale.getLanguage(),
            now: Date.now(),
            covers: await renderCovers(),
        });
        await restoreSnapshot(database, { snapshot });
    }
    await database.close();
};
