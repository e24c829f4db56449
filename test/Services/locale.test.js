import { installNativeModules } from "./support/nativeModules";

const createNativeLocale = languageTag => {
    const [languageCode, countryCode] = languageTag.split("-");
    return { languageTag, languageCode, countryCode, isRTL: false };
};

test.each([
    [["ja-JP"], "ja"],
    [["ja-US"], "ja"],
    [["en-JP", "ja-JP"], "en"],
    [["ko-KR", "ja-JP", "en-US"], "ja"],
    [["fr-FR"], "en"],
])("the preferred languages %j select %s", (languageTags, expectedLanguage) => {
    installNativeModules("ios", {
        RNLocalize: { getLocales: () => languageTags.map(createNativeLocale) },
    });
    const { createLocale } = require("../../src/Services/locale");

    expect(createLocale().getLanguage()).toBe(expectedLanguage);
});
