import { createFileName } from "../Domain/fileNames";

const MIME_TYPES = {
    csv: "text/csv",
    txt: "text/plain",
    pdf: "application/pdf",
    json: "application/json",
};

/** Returns the `{ fileName, path, mimeType }` of a file in the export directory. */
export const createExportFileDescriptor = ({ fileSystem }, nameParts) => {
    const fileName = createFileName(nameParts);
    return {
        fileName,
        path: `${fileSystem.exportDirectory}/${fileName}`,
        mimeType: MIME_TYPES[nameParts.extension],
    };
};

/** `destination` is "share" or "save". Resolves to "completed" or "cancelled". */
export const deliverFile = ({ shareSheet, documentPicker }, { file, destination }) =>
    destination === "share" ? shareSheet.shareFile(file) : documentPicker.saveDocument(file);

/** Runs at launch, because a receiving app may read a file after the share sheet has closed. */
export const deleteExportFiles = async ({ fileSystem }) => {
    for (const { path } of await fileSystem.listFiles(fileSystem.exportDirectory)) {
        await fileSystem.deleteFile(path);
    }
};
