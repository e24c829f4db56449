import { CachesDirectoryPath, copyFile, stat, unlink } from "@dr.pogodin/react-native-fs";
import { errorCodes, pick, saveDocuments, types } from "@react-native-documents/picker";
import noop from "lodash/noop";
import { assertBackupSize } from "../Domain/backupFormat";
import { DomainError } from "../Domain/DomainError";
import { isNoSpaceError } from "./diskSpace";
import { createFileUri } from "./fileUri";
import { readUtf8File } from "./utf8File";

const LOCAL_COPY_PATH = `${CachesDirectoryPath}/picked-document`;

const convertError = (functionName, error) =>
    isNoSpaceError(error)
        ? new DomainError("DISK_FULL", `${functionName}: ${error.message}`)
        : error;

/** Reads a local copy, because a provider's stream may have no size and may not be seekable. */
const readContentUri = async uri => {
    try {
        await copyFile(uri, LOCAL_COPY_PATH);
        assertBackupSize((await stat(LOCAL_COPY_PATH)).size);
        return await readUtf8File(LOCAL_COPY_PATH);
    } catch (error) {
        throw convertError("readContentUri", error);
    } finally {
        await unlink(LOCAL_COPY_PATH).catch(noop);
    }
};

// iOS returns the percent-encoded URI of a temporary copy, which the file library does not decode.
// Android returns a content:// URI, which is valid only as it is.
const readDocumentText = uri =>
    uri.startsWith("file://") ? readUtf8File(decodeURIComponent(uri)) : readContentUri(uri);

const pickDocument = async () => {
    try {
        // Android's providers disagree on the MIME type of JSON, so a filter would hide backups.
        const [{ uri, name, size = null }] = await pick({ type: types.allFiles });
        return { name, size, readText: () => readDocumentText(uri) };
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
            return null;
        }
        throw error;
    }
};

/** iOS ignores `fileName` and proposes the last segment of `path`. */
const saveDocument = async ({ path, fileName, mimeType }) => {
    try {
        const [savedDocument] = await saveDocuments({
            sourceUris: [createFileUri(path)],
            fileName,
            mimeType,
            copy: true,
        });
        if (savedDocument.error) {
            throw new Error(`saveDocument: ${savedDocument.error}`);
        }
        return "completed";
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
            return "cancelled";
        }
        throw convertError("saveDocument", error);
    }
};

export const createDocumentPicker = () => ({ pickDocument, saveDocument });
