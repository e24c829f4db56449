/**
 * Resets the module registry, then sets Platform.OS and registers `nativeModules` by name.
 * Libraries read both at import time, so `require` the adapter after this call.
 */
export const installNativeModules = (platform, nativeModules) => {
    jest.resetModules();
    const { NativeModules, Platform } = require("react-native");
    Platform.OS = platform;
    Object.assign(NativeModules, nativeModules);
};

/** Returns the error that JavaScript receives when a native module rejects a promise. */
export const createNativeError = (code, message) => Object.assign(new Error(message), { code });
