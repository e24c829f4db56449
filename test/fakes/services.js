import FakeDatePicker from "./DatePicker";
import { createFakeFileSystem } from "./fileSystem";
import { createFakeSqlite } from "./sqlite";

/**
 * Returns every service of `<App>`. Apart from SQLite and the file system, each function is a
 * `jest.fn`, which records its calls and can be scripted. Pickers are cancelled by default.
 */
export const createFakeServices = ({ fileSystem = createFakeFileSystem(), ...overrides } = {}) => ({
    sqlite: createFakeSqlite(),
    soundPlayer: { playSound: jest.fn() },
    haptics: { triggerHaptic: jest.fn() },
    wakeLock: { acquireLock: jest.fn(), releaseLock: jest.fn() },
    locale: { getLanguage: jest.fn(() => "en") },
    DatePicker: FakeDatePicker,
    imagePicker: { pickImage: jest.fn(async () => null) },
    fileSystem,
    pdfRenderer: {
        // The output file holds the HTML, so that a test can read what would be printed.
        renderPdf: jest.fn(({ html, outputPath }) => fileSystem.writeTextFile(outputPath, html)),
    },
    shareSheet: { shareFile: jest.fn(async () => "completed") },
    documentPicker: {
        pickDocument: jest.fn(async () => null),
        saveDocument: jest.fn(async () => "completed"),
    },
    ...overrides,
});
