import FormSheet from "../../Components/FormSheet";
import TextField from "../../Components/TextField";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSettingForm } from "./useSettingForm";

const SUGGESTED_SYMBOLS = ["¥", "$", "€", "₩", "NT$", "£"];

const CurrencySheet = ({ onClose }) => {
    const { t } = useLocalizer();
    const form = useSettingForm("currency", onClose);
    return (
        <FormSheet form={form} title={t("settings.currency")}>
            <TextField
                label={t("settings.symbol")}
                hint={t("settings.currencyHint")}
                suggestions={SUGGESTED_SYMBOLS}
                {...form.getField("currency")}
            />
        </FormSheet>
    );
};

export default CurrencySheet;
