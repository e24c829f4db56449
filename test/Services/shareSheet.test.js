import { createNativeError, installNativeModules } from "./support/nativeModules";

const FILE = { path: "/cache/exports/夏 R&D.pdf", mimeType: "application/pdf" };
const FILE_URI = "file:///cache/exports/%E5%A4%8F%20R%26D.pdf";

const loadAdapter = platform => {
    const open = jest.fn(async () => ({ success: true, message: "OK" }));
    installNativeModules(platform, {
        RNShare: { open, getConstants: () => ({}), isBase64File: async () => false },
    });
    const { createShareSheet } = require("../../src/Services/shareSheet");
    return { shareSheet: createShareSheet(), open };
};

describe.each([
    { platform: "android", expectedOptions: { url: FILE_URI, type: "application/pdf" } },
    { platform: "ios", expectedOptions: { urls: [FILE_URI] } },
])("on $platform", ({ platform, expectedOptions }) => {
    test("sends a percent-encoded file URI", async () => {
        const { shareSheet, open } = loadAdapter(platform);

        await shareSheet.shareFile(FILE);

        expect(open).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
    });

    test("resolves to completed after a share", async () => {
        const { shareSheet } = loadAdapter(platform);

        expect(await shareSheet.shareFile(FILE)).toBe("completed");
    });

    test("resolves to cancelled when the sheet is dismissed", async () => {
        const { shareSheet, open } = loadAdapter(platform);
        open.mockResolvedValue({ success: false, message: "CANCELED" });

        expect(await shareSheet.shareFile(FILE)).toBe("cancelled");
    });

    test("rejects when the native module fails", async () => {
        const { shareSheet, open } = loadAdapter(platform);
        open.mockRejectedValue(createNativeError("EUNSPECIFIED", "not_available"));

        await expect(shareSheet.shareFile(FILE)).rejects.toThrow("not_available");
    });
});
