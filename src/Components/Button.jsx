import { ActivityIndicator, StyleSheet } from "react-native";
import { RADII, SIZES, SPACING, TONES } from "../Config/theme";
import { useColors } from "../Hooks/useTheme";
import Icon from "./Icon";
import { layout } from "./layoutStyles";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

const LABEL_VARIANTS = { large: "heading", small: "label", stacked: "micro" };

/**
 * `tone` is a key of TONES. `size` is "large", "small", or "stacked" with the icon above the label.
 */
const Button = ({
    label,
    icon,
    tone = "primary",
    size = "large",
    isDisabled = false,
    isBusy = false,
    maxDisplayWidth,
    style,
    ...touchProps
}) => {
    const colors = useColors();
    const isFilled = TONES[tone].background !== "transparent";
    const { background, foreground } = TONES[isDisabled && isFilled ? "disabled" : tone];
    return (
        <TouchTarget
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            {...touchProps}
            style={[
                styles.button,
                styles[size],
                { backgroundColor: colors[background] },
                isDisabled && styles.disabled,
                style,
            ]}
        >
            {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
            {icon && !isBusy && <Icon name={icon} color={foreground} />}
            {label && (
                <Typography
                    variant={LABEL_VARIANTS[size]}
                    weight="semiBold"
                    color={foreground}
                    align="center"
                    maxDisplayWidth={maxDisplayWidth}
                    style={layout.shrink}
                >
                    {label}
                </Typography>
            )}
        </TouchTarget>
    );
};

export default Button;

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        borderRadius: RADII.control,
    },
    large: { minHeight: SIZES.button, paddingHorizontal: SPACING.sm },
    small: {
        minHeight: SIZES.touchTarget,
        minWidth: SIZES.touchTarget,
        paddingHorizontal: SPACING.md,
    },
    stacked: { flexDirection: "column", gap: 0, minHeight: SIZES.touchTarget },
    disabled: { opacity: 0.6 },
});
