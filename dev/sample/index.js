import identity from "lodash/identity";
import { getAppState } from "../../src/Api/appState";
import { restoreSnapshot } from "../../src/Api/backup";
import { openDatabase } from "../../src/Database/db";
import { renderCovers } from "./covers";
import { applyExtremeValues } from "./extremeValues";
import { buildSampleSnapshot } from "./snapshot";
import { keepTwoProducts } from "./twoProducts";

const VARIANTS = { extreme: applyExtremeValues, twoProducts: keepTwoProducts };

/**
 * Fills a new database with the sample circle, or with its variant when `variantName` is a key of
 * VARIANTS. A database is new until it has stored settings.
 */
export const seedSampleCircle = async ({ sqlite, locale }, variantName) => {
    const database = await openDatabase(sqlite);
    const { settings } = await getAppState(database);
    if (settings === null) {
        const snapshot = buildSampleSnapshot({
            language: locale.getLanguage(),
            now: Date.now(),
            covers: await renderCovers(),
        });
        const applyVariant = VARIANTS[variantName] ?? identity;
        await restoreSnapshot(database, { snapshot: applyVariant(snapshot) });
    }
    await database.close();
};
