import clamp from "lodash/clamp";
import mapValues from "lodash/mapValues";
import { StyleSheet, Text } from "react-native";
import getDisplayWidth from "string-width";
import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";

const JAPANESE_CHARACTER = /[\u3000-\u9fff\uf900-\ufaff\uff00-\uffef]/;

/**
 * All text. `variant` is a key of TEXT_VARIANTS, `weight` of FONTS and `color` of the palette.
 * Text wider than `maxDisplayWidth` digits shrinks to the width of that many, so that an amount is
 * never cut.
 */
const Typography = ({
    variant = "body",
    weight,
    color = "onSurface",
    align,
    isStruck,
    maxDisplayWidth,
    style,
    children,
    ...textProps
}) => {
    const colorStyles = useColorStyles();
    const text = String(children);
    const { fontSize, weight: defaultWeight } = TEXT_VARIANTS[variant];
    // Poppins has no Japanese glyphs, and fallback glyphs ignore the weight in a family name.
    const fontStyles = JAPANESE_CHARACTER.test(text) ? systemFontStyles : poppinsStyles;
    const fittingScale = maxDisplayWidth ? maxDisplayWidth / getDisplayWidth(text) : Infinity;
    return (
        <Text
            maxFontSizeMultiplier={clamp(fittingScale, 1, MAX_FONT_SCALE)}
            {...textProps}
            style={[
                variantStyles[variant],
                fontStyles[weight ?? defaultWeight],
                colorStyles[color],
                styles[align],
                isStruck && styles.struck,
                fittingScale < 1 && { fontSize: fontSize * fittingScale },
                style,
            ]}
        >
            {children}
        </Text>
    );
};

export default Typography;

const variantStyles = StyleSheet.create(
    mapValues(TEXT_VARIANTS, ({ fontSize, lineHeight }) => ({
        fontSize,
        lineHeight,
        includeFontPadding: false,
    })),
);
const poppinsStyles = StyleSheet.create(mapValues(FONTS, font => ({ fontFamily: font.family })));
const systemFontStyles = StyleSheet.create(mapValues(FONTS, font => ({ fontWeight: font.weight })));
const useColorStyles = createThemedStyles(colors => mapValues(colors, color => ({ color })));
const styles = StyleSheet.create({
    center: { textAlign: "center" },
    right: { textAlign: "right" },
    struck: { textDecorationLine: "line-through" },
});
