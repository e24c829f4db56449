import { createNativeFileSystem } from "./support/nativeFileSystem";
import { createNativeError, installNativeModules } from "./support/nativeModules";

const CONTENT_URI = "content://documents/primary%3ADownload%2Fbackup.json";
const CANCEL_ERROR = createNativeError("OPERATION_CANCELED", "user canceled the document picker");
const NO_SPACE_ERROR = createNativeError(
    "EUNSPECIFIED",
    "write failed: ENOSPC (No space left on device)",
);
const DOCUMENT = { path: "/exports/夏 1.csv", fileName: "夏 1.csv", mimeType: "text/csv" };

const loadAdapter = (platform, files) => {
    const nativeFileSystem = createNativeFileSystem(platform, { files });
    const nativeModule = {
        pick: jest.fn(async () => [{ uri: CONTENT_URI, name: "backup.json", size: 2 }]),
        saveDocument: jest.fn(async () => ({ uri: CONTENT_URI })),
        writeDocuments: jest.fn(async () => [{ name: "夏 1.csv", error: null }]),
    };
    installNativeModules(platform, {
        RNDocumentPicker: nativeModule,
        ReactNativeFs: nativeFileSystem,
    });
    const { createDocumentPicker } = require("../../src/Services/documentPicker");
    return { documentPicker: createDocumentPicker(), nativeModule, nativeFileSystem };
};

describe("pickDocument", () => {
    test("returns the name and size without reading the file", async () => {
        const { documentPicker } = loadAdapter("android");

        expect(await documentPicker.pickDocument()).toMatchObject({ name: "backup.json", size: 2 });
    });

    test("returns a null size for an iOS package, which has none", async () => {
        const { documentPicker, nativeModule } = loadAdapter("ios");
        nativeModule.pick.mockResolvedValue([{ uri: "file:///Inbox/notes.rtfd/" }]);

        expect(await documentPicker.pickDocument()).toMatchObject({ size: null });
    });

    test("reads an Android content URI without decoding it", async () => {
        const { documentPicker } = loadAdapter("android", { [CONTENT_URI]: "{}" });

        const { readText } = await documentPicker.pickDocument();

        expect(await readText()).toBe("{}");
    });

    test("reads an Android content URI from a copy in the cache", async () => {
        const { documentPicker, nativeFileSystem } = loadAdapter("android", {
            [CONTENT_URI]: "{}",
        });
        const { readText } = await documentPicker.pickDocument();

        await readText();

        expect(nativeFileSystem.read.mock.calls).toEqual([
            ["/data/user/0/app.hanpucho/cache/picked-document", 2, 0],
        ]);
    });

    test("leaves no copy of an Android document", async () => {
        const files = { [CONTENT_URI]: "{}" };
        const { readText } = await loadAdapter("android", files).documentPicker.pickDocument();

        await readText();

        expect(files).toEqual({ [CONTENT_URI]: "{}" });
    });

    test("refuses an Android document over 64 MB whose provider reports no size", async () => {
        const { documentPicker, nativeModule, nativeFileSystem } = loadAdapter("android", {
            [CONTENT_URI]: "{}",
        });
        nativeModule.pick.mockResolvedValue([{ uri: CONTENT_URI, size: null }]);
        nativeFileSystem.stat.mockResolvedValue({ size: 64 * 1024 * 1024 + 1 });

        const { readText } = await documentPicker.pickDocument();

        await expect(readText()).rejects.toMatchObject({ code: "BACKUP_REFUSED" });
    });

    test("reads an iOS file URI after decoding it", async () => {
        const { documentPicker, nativeModule } = loadAdapter("ios", { "/Inbox/夏 1.json": "{}" });
        nativeModule.pick.mockResolvedValue([{ uri: "file:///Inbox/%E5%A4%8F%201.json" }]);

        const { readText } = await documentPicker.pickDocument();

        expect(await readText()).toBe("{}");
    });

    test("reads an empty file as an empty string", async () => {
        const { documentPicker } = loadAdapter("android", { [CONTENT_URI]: "" });

        const { readText } = await documentPicker.pickDocument();

        expect(await readText()).toBe("");
    });

    test("readText rejects when the file cannot be opened", async () => {
        const { documentPicker } = loadAdapter("android");

        const { readText } = await documentPicker.pickDocument();

        await expect(readText()).rejects.toMatchObject({ code: "ENOENT" });
    });

    test("readText rejects with DISK_FULL when the Android copy does not fit", async () => {
        const { documentPicker, nativeFileSystem } = loadAdapter("android");
        nativeFileSystem.copyFile.mockRejectedValue(NO_SPACE_ERROR);

        const { readText } = await documentPicker.pickDocument();

        await expect(readText()).rejects.toMatchObject({ code: "DISK_FULL" });
    });

    test("resolves to null when cancelled", async () => {
        const { documentPicker, nativeModule } = loadAdapter("ios");
        nativeModule.pick.mockRejectedValue(CANCEL_ERROR);

        expect(await documentPicker.pickDocument()).toBeNull();
    });

    test("rejects when the picker cannot be shown", async () => {
        const { documentPicker, nativeModule } = loadAdapter("ios");
        const nativeError = createNativeError("NULL_PRESENTER", "no presented view controller");
        nativeModule.pick.mockRejectedValue(nativeError);

        await expect(documentPicker.pickDocument()).rejects.toBe(nativeError);
    });
});

describe.each([
    { platform: "android", dialogMethod: "saveDocument" },
    { platform: "ios", dialogMethod: "writeDocuments" },
])("saveDocument on $platform", ({ platform, dialogMethod }) => {
    test("requests a copy of the percent-encoded source", async () => {
        const { documentPicker, nativeModule } = loadAdapter(platform);

        await documentPicker.saveDocument(DOCUMENT);

        expect(nativeModule[dialogMethod]).toHaveBeenCalledWith({
            sourceUris: ["file:///exports/%E5%A4%8F%201.csv"],
            fileName: "夏 1.csv",
            mimeType: "text/csv",
            copy: true,
        });
    });

    test("resolves to completed after saving", async () => {
        const { documentPicker } = loadAdapter(platform);

        expect(await documentPicker.saveDocument(DOCUMENT)).toBe("completed");
    });

    test("resolves to cancelled when the dialog is dismissed", async () => {
        const { documentPicker, nativeModule } = loadAdapter(platform);
        nativeModule[dialogMethod].mockRejectedValue(CANCEL_ERROR);

        expect(await documentPicker.saveDocument(DOCUMENT)).toBe("cancelled");
    });
});

describe("a failed saveDocument on android", () => {
    test("rejects with the error of a resolved result", async () => {
        const { documentPicker, nativeModule } = loadAdapter("android");
        nativeModule.writeDocuments.mockResolvedValue([{ error: "No output stream found" }]);

        await expect(documentPicker.saveDocument(DOCUMENT)).rejects.toThrow("No output stream");
    });

    test("rejects with DISK_FULL when the destination is full", async () => {
        const { documentPicker, nativeModule } = loadAdapter("android");
        nativeModule.writeDocuments.mockRejectedValue(NO_SPACE_ERROR);

        const result = documentPicker.saveDocument(DOCUMENT);

        await expect(result).rejects.toMatchObject({ name: "DomainError", code: "DISK_FULL" });
    });
});
