import noop from "lodash/noop";
import { DomainError } from "../Domain/DomainError";
import { migrateDatabase } from "./migrations";

// Android reports every SQLite error with code 0, so only the message identifies the cause.
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|not a database/i;
const DISK_FULL_PATTERN = /disk is full/i;

const classifyError = error => {
    if (CORRUPTION_PATTERN.test(error.message)) {
        return new DomainError("DATABASE_CORRUPT", error.message);
    }
    if (DISK_FULL_PATTERN.test(error.message)) {
        return new DomainError("DISK_FULL", error.message);
    }
    return error;
};

/**
 * Resolves to whether ROLLBACK succeeded. It also fails when SQLite has already rolled back, and
 * that must not hide the original error.
 */
const rollBack = connection =>
    connection.executeSql("ROLLBACK", []).then(
        () => true,
        () => false,
    );

const createDatabase = (connection, onCorruption) => {
    let queueTail = Promise.resolve();
    let hasRollbackFailed = false;

    const executor = {
        readCache: new Map(),
        executeSql: async (sql, parameters = []) => {
            if (!sql.startsWith("SELECT")) {
                executor.readCache.clear();
            }
            try {
                return await connection.executeSql(sql, parameters);
            } catch (sqliteError) {
                const error = classifyError(sqliteError);
                if (error.code === "DATABASE_CORRUPT") {
                    onCorruption(error);
                }
                throw error;
            }
        },
    };

    const runExclusive = callback => {
        const result = queueTail.then(async () => {
            // A write inside a transaction that was left open would succeed and never be committed.
            if (hasRollbackFailed) {
                hasRollbackFailed = false;
                await rollBack(connection);
            }
            return callback(executor);
        });
        queueTail = result.then(noop, noop);
        return result;
    };

    const runTransaction = callback =>
        runExclusive(async transaction => {
            try {
                await transaction.executeSql("BEGIN");
                const result = await callback(transaction);
                await transaction.executeSql("COMMIT");
                return result;
            } catch (error) {
                hasRollbackFailed = !(await rollBack(connection));
                throw error;
            }
        });

    return {
        executeSql: (sql, parameters) => runExclusive(() => executor.executeSql(sql, parameters)),
        runExclusive,
        runTransaction,
        close: () => runExclusive(() => connection.close()),
    };
};

/**
 * Opens and migrates the database, and returns the app's storage interface. One queue serialises:
 *
 * - `executeSql(sql, parameters)`: one statement, resolving to its rows.
 * - `runExclusive(callback)`: several reads, and at most one write, with nothing between them.
 * - `runTransaction(callback)`: several writes, all or nothing.
 *
 * A callback receives an executor with its own `executeSql`. It must use that one: a call back
 * into the queue would deadlock. `onCorruption` is called when any statement reports corruption.
 * The executor's `readCache` is a Map that every statement other than a SELECT empties.
 */
export const openDatabase = async (sqlite, { onCorruption = noop } = {}) => {
    const connection = await sqlite.openConnection().catch(error => {
        throw classifyError(error);
    });
    const database = createDatabase(connection, onCorruption);
    try {
        // On Android the connection, and its open transaction, outlives a JavaScript reload.
        await rollBack(connection);
        await database.executeSql("PRAGMA foreign_keys = ON");
        await database.executeSql("PRAGMA synchronous = FULL");
        await migrateDatabase(database);
        return database;
    } catch (error) {
        await database.close().catch(noop);
        throw error;
    }
};
