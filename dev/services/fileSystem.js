import { DomainError } from "../../src/Domain/DomainError";
import { deleteFile, listFilePaths, moveFile, readFile, writeFile } from "./opfs";

/** Decodes `file` as UTF-8 and keeps a BOM, as the phone does. `file.text()` would strip it. */
export const decodeFile = async file =>
    new TextDecoder("utf-8", { ignoreBOM: true }).decode(await file.arrayBuffer());

const writeTextFile = (path, text) =>
    writeFile(path, text).catch(error => {
        throw error.name === "QuotaExceededError"
            ? new DomainError("DISK_FULL", `writeTextFile: quota exceeded at path "${path}"`)
            : error;
    });

const getFileInfo = async path => {
    const { name, size } = await readFile(path);
    return { name, path, size };
};

export const createFileSystem = rootDirectory => ({
    exportDirectory: `${rootDirectory}/exports`,
    backupDirectory: `${rootDirectory}/backups`,
    writeTextFile,
    readTextFile: async path => decodeFile(await readFile(path)),
    listFiles: async directory => Promise.all((await listFilePaths(directory)).map(getFileInfo)),
    moveFile,
    deleteFile,
});
