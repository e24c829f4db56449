import { StyleSheet } from "react-native";
import { SPACING } from "../Config/theme";
import { useLayout } from "../Hooks/useLayout";
import Button from "./Button";

/** A labelled header action. A narrow screen drops its icon, to leave room for the event. */
const HeaderButton = ({ icon, ...buttonProps }) => {
    const { isNarrow } = useLayout();
    return (
        <Button
            icon={isNarrow ? undefined : icon}
            tone="header"
            size="small"
            style={styles.button}
            {...buttonProps}
        />
    );
};

export default HeaderButton;

const styles = StyleSheet.create({
    button: { paddingHorizontal: SPACING.sm },
});
