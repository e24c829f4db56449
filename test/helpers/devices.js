import { updateSettings } from "../../src/Api/settings";
import { openDatabase } from "../../src/Database/db";
import { createFakeServices } from "../fakes/services";
import { createOpenEvent, createStockedProduct } from "./factories";
import { createMonitoredSqlite } from "./monitoredSqlite";

/** Returns fake services and a connection to their database, for arranging and checking data. */
export const createTestDevice = async overrides => {
    const services = createFakeServices(overrides);
    return { services, database: await openDatabase(services.sqlite) };
};

/** Returns a test device whose SQLite service can be made to fail. */
export const createMonitoredDevice = () => createTestDevice({ sqlite: createMonitoredSqlite() });

/**
 * Returns a device whose open event "Summer Fair" has 10 copies each of `book` ("Vol.3", ¥500) and
 * `postcard` ("Postcard", ¥300).
 */
export const createSellingDevice = async ({ settings, sqlite = createMonitoredSqlite() } = {}) => {
    const { services, database } = await createTestDevice({ sqlite });
    await updateSettings(database, settings);
    const event = await createOpenEvent(database);
    const book = await createStockedProduct(database, { event, category: "Books" });
    const postcard = await createStockedProduct(database, {
        event,
        name: "Postcard",
        price: 300,
        category: "Goods",
    });
    return { services, database, event, book, postcard };
};
