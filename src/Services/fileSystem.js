import * as fs from "@dr.pogodin/react-native-fs";
import { DomainError } from "../Domain/DomainError";
import { isDiskFull } from "./diskSpace";
import { readUtf8File, writeUtf8File } from "./utf8File";

// The option keeps the directory out of iCloud backups. Android ignores it.
const createParentDirectory = path =>
    fs.mkdir(path.slice(0, path.lastIndexOf("/")), { NSURLIsExcludedFromBackupKey: true });

const writeTextFile = async (path, text) => {
    try {
        await createParentDirectory(path);
        await writeUtf8File(path, text);
    } catch (error) {
        if (await isDiskFull(error)) {
            throw new DomainError("DISK_FULL", `writeTextFile: ${error.message}`);
        }
        throw error;
    }
};

const listFiles = async directory => {
    if (!(await fs.exists(directory))) {
        return [];
    }
    const entries = await fs.readDir(directory);
    return entries
        .filter(entry => entry.isFile())
        .map(({ name, path, size }) => ({ name, path, size }));
};

const deleteFile = async path => {
    if (await fs.exists(path)) {
        await fs.unlink(path);
    }
};

const moveFile = async (sourcePath, targetPath) => {
    await createParentDirectory(targetPath);
    // iOS refuses to move onto an existing file.
    await deleteFile(targetPath);
    await fs.moveFile(sourcePath, targetPath);
};

export const createFileSystem = () => ({
    // On Android, react-native-share's FileProvider serves the cache but not the documents.
    exportDirectory: `${fs.CachesDirectoryPath}/exports`,
    backupDirectory: `${fs.DocumentDirectoryPath}/backups`,
    writeTextFile,
    readTextFile: readUtf8File,
    listFiles,
    moveFile,
    deleteFile,
});
