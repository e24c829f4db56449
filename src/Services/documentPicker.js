import { readFile } from "@dr.pogodin/react-native-fs";
import { errorCodes, pick, saveDocuments, types } from "@react-native-documents/picker";
import { DomainError } from "../Domain/DomainError";
import { isNoSpaceError } from "./diskSpace";
import { createFileUri } from "./fileUri";

// iOS returns the percent-encoded URI of a temporary copy, which readFile does not decode.
// Android returns a content:// URI, which is valid only as it is.
const readDocumentText = uri =>
    readFile(uri.startsWith("file://") ? decodeURIComponent(uri) : uri, "utf8");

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
        if (isNoSpaceError(error)) {
            throw new DomainError("DISK_FULL", `saveDocument: ${error.message}`);
        }
        throw error;
    }
};

export const createDocumentPicker = () => ({ pickDocument, saveDocument });
