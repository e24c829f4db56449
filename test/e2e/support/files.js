import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import { extractText } from "unpdf";
import { pressButton } from "./controls";

/** Presses the button `buttonName` and returns its download as `{ name, buffer }`. */
export const downloadFile = async (page, buttonName) => {
    const downloadPromise = page.waitForEvent("download");
    await pressButton(page, buttonName);
    const download = await downloadPromise;
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
};

/** Presses the button `buttonName` and picks `file`, a path or `{ name, mimeType, buffer }`. */
export const chooseFile = async (page, buttonName, file) => {
    const fileChooserPromise = page.waitForEvent("filechooser");
    await pressButton(page, buttonName);
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles(file);
};

/** Returns one object per data row, keyed by column name. */
export const parseCsv = buffer =>
    Papa.parse(buffer.toString("utf8"), { header: true, delimiter: ",", skipEmptyLines: true })
        .data;

/** Returns the text of every page, with each run of whitespace collapsed to one space. */
export const extractPdfText = async buffer => {
    const { text } = await extractText(new Uint8Array(buffer), { mergePages: true });
    return text;
};
