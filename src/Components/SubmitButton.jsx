import { useLocalizer } from "../Hooks/useLocalizer";
import Button from "./Button";

const SubmitButton = ({ form, label }) => {
    const { t } = useLocalizer();
    return (
        <Button
            label={label ?? t("common.save")}
            isBusy={form.isSubmitting}
            onPress={form.submit}
        />
    );
};

export default SubmitButton;
