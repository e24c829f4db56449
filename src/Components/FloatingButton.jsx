import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SHADOWS, SPACING } from "../Config/theme";
import Button from "./Button";

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 80;

const FloatingButton = ({ label, onPress }) => {
    const insets = useSafeAreaInsets();
    return (
        <Button
            icon="plus"
            label={label}
            onPress={onPress}
            style={[styles.button, { bottom: insets.bottom + SPACING.lg }]}
        />
    );
};

export default FloatingButton;

const styles = StyleSheet.create({
    button: {
        position: "absolute",
        right: SPACING.lg,
        minHeight: 56,
        paddingHorizontal: 20,
        borderRadius: RADII.pill,
        boxShadow: SHADOWS.floating,
    },
});
