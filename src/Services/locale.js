import { findBestLanguageTag } from "react-native-localize";

export const createLocale = () => ({
    getLanguage: () => findBestLanguageTag(["ja", "en"])?.languageTag ?? "en",
});
