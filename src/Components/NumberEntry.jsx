import { useCallback } from "react";
import { View } from "react-native";
import { RADII, SPACING } from "../Config/theme";
import { applyKeypadKey } from "../Domain/keypad";
import { createThemedStyles } from "../Hooks/useTheme";
import Keypad from "./Keypad";
import { layout } from "./layoutStyles";
import Typography from "./Typography";

/**
 * A number display above a keypad. `value` is null, and `placeholder` shown, until a key is
 * pressed. `onChange` is a state setter, so that rapid keys all count.
 */
const NumberEntry = ({ label, value, placeholder, max, formatValue, onChange }) => {
    const styles = useStyles();
    const text = formatValue(value ?? placeholder);
    const handleKey = useCallback(
        key => onChange(previousValue => applyKeypadKey(previousValue ?? 0, key, max)),
        [onChange, max],
    );
    return (
        <>
            <View
                accessible
                role="status"
                aria-live="polite"
                aria-label={`${label} ${text}`}
                style={[layout.row, styles.display]}
            >
                <Typography variant="label" color="onSurfaceVariant" style={layout.fill}>
                    {label}
                </Typography>
                <Typography
                    variant="amount"
                    weight={value === null ? "regular" : "bold"}
                    color={value === null ? "onSurfaceVariant" : "onSurface"}
                >
                    {text}
                </Typography>
            </View>
            <Keypad onPressKey={handleKey} />
        </>
    );
};

export default NumberEntry;

const useStyles = createThemedStyles(colors => ({
    display: {
        minHeight: 52,
        paddingHorizontal: SPACING.md,
        borderWidth: 2,
        borderColor: colors.primary,
        borderRadius: RADII.control,
    },
}));
