import { Buffer } from "node:buffer";
import { basename, dirname } from "node:path/posix";

/** The file system service in memory. `files` maps each path to its text. */
export const createFakeFileSystem = () => {
    const files = new Map();

    const getText = path => {
        if (!files.has(path)) {
            throw new Error(`ENOENT: no file at path "${path}"`);
        }
        return files.get(path);
    };

    return {
        files,
        exportDirectory: "/cache/exports",
        backupDirectory: "/documents/backups",
        writeTextFile: async (path, text) => {
            files.set(path, text);
        },
        readTextFile: async path => getText(path),
        listFiles: async directory =>
            [...files]
                .filter(([path]) => dirname(path) === directory)
                .map(([path, text]) => ({
                    name: basename(path),
                    path,
                    size: Buffer.byteLength(text),
                })),
        moveFile: async (sourcePath, targetPath) => {
            const text = getText(sourcePath);
            files.delete(sourcePath);
            files.set(targetPath, text);
        },
        deleteFile: async path => {
            files.delete(path);
        },
    };
};
