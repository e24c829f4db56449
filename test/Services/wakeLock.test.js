import { installNativeModules } from "./support/nativeModules";

const loadAdapter = () => {
    const display = { isKeptAwake: false };
    installNativeModules("ios", {
        ReactNativeKCKeepAwake: {
            activate: () => {
                display.isKeptAwake = true;
            },
            deactivate: () => {
                display.isKeptAwake = false;
            },
        },
    });
    const { createWakeLock } = require("../../src/Services/wakeLock");
    return { wakeLock: createWakeLock(), display };
};

test("acquireLock keeps the display awake", () => {
    const { wakeLock, display } = loadAdapter();

    wakeLock.acquireLock();

    expect(display.isKeptAwake).toBe(true);
});

test("releaseLock lets the display sleep", () => {
    const { wakeLock, display } = loadAdapter();
    wakeLock.acquireLock();

    wakeLock.releaseLock();

    expect(display.isKeptAwake).toBe(false);
});
