import { StyleSheet } from "react-native";
import { SPACING } from "../Config/theme";
import { useLayout } from "../Hooks/useLayout";
import Button from "./Button";
import IconButton from "./IconButton";

/** A labelled header action. A narrow screen shows only its icon, to leave room for the event. */
const HeaderButton = buttonProps => {
    const { isNarrow } = useLayout();
    return isNarrow ? (
        <IconButton tone="header" {...buttonProps} />
    ) : (
        <Button tone="header" size="small" style={styles.button} {...buttonProps} />
    );
};

export default HeaderButton;

const styles = StyleSheet.create({
    button: { paddingHorizontal: SPACING.sm },
});
