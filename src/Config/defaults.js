export const LANGUAGES = ["ja", "en"];

/** The first launch replaces `language` with the device's. */
export const DEFAULT_SETTINGS = {
    soundOn: true,
    currency: "¥",
    defaultLowThreshold: 3,
    language: "en",
    hapticsOn: true,
    keepScreenOn: true,
    cashlessOn: false,
    startAtExact: false,
    quickAmounts: [1000, 5000, 10000],
};
