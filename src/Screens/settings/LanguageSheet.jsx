import ChoiceSheet from "../../Components/ChoiceSheet";
import { LANGUAGES } from "../../Config/defaults";
import { useUpdateSettings } from "../../Hooks/mutations";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_NAMES = { ja: "日本語", en: "English" };

const LanguageSheet = ({ onClose }) => {
    const { t, language } = useLocalizer();
    const updateSettings = useUpdateSettings();
    return (
        <ChoiceSheet
            title={t("settings.language")}
            options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={language}
            onSelect={nextLanguage => updateSettings.run({ language: nextLanguage }, onClose)}
            onClose={onClose}
        />
    );
};

export default LanguageSheet;
