import { useLocalizer } from "../Hooks/useLocalizer";
import Button from "./Button";

const SubmitButton = ({ form, label, style }) => {
    const { t } = useLocalizer();
    return (
        <Button
            label={label ?? t("common.save")}
            isBusy={form.isSubmitting}
            onPress={form.submit}
            style={style}
        />
    );
};

export default SubmitButton;
