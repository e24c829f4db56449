import { openDatabase } from "../../src/Database/db";
import { createFakeSqlite } from "../fakes/sqlite";

/**
 * Returns an empty SQLite service on the driver of the current Jest project. The Android driver
 * loads React Native, so it is required only where it is used.
 */
export const createTestSqlite = () =>
    global.SQLITE_DRIVER === "android"
        ? require("../fakes/androidSqlite").createAndroidSqlite()
        : createFakeSqlite();

/** Opens an empty, migrated database. On the Android driver it replaces the previous one. */
export const createTestDatabase = () => openDatabase(createTestSqlite());
