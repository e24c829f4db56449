import { StyleSheet, View } from "react-native";
import { SPACING } from "../Config/theme";
import { useLocalizer } from "../Hooks/useLocalizer";
import FieldError from "./FieldError";
import { layout } from "./layoutStyles";
import Note from "./Note";
import Typography from "./Typography";

/** The label above an input, and its error or hint below. */
const Field = ({ label, isOptional = false, counter, hint, error, children }) => {
    const { t } = useLocalizer();
    return (
        <View style={styles.field}>
            <View style={layout.row}>
                <Typography variant="label" style={layout.shrink}>
                    {label}
                </Typography>
                {isOptional && <Note>{t("common.optional")}</Note>}
                {counter && <Note style={styles.counter}>{counter}</Note>}
            </View>
            {children}
            {error ? <FieldError message={error} /> : hint && <Note>{hint}</Note>}
        </View>
    );
};

export default Field;

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
    counter: { marginLeft: "auto" },
});
