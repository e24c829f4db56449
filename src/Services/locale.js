import { findBestLanguageTag } from "react-native-localize";
import { LANGUAGES } from "../Config/defaults";

export const createLocale = () => ({
    getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? "en",
});
