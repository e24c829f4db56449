import { StyleSheet } from "react-native";
import { SPACING } from "../Config/theme";
import { NO_VALUE } from "../Domain/formatting";
import TextBox from "./TextBox";

/** A small number input at the end of a row. Empty means "not entered", which differs from 0. */
const CountBox = inputProps => (
    <TextBox
        inputMode="numeric"
        selectTextOnFocus
        align="center"
        placeholder={NO_VALUE}
        style={styles.box}
        {...inputProps}
    />
);

export default CountBox;

const styles = StyleSheet.create({
    box: { width: 72, paddingHorizontal: SPACING.xs },
});
