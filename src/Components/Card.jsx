import { View } from "react-native";
import { RADII, SHADOWS, SPACING } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";
import { layout } from "./layoutStyles";
import Typography from "./Typography";

/** `accessory` is shown at the end of the title's row. */
const Card = ({ title, accessory, style, children }) => {
    const styles = useStyles();
    return (
        <View style={[styles.card, style]}>
            {title && (
                <View style={[layout.wrap, styles.titleRow]}>
                    <Typography role="heading" variant="heading" style={layout.shrink}>
                        {title}
                    </Typography>
                    {accessory}
                </View>
            )}
            {children}
        </View>
    );
};

export default Card;

const useStyles = createThemedStyles(colors => ({
    card: {
        gap: SPACING.md,
        padding: SPACING.lg,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
        boxShadow: SHADOWS.card,
    },
    titleRow: { justifyContent: "space-between" },
}));
