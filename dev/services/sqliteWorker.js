import initializeSqlite from "@sqlite.org/sqlite-wasm";
import { getFileHandle, listFilePaths } from "./opfs";

const UNLOCK_TIMEOUT_MILLISECONDS = 10_000;
const POLL_INTERVAL_MILLISECONDS = 25;
const POOL_FILE_COUNT = 6;

// By default the library logs each failed statement, including those whose error the app handles.
self.sqlite3ApiConfig = { warn: console.debug };

const sqliteModule = initializeSqlite();
const statementCache = new Map();
let pool;
let database;

const waitUntilUnlocked = async path => {
    const deadline = performance.now() + UNLOCK_TIMEOUT_MILLISECONDS;
    const fileHandle = await getFileHandle(path);
    while (performance.now() < deadline) {
        try {
            const accessHandle = await fileHandle.createSyncAccessHandle();
            accessHandle.close();
            return;
        } catch {
            await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MILLISECONDS));
        }
    }
    throw new Error(`waitUntilUnlocked: path "${path}" is open in another tab`);
};

const closeConnection = () => {
    statementCache.forEach(statement => statement.finalize());
    statementCache.clear();
    database?.close();
    pool?.pauseVfs();
};

const openConnection = async directory => {
    closeConnection();
    // After a reload the previous worker briefly keeps its handles. installOpfsSAHPoolVfs cannot be
    // retried instead: when it fails, it tries to delete `directory`.
    await Promise.all((await listFilePaths(directory)).map(waitUntilUnlocked));
    pool = await (await sqliteModule).installOpfsSAHPoolVfs({ directory });
    await pool.unpauseVfs();
    await pool.reserveMinimumCapacity(POOL_FILE_COUNT);
    try {
        database = new pool.OpfsSAHPoolDb("/hanpucho.db");
        // WAL flushes once per commit. This VFS has no shared memory, so it needs an exclusive lock.
        database.exec("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL");
    } catch (error) {
        closeConnection();
        throw error;
    }
};

const getStatement = sql => {
    if (!statementCache.has(sql)) {
        statementCache.set(sql, database.prepare(sql));
    }
    return statementCache.get(sql);
};

const executeSql = (sql, parameters = []) => {
    const statement = getStatement(sql);
    try {
        parameters.forEach((value, index) => statement.bind(index + 1, value));
        const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
        const rows = [];
        while (statement.step()) {
            rows.push(
                Object.fromEntries(columnNames.map((name, index) => [name, statement.get(index)])),
            );
        }
        return rows;
    } finally {
        statement.reset();
    }
};

const METHODS = { openConnection, executeSql, closeConnection };

self.addEventListener("message", async ({ data: { callId, method, args } }) => {
    try {
        self.postMessage({ callId, result: await METHODS[method](...args) });
    } catch (error) {
        self.postMessage({ callId, errorMessage: error.message });
    }
});
