import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createLocalizer } from "../Reports/localizer";
import { useSettingsStore } from "../Stores/settingsStore";

/** Returns `t` and the formatters for the current language and currency symbol. */
export const useLocalizer = () => {
    const { t, i18n } = useTranslation();
    const { language } = i18n;
    const currency = useSettingsStore(settings => settings.currency);
    return useMemo(() => createLocalizer({ t, language, currency }), [t, language, currency]);
};
