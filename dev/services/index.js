import noop from "lodash/noop";
import DatePicker from "./DatePicker";
import { createFileSystem } from "./fileSystem";
import { downloadFile, pickDocument } from "./fileTransfer";
import { pickImage } from "./imagePicker";
import { renderPdf } from "./pdfRenderer";
import { createSqlite } from "./sqlite";

/** Returns browser stand-ins for the phone's services, storing data under `rootDirectory` in OPFS. */
export const createPreviewServices = rootDirectory => ({
    sqlite: createSqlite(`${rootDirectory}/database`),
    soundPlayer: { playSound: noop },
    haptics: { triggerHaptic: noop },
    wakeLock: { acquireLock: noop, releaseLock: noop },
    locale: { getLanguage: () => (navigator.language.startsWith("ja") ? "ja" : "en") },
    DatePicker,
    imagePicker: { pickImage },
    fileSystem: createFileSystem(rootDirectory),
    pdfRenderer: { renderPdf },
    shareSheet: { shareFile: downloadFile },
    documentPicker: { pickDocument, saveDocument: downloadFile },
});
