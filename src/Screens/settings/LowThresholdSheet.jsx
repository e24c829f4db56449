import FormSheet from "../../Components/FormSheet";
import NumberField from "../../Components/NumberField";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSettingForm } from "./useSettingForm";

const LowThresholdSheet = ({ onClose }) => {
    const { t } = useLocalizer();
    const form = useSettingForm("defaultLowThreshold", onClose);
    return (
        <FormSheet form={form} title={t("settings.lowThreshold")}>
            <NumberField
                autoFocus
                label={t("settings.newProductDefault")}
                hint={t("catalogue.lowThresholdHint")}
                {...form.getField("defaultLowThreshold")}
            />
        </FormSheet>
    );
};

export default LowThresholdSheet;
