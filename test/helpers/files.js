import { Buffer } from "node:buffer";

/** Makes the next `documentPicker.pickDocument` return a document that holds `text`. */
export const stubPickedDocument = (
    services,
    { text, name = "backup.json", size = Buffer.byteLength(text) },
) =>
    services.documentPicker.pickDocument.mockResolvedValueOnce({
        name,
        size,
        readText: async () => text,
    });

/** Returns the argument of the last `shareSheet.shareFile`, with the `text` of that file. */
export const getSharedFile = services => {
    const [file] = services.shareSheet.shareFile.mock.lastCall;
    return { ...file, text: services.fileSystem.files.get(file.path) };
};
