import {
    DocumentDirectoryPath,
    exists,
    LibraryDirectoryPath,
    moveFile,
} from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import SQLite from "react-native-sqlite-storage";
import { v4 as createUuid } from "uuid";

const DATABASE_NAME = "hanpucho.db";

// The main file is moved last, so that an interrupted rename never leaves an old journal beside
// a new database.
const DATABASE_FILE_SUFFIXES = ["-wal", "-shm", "-journal", ""];

/** Returns the directory that react-native-sqlite-storage uses for `location: "default"`. */
const getDatabaseDirectory = () =>
    Platform.OS === "ios"
        ? `${LibraryDirectoryPath}/LocalDatabase`
        : DocumentDirectoryPath.replace(/files$/, "databases");

/**
 * Promisifies a callback-mode call. The library's own promise mode resolves after a failed open.
 * Its errors are strings or plain objects with a `message`.
 */
const callLibrary = startCall =>
    new Promise((resolve, reject) => {
        startCall(resolve, error => reject(new Error(error.message ?? error)));
    });

const openConnection = async () => {
    const database = await callLibrary((onSuccess, onError) =>
        SQLite.openDatabase({ name: DATABASE_NAME, location: "default" }, onSuccess, onError),
    );
    let isClosed = false;

    return {
        executeSql: async (sql, parameters) => {
            // The library would hold the statement and run it on the next database of this name.
            if (isClosed) {
                throw new Error(`executeSql: the connection to ${DATABASE_NAME} is closed`);
            }
            const resultSet = await callLibrary((onSuccess, onError) =>
                database.executeSql(sql, parameters, onSuccess, onError),
            );
            return resultSet.rows.raw();
        },
        close: async () => {
            // A second native close would close the next connection, which has the same name.
            if (isClosed) {
                return;
            }
            isClosed = true;
            await callLibrary((onSuccess, onError) => database.close(onSuccess, onError));
        },
    };
};

/** Moves the database files to a unique name. The caller closes any open connection first. */
const renameDatabaseFiles = async () => {
    const directory = getDatabaseDirectory();
    const targetName = `hanpucho-unreadable-${createUuid()}.db`;
    for (const suffix of DATABASE_FILE_SUFFIXES) {
        const sourcePath = `${directory}/${DATABASE_NAME}${suffix}`;
        if (await exists(sourcePath)) {
            await moveFile(sourcePath, `${directory}/${targetName}${suffix}`);
        }
    }
};

export const createSqlite = () => ({ openConnection, renameDatabaseFiles });
