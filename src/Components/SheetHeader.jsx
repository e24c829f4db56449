import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { RADII, SPACING } from "../Config/theme";
import { useLocalizer } from "../Hooks/useLocalizer";
import { createThemedStyles } from "../Hooks/useTheme";
import IconButton from "./IconButton";
import Typography from "./Typography";

const CLOSING_SWIPE_DISTANCE = 32;

const SheetHeader = ({ title, action, onClose }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const swipeGesture = usePanGesture({
        activeOffsetY: CLOSING_SWIPE_DISTANCE,
        disableReanimated: true,
        onActivate: () => onClose(),
    });
    return (
        <GestureDetector gesture={swipeGesture}>
            <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                    <Typography
                        role="heading"
                        variant="subtitle"
                        numberOfLines={2}
                        style={styles.title}
                    >
                        {title}
                    </Typography>
                    {action}
                    <IconButton icon="close" label={t("common.close")} onPress={onClose} />
                </View>
            </View>
        </GestureDetector>
    );
};

export default SheetHeader;

const useStyles = createThemedStyles(colors => ({
    header: { paddingTop: 6, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
    handle: {
        width: 36,
        height: 4,
        alignSelf: "center",
        borderRadius: RADII.pill,
        backgroundColor: colors.outline,
        opacity: 0.6,
    },
    titleRow: { flexDirection: "row", alignItems: "center" },
    title: { flex: 1, marginVertical: SPACING.sm },
}));
