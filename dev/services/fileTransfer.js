import { decodeFile } from "./fileSystem";
import { readFile } from "./opfs";

/** Opens the browser's file chooser. Resolves to the chosen File, or null when cancelled. */
export const pickFile = ({ accept = "" } = {}) =>
    new Promise(resolve => {
        const input = document.createElement("input");
        input.type = "file";
        input.accept = accept;
        input.addEventListener("change", () => resolve(input.files[0] ?? null));
        input.addEventListener("cancel", () => resolve(null));
        input.click();
    });

export const pickDocument = async () => {
    const file = await pickFile();
    return file && { name: file.name, size: file.size, readText: () => decodeFile(file) };
};

export const downloadFile = async ({ path, fileName, mimeType }) => {
    const file = await readFile(path);
    // The bytes are copied, since the caller may delete `path` before the download ends.
    const blob = new Blob([await file.arrayBuffer()], { type: mimeType });
    const link = document.createElement("a");
    link.href = URL.createObjectURL(blob);
    link.download = fileName ?? file.name;
    link.click();
    URL.revokeObjectURL(link.href);
    return "completed";
};
