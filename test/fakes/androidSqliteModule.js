import Database from "better-sqlite3";
import { assertLegacySyntax } from "./androidSqliteSyntax";

// Dispatch, binding and results follow SQLitePlugin.java in react-native-sqlite-storage.

/** bindArgsToStatement binds a whole number with bindLong; better-sqlite3 needs a BigInt for that. */
const convertWriteParameter = value => (Number.isInteger(value) ? BigInt(value) : (value ?? null));

/** executeSqlStatementQuery passes rawQuery an array of strings. */
const convertQueryParameter = value => String(value ?? "");

/** The transaction methods of SQLiteDatabase, which nest: only the outermost pair reaches SQLite. */
const createTransactionStack = handle => {
    let depth = 0;
    let hasFailed = false;
    return {
        beginTransaction: () => {
            if (depth === 0) {
                handle.exec("BEGIN EXCLUSIVE");
                hasFailed = false;
            }
            depth += 1;
        },
        endTransaction: ({ isSuccessful }) => {
            if (depth === 0) {
                throw new Error(
                    "Cannot perform this operation because there is no current transaction.",
                );
            }
            depth -= 1;
            hasFailed ||= !isSuccessful;
            if (depth === 0) {
                handle.exec(hasFailed ? "ROLLBACK" : "COMMIT");
            }
        },
    };
};

const executeWrite = (handle, { sql, params }) =>
    handle.prepare(sql).run(params.map(convertWriteParameter));

/** Integers come back as doubles, and a result without rows has no `rows` key. */
const executeRawQuery = (handle, { sql, params }) => {
    const statement = handle.prepare(sql).bind(params.map(convertQueryParameter));
    if (!statement.reader) {
        statement.run();
        return {};
    }
    const rows = Array.from(statement.all(), row => ({ ...row }));
    return rows.length === 0 ? {} : { rows };
};

const executeQuery = ({ handle, transactionStack }, query) => {
    const [firstWord] = query.sql.trim().toLowerCase().split(/\s/, 1);
    switch (firstWord) {
        case "update":
        case "delete":
            return { rowsAffected: executeWrite(handle, query).changes };
        case "insert": {
            const { changes, lastInsertRowid } = executeWrite(handle, query);
            return changes === 0
                ? { rowsAffected: 0 }
                : { insertId: lastInsertRowid, rowsAffected: 1 };
        }
        case "begin":
            transactionStack.beginTransaction();
            return { rowsAffected: 0 };
        case "commit":
        case "rollback":
            transactionStack.endTransaction({ isSuccessful: firstWord === "commit" });
            return { rowsAffected: 0 };
        default:
            return executeRawQuery(handle, query);
    }
};

/** A failed query gives a result with a message and no code, and the batch continues. */
const executeBatchEntry = (connection, query) => {
    const qid = String(query.qid);
    try {
        assertLegacySyntax(query.sql);
        return { qid, type: "success", result: executeQuery(connection, query) };
    } catch (error) {
        return { qid, type: "error", result: { message: error.message } };
    }
};

/** `NativeModules.SQLite` over one in-memory database, whose data survives `close`. */
export const createAndroidSqliteModule = () => {
    const handle = new Database(":memory:");
    // better-sqlite3 enables foreign keys by default; Android does not.
    handle.pragma("foreign_keys = OFF");
    const connection = { handle, transactionStack: createTransactionStack(handle) };
    return {
        open: (_options, onSuccess) => setImmediate(onSuccess, "Database opened"),
        close: (_options, onSuccess) => setImmediate(onSuccess, "database removed"),
        backgroundExecuteSqlBatch: ({ executes }, onSuccess) => {
            const results = executes.map(query => executeBatchEntry(connection, query));
            setImmediate(onSuccess, results);
        },
    };
};
