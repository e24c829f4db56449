import { createNativeFileSystem } from "./support/nativeFileSystem";
import { createNativeError, installNativeModules } from "./support/nativeModules";

const LARGE_TEXT = "a".repeat(1_000_000);

const loadAdapter = (platform, options) => {
    const nativeModule = createNativeFileSystem(platform, options);
    installNativeModules(platform, { ReactNativeFs: nativeModule });
    const { createFileSystem } = require("../../src/Services/fileSystem");
    return { fileSystem: createFileSystem(), nativeModule };
};

test("exportDirectory is in the cache, which Android's FileProvider serves", () => {
    const { fileSystem } = loadAdapter("android");

    expect(fileSystem.exportDirectory).toBe("/data/user/0/app.hanpucho/cache/exports");
});

test("backupDirectory is persistent and excluded from iCloud", async () => {
    const { fileSystem, nativeModule } = loadAdapter("ios");

    await fileSystem.writeTextFile(`${fileSystem.backupDirectory}/1.json`, "{}");

    expect(nativeModule.mkdir).toHaveBeenCalledWith("/container/Documents/backups", {
        NSURLIsExcludedFromBackupKey: true,
    });
});

describe.each(["android", "ios"])("on %s", platform => {
    test("text with a BOM survives a round trip through a new directory", async () => {
        const { fileSystem } = loadAdapter(platform);

        await fileSystem.writeTextFile("/new/夏 コミ.csv", "\uFEFF新刊①📕\r\n");

        expect(await fileSystem.readTextFile("/new/夏 コミ.csv")).toBe("\uFEFF新刊①📕\r\n");
    });

    // The prefixes put a chunk boundary at each byte, and each UTF-16 unit, of the character.
    test.each(["", "a", "aa", "aaa"])(
        "4-byte characters after the prefix '%s' survive a round trip",
        async prefix => {
            const { fileSystem } = loadAdapter(platform);
            const text = prefix + "📕".repeat(50_000);

            await fileSystem.writeTextFile("/out/a", text);

            expect(await fileSystem.readTextFile("/out/a")).toBe(text);
        },
    );

    test("writeTextFile encodes at most 32 KB of ASCII for one native call", async () => {
        const { fileSystem, nativeModule } = loadAdapter(platform);

        await fileSystem.writeTextFile("/out/a", LARGE_TEXT);

        const calls = [...nativeModule.writeFile.mock.calls, ...nativeModule.appendFile.mock.calls];
        expect(Math.max(...calls.map(([, base64]) => atob(base64).length))).toBe(32_768);
    });

    test("readTextFile decodes at most 32 KB of ASCII from one native call", async () => {
        const files = { "/out/a": LARGE_TEXT };
        const { fileSystem, nativeModule } = loadAdapter(platform, { files });

        await fileSystem.readTextFile("/out/a");

        expect(Math.max(...nativeModule.read.mock.calls.map(([, length]) => length))).toBe(32_768);
    });

    test("writeTextFile replaces an existing file", async () => {
        const { fileSystem, nativeModule } = loadAdapter(platform, { files: { "/out/a": "old" } });

        await fileSystem.writeTextFile("/out/a", "new");

        expect(nativeModule.files).toEqual({ "/out/a": "new" });
    });

    test("writeTextFile rejects with DISK_FULL on a full disk", async () => {
        const { fileSystem } = loadAdapter(platform, { isDiskFull: true });

        const result = fileSystem.writeTextFile("/out/a", "text");

        await expect(result).rejects.toMatchObject({ name: "DomainError", code: "DISK_FULL" });
    });

    test("writeTextFile keeps the native error when there is free space", async () => {
        const { fileSystem, nativeModule } = loadAdapter(platform);
        const nativeError = createNativeError("ENOENT", "ENOENT: no such file or directory");
        nativeModule.writeFile.mockRejectedValue(nativeError);

        await expect(fileSystem.writeTextFile("/out/a", "text")).rejects.toBe(nativeError);
    });

    test("readTextFile rejects for a missing file", async () => {
        const { fileSystem } = loadAdapter(platform);

        await expect(fileSystem.readTextFile("/out/a")).rejects.toMatchObject({ code: "ENOENT" });
    });

    test("listFiles returns files and omits subdirectories", async () => {
        const files = { "/out/夏.json": "夏", "/out/nested/b": "" };
        const { fileSystem } = loadAdapter(platform, { files });

        expect(await fileSystem.listFiles("/out")).toEqual([
            { name: "夏.json", path: "/out/夏.json", size: 3 },
        ]);
    });

    test("listFiles returns no files for a missing directory", async () => {
        const { fileSystem } = loadAdapter(platform);

        expect(await fileSystem.listFiles("/out")).toEqual([]);
    });

    test("moveFile replaces the target", async () => {
        const files = { "/out/source": "new", "/out/target": "old" };
        const { fileSystem, nativeModule } = loadAdapter(platform, { files });

        await fileSystem.moveFile("/out/source", "/out/target");

        expect(nativeModule.files).toEqual({ "/out/target": "new" });
    });

    test("deleteFile removes the file", async () => {
        const { fileSystem, nativeModule } = loadAdapter(platform, { files: { "/out/a": "" } });

        await fileSystem.deleteFile("/out/a");

        expect(nativeModule.files).toEqual({});
    });

    test("deleteFile accepts a missing file", async () => {
        const { fileSystem } = loadAdapter(platform);

        await expect(fileSystem.deleteFile("/out/a")).resolves.toBeUndefined();
    });
});
