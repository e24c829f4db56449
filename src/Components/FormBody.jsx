import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useLocalizer } from "../Hooks/useLocalizer";
import BottomBar from "./BottomBar";
import DiscardDialog from "./DiscardDialog";
import { layout } from "./layoutStyles";
import Note from "./Note";
import SubmitButton from "./SubmitButton";

/** The body of a screen that is one useForm `form`. Leaving it with unsaved edits asks first. */
const FormBody = ({ form, submitLabel, secondaryButton, children }) => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(form.isDirty, ({ data: { action } }) => {
        if (form.isFinished()) {
            navigation.dispatch(action);
        } else {
            setBlockedAction(action);
        }
    });

    return (
        <>
            <View style={layout.fill}>{children}</View>
            <BottomBar>
                {form.isRejected && (
                    <Note color="error" align="center">
                        {t("validation.formRejected")}
                    </Note>
                )}
                <View style={layout.row}>
                    {secondaryButton}
                    <SubmitButton form={form} label={submitLabel} style={layout.grow} />
                </View>
            </BottomBar>
            {blockedAction && (
                <DiscardDialog
                    onDiscard={() => navigation.dispatch(blockedAction)}
                    onClose={() => setBlockedAction(null)}
                />
            )}
        </>
    );
};

export default FormBody;
