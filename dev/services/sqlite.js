import { deleteFile, listFilePaths, moveFile } from "./opfs";

/** Returns a function that calls a method of `worker` and resolves to its result. */
const createWorkerClient = worker => {
    const pendingCalls = new Map();
    let nextCallId = 0;

    worker.addEventListener("message", ({ data: { callId, result, errorMessage } }) => {
        const { resolve, reject } = pendingCalls.get(callId);
        pendingCalls.delete(callId);
        if (errorMessage === undefined) {
            resolve(result);
        } else {
            reject(new Error(errorMessage));
        }
    });

    return (method, ...args) =>
        new Promise((resolve, reject) => {
            const callId = nextCallId++;
            pendingCalls.set(callId, { resolve, reject });
            worker.postMessage({ callId, method, args });
        });
};

const moveFiles = async (sourceDirectory, targetDirectory) => {
    for (const path of await listFilePaths(sourceDirectory)) {
        await moveFile(path, path.replace(sourceDirectory, targetDirectory));
    }
};

/** The SQLite service on sqlite-wasm, with its files in `directory`. */
export const createSqlite = directory => {
    // OPFS offers synchronous file access only to workers.
    const callWorker = createWorkerClient(
        new Worker(new URL("./sqliteWorker.js", import.meta.url), { type: "module" }),
    );

    return {
        openConnection: async () => {
            await callWorker("openConnection", directory);
            return {
                executeSql: (sql, parameters) => callWorker("executeSql", sql, parameters),
                close: () => callWorker("closeConnection"),
            };
        },
        renameDatabaseFiles: async () => {
            const targetDirectory = `${directory}-unreadable-${Date.now()}`;
            await moveFiles(directory, targetDirectory);
            return async () => {
                await Promise.all((await listFilePaths(directory)).map(deleteFile));
                await moveFiles(targetDirectory, directory);
            };
        },
    };
};
