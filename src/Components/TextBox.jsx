import { useState } from "react";
import { TextInput, View } from "react-native";
import { FONTS, MAX_FONT_SCALE, RADII, SPACING } from "../Config/theme";
import { createThemedStyles, useColors } from "../Hooks/useTheme";

/**
 * A bordered text input. It reads `value` only on mount, because a controlled value breaks
 * Japanese IME composition on iOS: give it a new `key` to replace its text.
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
    const [initialValue] = useState(value);
    const [isFocused, setIsFocused] = useState(false);

    const handleBlur = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <View style={[styles.box, style, isFocused && styles.focused, error && styles.invalid]}>
            {leading}
            <TextInput
                aria-label={label}
                defaultValue={initialValue}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.onSurfaceVariant}
                disableFullscreenUI
                onChangeText={onChange}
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
