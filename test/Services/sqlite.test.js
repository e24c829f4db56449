import { createNativeFileSystem } from "./support/nativeFileSystem";
import { installNativeModules } from "./support/nativeModules";

// The native methods take (options, onSuccess, onError) and call back asynchronously.
const succeedWith = result => (_options, onSuccess) => setImmediate(() => onSuccess(result));
const failWith = error => (_options, _onSuccess, onError) => setImmediate(() => onError(error));

// The library sends "SELECT 1" before each statement, so a batch has two results.
const SELECT_1_RESULT = { type: "success", result: { rows: [{ 1: 1 }] } };

const loadAdapter = ({ platform = "android", files, isDiskFull } = {}) => {
    const nativeModule = {
        open: jest.fn(succeedWith("Database opened")),
        close: jest.fn(succeedWith("DB closed")),
        backgroundExecuteSqlBatch: jest.fn(
            succeedWith([SELECT_1_RESULT, { type: "success", result: {} }]),
        ),
    };
    installNativeModules(platform, {
        SQLite: nativeModule,
        ReactNativeFs: createNativeFileSystem(platform, { files, isDiskFull }),
    });
    const { createSqlite } = require("../../src/Services/sqlite");
    return { sqlite: createSqlite(), nativeModule };
};

/** Opens a connection whose first native batch is handled by `executeBatch`. */
const openScriptedConnection = executeBatch => {
    const { sqlite, nativeModule } = loadAdapter();
    nativeModule.backgroundExecuteSqlBatch.mockImplementationOnce(executeBatch);
    return sqlite.openConnection();
};

describe("openConnection", () => {
    test("uses the location that iOS excludes from iCloud", async () => {
        const { sqlite, nativeModule } = loadAdapter({ platform: "ios" });

        await sqlite.openConnection();

        const [options] = nativeModule.open.mock.lastCall;
        expect(options).toMatchObject({ name: "hanpucho.db", dblocation: "nosync" });
    });

    test("rejects with SQLite's message", async () => {
        const { sqlite, nativeModule } = loadAdapter();
        nativeModule.open.mockImplementation(
            failWith("Can't open database: file is not a database"),
        );

        await expect(sqlite.openConnection()).rejects.toThrow("file is not a database");
    });

    test("works again after a failure", async () => {
        const { sqlite, nativeModule } = loadAdapter();
        nativeModule.open.mockImplementationOnce(failWith("file is not a database"));
        await Promise.allSettled([sqlite.openConnection()]);

        const connection = await sqlite.openConnection();

        expect(await connection.executeSql("BEGIN", [])).toEqual([]);
    });
});

describe("executeSql", () => {
    test("sends the statement with its parameters", async () => {
        const { sqlite, nativeModule } = loadAdapter();
        const connection = await sqlite.openConnection();

        await connection.executeSql("SELECT ?, ?, ?", ["新刊", 500, null]);

        const [{ executes }] = nativeModule.backgroundExecuteSqlBatch.mock.lastCall;
        expect(executes[1]).toMatchObject({ sql: "SELECT ?, ?, ?", params: ["新刊", 500, null] });
    });

    test("resolves to the rows", async () => {
        const connection = await openScriptedConnection(
            succeedWith([SELECT_1_RESULT, { type: "success", result: { rows: [{ price: 500 }] } }]),
        );

        const rows = await connection.executeSql("SELECT price FROM products", []);

        expect(rows).toEqual([{ price: 500 }]);
    });

    test.each([
        ["Android", { message: "database or disk is full (code 13 SQLITE_FULL)" }],
        ["iOS", { code: 4, message: "database or disk is full" }],
    ])("converts the error object of %s to an Error", async (_platform, nativeError) => {
        const connection = await openScriptedConnection(
            succeedWith([SELECT_1_RESULT, { type: "error", result: nativeError }]),
        );

        const result = connection.executeSql("COMMIT", []);

        await expect(result).rejects.toBeInstanceOf(Error);
        await expect(result).rejects.toThrow("database or disk is full");
    });

    test("rejects when the preceding SELECT 1 fails", async () => {
        const failure = { type: "error", result: { message: "database disk image is malformed" } };
        const connection = await openScriptedConnection(succeedWith([failure, failure]));

        await expect(connection.executeSql("BEGIN", [])).rejects.toThrow("malformed");
    });

    test("rejects when the whole batch fails", async () => {
        const connection = await openScriptedConnection(failWith("database not open"));

        await expect(connection.executeSql("BEGIN", [])).rejects.toThrow("database not open");
    });

    test("runs the next statement after a failed batch", async () => {
        const connection = await openScriptedConnection(failWith("couldn't add to queue"));
        await Promise.allSettled([connection.executeSql("BEGIN", [])]);

        expect(await connection.executeSql("ROLLBACK", [])).toEqual([]);
    });

    test("rejects on a closed connection", async () => {
        const connection = await loadAdapter().sqlite.openConnection();
        await connection.close();

        await expect(connection.executeSql("BEGIN", [])).rejects.toThrow("is closed");
    });
});

describe.each(["android", "ios"])("a file error on %s", platform => {
    test.each([
        "unable to open database file",
        "disk I/O error",
        "Can't open database.android.database.sqlite.SQLiteCantOpenDatabaseException: unknown error",
    ])("'%s' from openConnection is DISK_FULL on a full disk", async message => {
        const { sqlite, nativeModule } = loadAdapter({ platform, isDiskFull: true });
        nativeModule.open.mockImplementation(failWith(message));

        await expect(sqlite.openConnection()).rejects.toMatchObject({ code: "DISK_FULL" });
    });

    test("from a statement is DISK_FULL on a full disk", async () => {
        const { sqlite, nativeModule } = loadAdapter({ platform, isDiskFull: true });
        nativeModule.backgroundExecuteSqlBatch.mockImplementation(failWith("disk I/O error"));
        const connection = await sqlite.openConnection();

        const result = connection.executeSql("COMMIT", []);

        await expect(result).rejects.toMatchObject({ code: "DISK_FULL" });
    });

    test("has no code when there is free space", async () => {
        const { sqlite, nativeModule } = loadAdapter({ platform });
        nativeModule.open.mockImplementation(failWith("disk I/O error"));

        await expect(sqlite.openConnection()).rejects.not.toHaveProperty("code");
    });

    test("leaves no probe file", async () => {
        const files = {};
        const { sqlite, nativeModule } = loadAdapter({ platform, files });
        nativeModule.open.mockImplementation(failWith("disk I/O error"));

        await Promise.allSettled([sqlite.openConnection()]);

        expect(files).toEqual({});
    });
});

describe("close", () => {
    test("rejects with the native message", async () => {
        const { sqlite, nativeModule } = loadAdapter();
        nativeModule.close.mockImplementation(failWith("couldn't close database"));
        const connection = await sqlite.openConnection();

        await expect(connection.close()).rejects.toThrow("couldn't close database");
    });

    test("called again does not close a newer connection", async () => {
        const { sqlite, nativeModule } = loadAdapter();
        const oldConnection = await sqlite.openConnection();
        await oldConnection.close();
        await sqlite.openConnection();

        await oldConnection.close();

        expect(nativeModule.close).toHaveBeenCalledTimes(1);
    });
});

describe.each([
    ["android", "/data/user/0/app.hanpucho/databases"],
    ["ios", "/container/Library/LocalDatabase"],
])("renameDatabaseFiles on %s", (platform, directory) => {
    const databasePath = `${directory}/hanpucho.db`;

    test("moves the database and its journals to one new name", async () => {
        const files = {
            [databasePath]: "database",
            [`${databasePath}-wal`]: "wal",
            [`${databasePath}-shm`]: "shm",
            [`${databasePath}-journal`]: "journal",
        };
        const { sqlite } = loadAdapter({ platform, files });

        await sqlite.renameDatabaseFiles();

        const renamedPath = Object.keys(files).find(path => /unreadable-.+\.db$/.test(path));
        expect(files).toEqual({
            [renamedPath]: "database",
            [`${renamedPath}-wal`]: "wal",
            [`${renamedPath}-shm`]: "shm",
            [`${renamedPath}-journal`]: "journal",
        });
    });

    test("its result replaces a newer database with the renamed one", async () => {
        const files = { [databasePath]: "original" };
        const { sqlite } = loadAdapter({ platform, files });
        const undoRename = await sqlite.renameDatabaseFiles();
        Object.assign(files, { [databasePath]: "new", [`${databasePath}-journal`]: "new journal" });

        await undoRename();

        expect(files).toEqual({ [databasePath]: "original" });
    });

    test("keeps the file of an earlier rename", async () => {
        const files = { [databasePath]: "first" };
        const { sqlite } = loadAdapter({ platform, files });
        await sqlite.renameDatabaseFiles();
        files[databasePath] = "second";

        await sqlite.renameDatabaseFiles();

        expect(Object.values(files)).toEqual(["first", "second"]);
    });
});
