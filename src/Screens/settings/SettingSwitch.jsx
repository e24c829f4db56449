import SwitchRow from "../../Components/SwitchRow";
import { useUpdateSettings } from "../../Hooks/mutations";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSettingsStore } from "../../Stores/settingsStore";

/** The switch of the boolean setting `name`. */
const SettingSwitch = ({ name, icon, description }) => {
    const { t } = useLocalizer();
    const value = useSettingsStore(settings => settings[name]);
    const updateSettings = useUpdateSettings();
    return (
        <SwitchRow
            icon={icon}
            title={t(`settings.${name}`)}
            description={description}
            value={value}
            onChange={nextValue => updateSettings.run({ [name]: nextValue })}
        />
    );
};

export default SettingSwitch;
