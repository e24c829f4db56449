import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { DEFAULT_SETTINGS } from "./defaults";
import en from "./locales/en";
import ja from "./locales/ja";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources: { en: { translation: en }, ja: { translation: ja } },
    lng: DEFAULT_SETTINGS.language,
    fallbackLng: false,
    // React renders text as text, and Reports/html.js escapes for itself.
    interpolation: { escapeValue: false },
});
