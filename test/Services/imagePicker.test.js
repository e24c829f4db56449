import { installNativeModules } from "./support/nativeModules";

const loadAdapter = (platform, response) => {
    const launchImageLibrary = jest.fn((_options, onResponse) => onResponse(response));
    installNativeModules(platform, { ImagePicker: { launchImageLibrary } });
    const { createImagePicker } = require("../../src/Services/imagePicker");
    return { imagePicker: createImagePicker(), launchImageLibrary };
};

test("requests one photo scaled to maxSize", async () => {
    const { imagePicker, launchImageLibrary } = loadAdapter("ios", { didCancel: true });

    await imagePicker.pickImage({ maxSize: 360 });

    const [options] = launchImageLibrary.mock.lastCall;
    expect(options).toMatchObject({
        mediaType: "photo",
        selectionLimit: 1,
        maxWidth: 360,
        maxHeight: 360,
        includeBase64: true,
    });
});

test.each([
    ["android", "image/jpeg", "data:image/jpeg;base64,AAAA"],
    ["ios", "image/jpg", "data:image/jpeg;base64,AAAA"],
    ["ios", "image/png", "data:image/png;base64,AAAA"],
])("on %s an %s asset becomes a data URI", async (platform, type, expectedUri) => {
    const assets = [{ type, base64: "AAAA", width: 255, height: 360 }];
    const { imagePicker } = loadAdapter(platform, { assets });

    expect(await imagePicker.pickImage({ maxSize: 360 })).toBe(expectedUri);
});

test("resolves to null when cancelled", async () => {
    const { imagePicker } = loadAdapter("android", { didCancel: true });

    expect(await imagePicker.pickImage({ maxSize: 360 })).toBeNull();
});

test.each([
    ["android", "an error", { errorCode: "others", errorMessage: "Unsupported file type" }],
    ["android", "a corrupt file", { assets: [{ type: "image/png", base64: "AAAA", width: -1 }] }],
    ["ios", "an error", { errorCode: "others" }],
    ["ios", "a photo that fails to load", { assets: [{ type: "image/jpg", width: 0 }] }],
])("on %s %s rejects with IMAGE_UNUSABLE", async (platform, _description, response) => {
    const { imagePicker } = loadAdapter(platform, response);

    const result = imagePicker.pickImage({ maxSize: 360 });

    await expect(result).rejects.toMatchObject({ name: "DomainError", code: "IMAGE_UNUSABLE" });
});
