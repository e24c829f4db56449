import { Buffer } from "node:buffer";
import { basename, dirname } from "node:path/posix";
import { createNativeError } from "./nativeModules";

const DIRECTORY_CONSTANTS = {
    android: {
        CachesDirectoryPath: "/data/user/0/app.hanpucho/cache",
        DocumentDirectoryPath: "/data/user/0/app.hanpucho/files",
    },
    ios: {
        CachesDirectoryPath: "/container/Library/Caches",
        DocumentDirectoryPath: "/container/Documents",
        LibraryDirectoryPath: "/container/Library",
    },
};

const FREE_BYTES = 8_000_000_000;
// Android's figure includes the blocks that are reserved for the system.
const FREE_BYTES_WHEN_FULL = { android: 128_000_000, ios: 0 };

const createNotFoundError = path =>
    createNativeError("ENOENT", `ENOENT: no such file or directory, open '${path}'`);

const decodeBase64 = base64 => Buffer.from(base64, "base64").toString();

/** An in-memory ReactNativeFs native module. `files` maps each path to its text. */
export const createNativeFileSystem = (platform, { files = {}, isDiskFull = false } = {}) => {
    const directories = new Set([
        ...Object.values(DIRECTORY_CONSTANTS[platform]),
        ...Object.keys(files).map(dirname),
    ]);

    const assertFileExists = path => {
        if (!(path in files)) {
            throw createNotFoundError(path);
        }
    };
    const assertParentExists = path => {
        if (!directories.has(dirname(path))) {
            throw createNotFoundError(path);
        }
    };
    const readBytes = path => {
        assertFileExists(path);
        return Buffer.from(files[path]);
    };
    const writeText = (path, text) => {
        assertParentExists(path);
        if (isDiskFull) {
            throw platform === "ios"
                ? createNotFoundError(path)
                : createNativeError("RNFS", "write failed: ENOSPC (No space left on device)");
        }
        files[path] = text;
    };

    return {
        files,
        getConstants: () => ({
            ...DIRECTORY_CONSTANTS[platform],
            FileTypeRegular: "0",
            FileTypeDirectory: "1",
        }),
        getFSInfo: async () => ({
            freeSpace: isDiskFull ? FREE_BYTES_WHEN_FULL[platform] : FREE_BYTES,
        }),
        exists: async path => path in files || directories.has(path),
        mkdir: jest.fn(async path => {
            directories.add(path);
        }),
        writeFile: jest.fn(async (path, base64) => writeText(path, decodeBase64(base64))),
        appendFile: jest.fn(async (path, base64) =>
            writeText(path, (files[path] ?? "") + decodeBase64(base64)),
        ),
        copyFile: jest.fn(async (sourcePath, targetPath) =>
            writeText(targetPath, readBytes(sourcePath).toString()),
        ),
        stat: jest.fn(async path => ({ size: readBytes(path).length })),
        readFile: async path => readBytes(path).toString("base64"),
        read: jest.fn(async (path, length, position) => {
            const bytes = readBytes(path);
            // At the end of a file, Android passes InputStream.read's -1 to its Base64 encoder.
            if (platform === "android" && position >= bytes.length) {
                throw createNativeError("RNFS", `read: position ${position} is past the last byte`);
            }
            return bytes.subarray(position, position + length).toString("base64");
        }),
        readDir: async directory => {
            if (!directories.has(directory)) {
                throw createNotFoundError(directory);
            }
            return [...Object.keys(files), ...directories]
                .filter(path => dirname(path) === directory)
                .map(path => ({
                    name: basename(path),
                    path,
                    size: Buffer.byteLength(files[path] ?? ""),
                    type: path in files ? "0" : "1",
                }));
        },
        moveFile: async (sourcePath, targetPath) => {
            assertFileExists(sourcePath);
            assertParentExists(targetPath);
            if (platform === "ios" && targetPath in files) {
                throw createNativeError("NSCocoaErrorDomain:516", "The item already exists.");
            }
            files[targetPath] = files[sourcePath];
            delete files[sourcePath];
        },
        unlink: async path => {
            assertFileExists(path);
            delete files[path];
        },
    };
};
