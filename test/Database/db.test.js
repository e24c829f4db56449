import { openDatabase } from "../../src/Database/db";
import { createMonitoredSqlite } from "../helpers/monitoredSqlite";

let sqlite, database, onCorruption;

const insertValue = (executor, value) =>
    executor.executeSql("INSERT INTO samples VALUES (?)", [value]);

const listValues = async executor =>
    (await executor.executeSql("SELECT value FROM samples ORDER BY rowid")).map(row => row.value);

const yieldToEventLoop = () => new Promise(resolve => setImmediate(resolve));

const runFailingTransaction = () =>
    database.runTransaction(async transaction => {
        await insertValue(transaction, 1);
        throw new Error("callback failed");
    });

beforeEach(async () => {
    sqlite = createMonitoredSqlite();
    onCorruption = jest.fn();
    database = await openDatabase(sqlite, { onCorruption });
    await database.executeSql("CREATE TABLE samples (value INTEGER)");
});

describe("queue", () => {
    test("runs calls in order, with nothing inside a slow callback", async () => {
        const insertSlowly = (firstValue, secondValue) => async executor => {
            await insertValue(executor, firstValue);
            await yieldToEventLoop();
            await insertValue(executor, secondValue);
        };

        await Promise.all([
            database.runTransaction(insertSlowly(1, 2)),
            insertValue(database, 3),
            database.runExclusive(insertSlowly(4, 5)),
            insertValue(database, 6),
        ]);

        expect(await listValues(database)).toEqual([1, 2, 3, 4, 5, 6]);
    });

    test("never shows a read the rows of an uncommitted transaction", async () => {
        const [, readResult] = await Promise.allSettled([
            runFailingTransaction(),
            listValues(database),
        ]);

        expect(readResult.value).toEqual([]);
    });

    test("keeps a write that is queued behind a failing transaction", async () => {
        await Promise.allSettled([runFailingTransaction(), insertValue(database, 2)]);

        expect(await listValues(database)).toEqual([2]);
    });
});

describe("runTransaction", () => {
    test("resolves to the callback's result", async () => {
        expect(await database.runTransaction(async () => "result")).toBe("result");
    });

    test("rolls back when COMMIT fails", async () => {
        sqlite.failOnce(sql => sql === "COMMIT");

        await expect(
            database.runTransaction(transaction => insertValue(transaction, 1)),
        ).rejects.toThrow("disk I/O error");

        expect(await listValues(database)).toEqual([]);
    });
});

describe("a failed ROLLBACK", () => {
    beforeEach(() => sqlite.failOnce(sql => sql === "ROLLBACK"));

    test("does not hide the original error", async () => {
        await expect(runFailingTransaction()).rejects.toThrow("callback failed");
    });

    test("shows the next read no partial write", async () => {
        await Promise.allSettled([runFailingTransaction()]);

        expect(await listValues(database)).toEqual([]);
    });

    test("does not leave the next write uncommitted", async () => {
        await Promise.allSettled([runFailingTransaction()]);

        await insertValue(database, 2);

        expect(await listValues(await openDatabase(sqlite))).toEqual([2]);
    });
});

describe("error classification", () => {
    test.each([
        ["database disk image is malformed (code 11 SQLITE_CORRUPT)", "DATABASE_CORRUPT"],
        ["malformed database schema (sales)", "DATABASE_CORRUPT"],
        ["file is encrypted or is not a database", "DATABASE_CORRUPT"],
        ["database or disk is full (code 13 SQLITE_FULL)", "DISK_FULL"],
    ])("%j has code %s", async (message, code) => {
        sqlite.failOnce(() => true, message);

        await expect(listValues(database)).rejects.toMatchObject({ code });
    });

    test.each([
        ["database disk image is malformed", 1],
        ["database or disk is full", 0],
        ["CHECK constraint failed: sales", 0],
    ])("%j calls onCorruption %i times", async (message, expectedCallCount) => {
        sqlite.failOnce(() => true, message);

        await Promise.allSettled([listValues(database)]);

        expect(onCorruption).toHaveBeenCalledTimes(expectedCallCount);
    });

    test("covers a connection that fails to open", async () => {
        const openConnection = () => Promise.reject(new Error("file is not a database"));

        await expect(openDatabase({ openConnection })).rejects.toMatchObject({
            code: "DATABASE_CORRUPT",
        });
    });
});

describe("openDatabase", () => {
    test("enables foreign keys", async () => {
        expect(await database.executeSql("PRAGMA foreign_keys")).toEqual([{ foreign_keys: 1 }]);
    });

    test("sets synchronous to FULL", async () => {
        await database.executeSql("PRAGMA synchronous = OFF");

        const reopenedDatabase = await openDatabase(sqlite);

        expect(await reopenedDatabase.executeSql("PRAGMA synchronous")).toEqual([
            { synchronous: 2 },
        ]);
    });

    test("rolls back a transaction that outlived a JavaScript reload", async () => {
        await database.executeSql("BEGIN");
        await insertValue(database, 1);

        expect(await listValues(await openDatabase(sqlite))).toEqual([]);
    });
});
