import { useState } from "react";
import { View } from "react-native";
import { FONTS, MAX_FONT_SCALE, RADII, SPACING } from "../Config/theme";
import { createThemedStyles, useColors } from "../Hooks/useTheme";
import UncontrolledInput from "./UncontrolledInput";

/**
 * A bordered text input. It reads `value` only on mount: give it a new `key` to replace its text.
 */
const TextBox = ({
    label,
    value,
    error,
    leading,
    trailing,
    align,
    onChange,
    onBlur,
    style,
    ...inputProps
}) => {
    const styles = useStyles();
    const colors = useColors();
    const [text, setText] = useState(value);
    const [isFocused, setIsFocused] = useState(false);

    const handleChange = nextText => {
        setText(nextText);
        onChange(nextText);
    };

    const handleBlur = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <View style={[styles.box, style, isFocused && styles.focused, error && styles.invalid]}>
            {leading}
            <UncontrolledInput
                // A native input whose colour changes goes back to its initial text.
                key={colors.onSurface}
                aria-label={label}
                text={text}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.onSurfaceVariant}
                disableFullscreenUI
                onChangeText={handleChange}
                onFocus={() => setIsFocused(true)}
                onBlur={handleBlur}
                {...inputProps}
                style={[styles.input, { textAlign: align }]}
            />
            {trailing}
        </View>
    );
};

export default TextBox;

const useStyles = createThemedStyles(colors => ({
    box: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingHorizontal: SPACING.md,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: RADII.control,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        padding: 0,
        color: colors.onSurface,
        fontFamily: FONTS.regular.family,
        fontSize: 16,
        includeFontPadding: false,
    },
}));
