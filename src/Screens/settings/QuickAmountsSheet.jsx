import AmountField from "../../Components/AmountField";
import FormSheet from "../../Components/FormSheet";
import Note from "../../Components/Note";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSettingForm } from "./useSettingForm";

const QuickAmountsSheet = ({ onClose }) => {
    const { t } = useLocalizer();
    const form = useSettingForm("quickAmounts", onClose);
    return (
        <FormSheet form={form} title={t("settings.quickAmounts")}>
            <Note>{t("settings.quickAmountsHint")}</Note>
            {form.values.quickAmounts.map((_amount, index) => (
                <AmountField
                    key={index}
                    label={t("settings.quickAmountKey", { number: index + 1 })}
                    {...form.getField(`quickAmounts[${index}]`)}
                />
            ))}
        </FormSheet>
    );
};

export default QuickAmountsSheet;
