import { NativeModules } from "react-native";
import { createSqlite } from "../../src/Services/sqlite";
import { createAndroidSqliteModule } from "./androidSqliteModule";

// The adapter imports the file library for recovery only, and its import needs native code.
jest.mock("@dr.pogodin/react-native-fs", () => ({}));

/**
 * Returns the app's own adapter, over the real JavaScript layer of react-native-sqlite-storage and
 * an empty fake native module. As on a phone there is one such module, so a call replaces the last.
 */
export const createAndroidSqlite = () => {
    NativeModules.SQLite = createAndroidSqliteModule();
    return createSqlite();
};
