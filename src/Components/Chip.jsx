import { View } from "react-native";
import { RADII, SIZES, SPACING } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";
import Icon from "./Icon";
import { layout } from "./layoutStyles";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

/** `role` is "radio" for one of several, or "checkbox" for a toggle. */
const Chip = ({ label, icon, role = "radio", isSelected, isSmall = false, ...touchProps }) => {
    const styles = useStyles();
    const color = isSelected ? "onPrimary" : "onSurface";
    return (
        <TouchTarget
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            {...touchProps}
            style={styles.target}
        >
            <View style={[styles.chip, isSmall && styles.small, isSelected && styles.selected]}>
                {icon && <Icon name={icon} size={isSmall && label ? 13 : 16} color={color} />}
                {label && (
                    <Typography
                        variant={isSmall ? "micro" : "label"}
                        color={color}
                        numberOfLines={1}
                        style={layout.shrink}
                    >
                        {label}
                    </Typography>
                )}
            </View>
        </TouchTarget>
    );
};

export default Chip;

const useStyles = createThemedStyles(colors => ({
    target: { minHeight: SIZES.touchTarget, maxWidth: 260, justifyContent: "center" },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xs,
        minWidth: SIZES.touchTarget,
        minHeight: 34,
        paddingHorizontal: 13,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.pill,
        backgroundColor: colors.surface,
    },
    small: { minHeight: 26, paddingHorizontal: SPACING.sm },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
