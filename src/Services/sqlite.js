import {
    DocumentDirectoryPath,
    exists,
    LibraryDirectoryPath,
    moveFile,
    unlink,
} from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import SQLite from "react-native-sqlite-storage";
import { v4 as createUuid } from "uuid";
import { DomainError } from "../Domain/DomainError";
import { probeDiskFull } from "./diskSpace";

const DATABASE_NAME = "hanpucho.db";

// The main file is moved last, so that an interrupted rename never leaves an old journal beside
// a new database.
const DATABASE_FILE_SUFFIXES = ["-wal", "-shm", "-journal", ""];

// A full disk is one cause of these errors, whose messages do not include the errno.
const FILE_ERROR_PATTERN = /unable to open database file|SQLiteCantOpenDatabase|disk I\/O error/;

/** Returns the directory that react-native-sqlite-storage uses for `location: "default"`. */
const getDatabaseDirectory = () =>
    Platform.OS === "ios"
        ? `${LibraryDirectoryPath}/LocalDatabase`
        : DocumentDirectoryPath.replace(/files$/, "databases");

const convertError = async libraryError => {
    const message = libraryError.message ?? libraryError;
    return FILE_ERROR_PATTERN.test(message) && (await probeDiskFull())
        ? new DomainError("DISK_FULL", message)
        : new Error(message);
};

/**
 * Promisifies a callback-mode call. The library's own promise mode resolves after a failed open.
 * Its errors are strings or plain objects with a `message`.
 */
const callLibrary = async startCall => {
    try {
        return await new Promise(startCall);
    } catch (libraryError) {
        throw await convertError(libraryError);
    }
};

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

/** Calls `callback(path, suffix)` for each existing file of the database called `name`. */
const forEachDatabaseFile = async (name, callback) => {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
        const path = `${getDatabaseDirectory()}/${name}${suffix}`;
        if (await exists(path)) {
            await callback(path, suffix);
        }
    }
};

const moveDatabaseFiles = (sourceName, targetName) =>
    forEachDatabaseFile(sourceName, (path, suffix) =>
        moveFile(path, `${getDatabaseDirectory()}/${targetName}${suffix}`),
    );

/**
 * Moves the database files to a unique name. Resolves to a function that deletes any database
 * created since and moves them back. The caller closes any open connection before each step.
 */
const renameDatabaseFiles = async () => {
    const uniqueName = `hanpucho-unreadable-${createUuid()}.db`;
    await moveDatabaseFiles(DATABASE_NAME, uniqueName);
    return async () => {
        await forEachDatabaseFile(DATABASE_NAME, path => unlink(path));
        await moveDatabaseFiles(uniqueName, DATABASE_NAME);
    };
};

export const createSqlite = () => ({ openConnection, renameDatabaseFiles });
