import Animated from "react-native-reanimated";
import Typography from "../../Components/Typography";
import { RADII, SHADOWS } from "../../Config/theme";
import { useEntranceStyle } from "../../Hooks/useEntranceStyle";
import { createThemedStyles } from "../../Hooks/useTheme";

const QuantityBadge = ({ quantity }) => {
    const styles = useStyles();
    const entranceStyle = useEntranceStyle({ opacity: 1, scale: 0.6 });
    return (
        <Animated.View style={[styles.badge, entranceStyle]}>
            <Typography weight="bold" color="onQuantityBadge">
                {quantity}
            </Typography>
        </Animated.View>
    );
};

export default QuantityBadge;

const useStyles = createThemedStyles(colors => ({
    badge: {
        minWidth: 28,
        minHeight: 28,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: 6,
        borderRadius: RADII.pill,
        backgroundColor: colors.quantityBadge,
        boxShadow: SHADOWS.card,
    },
}));
