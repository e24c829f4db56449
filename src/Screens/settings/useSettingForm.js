import { settingsSchema } from "../../Domain/settings";
import { useUpdateSettings } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useSettingsStore } from "../../Stores/settingsStore";

/** Returns a form whose one field is the setting `name`, as text or an array of texts. */
export const useSettingForm = (name, onFinish) => {
    const value = useSettingsStore(settings => settings[name]);
    const updateSettings = useUpdateSettings();
    return useForm({
        schema: settingsSchema.pick([name]),
        initialValues: { [name]: Array.isArray(value) ? value.map(String) : String(value) },
        onSave: updateSettings.run,
        onFinish,
    });
};
