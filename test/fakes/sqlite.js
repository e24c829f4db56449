import { existsSync, renameSync, rmSync } from "node:fs";
import Database from "better-sqlite3";

const FILE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

const openHandle = path => {
    const handle = new Database(path);
    // better-sqlite3 enables foreign keys by default; the phone's SQLite does not.
    handle.pragma("foreign_keys = OFF");
    return handle;
};

// The native addon creates rows and errors outside Jest's sandbox. They are copied into it, so
// that `instanceof Error` and `toStrictEqual` work.
const executeStatement = (handle, sql, parameters = []) => {
    try {
        const statement = handle.prepare(sql);
        if (statement.reader) {
            return Array.from(statement.all(parameters), row => ({ ...row }));
        }
        statement.run(parameters);
        return [];
    } catch (error) {
        throw new Error(error.message);
    }
};

const createMemorySqlite = () => {
    let handle = openHandle(":memory:");
    return {
        openConnection: async () => ({
            executeSql: async (sql, parameters) => executeStatement(handle, sql, parameters),
            // The handle stays open, since closing it would discard the data.
            close: async () => {},
        }),
        renameDatabaseFiles: async () => {
            const renamedHandle = handle;
            handle = openHandle(":memory:");
            return async () => {
                handle = renamedHandle;
            };
        },
    };
};

const moveFiles = (sourcePath, targetPath) =>
    FILE_SUFFIXES.filter(suffix => existsSync(sourcePath + suffix)).forEach(suffix =>
        renameSync(sourcePath + suffix, targetPath + suffix),
    );

const createFileSqlite = path => ({
    openConnection: async () => {
        const handle = openHandle(path);
        return {
            executeSql: async (sql, parameters) => executeStatement(handle, sql, parameters),
            close: async () => {
                handle.close();
            },
        };
    },
    renameDatabaseFiles: async () => {
        const targetPath = `${path}.unreadable-${Date.now()}`;
        moveFiles(path, targetPath);
        return async () => {
            FILE_SUFFIXES.forEach(suffix => rmSync(path + suffix, { force: true }));
            moveFiles(targetPath, path);
        };
    },
});

/** The SQLite service on better-sqlite3. Data survives `close` and the next `openConnection`. */
export const createFakeSqlite = ({ path = ":memory:" } = {}) =>
    path === ":memory:" ? createMemorySqlite() : createFileSqlite(path);
