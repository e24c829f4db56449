import { View } from "react-native";
import { RADII, SPACING } from "../Config/theme";
import { useLayout } from "../Hooks/useLayout";
import { createThemedStyles } from "../Hooks/useTheme";
import Button from "./Button";
import Icon from "./Icon";
import Illustration from "./Illustration";
import ScrollPage from "./ScrollPage";
import Typography from "./Typography";

/** An `illustration` or `icon`, an explanation and the next step. It fills a screen unless `isInline`. */
const EmptyState = ({
    illustration,
    icon,
    title,
    message,
    actionLabel,
    isBusy,
    isInline = false,
    onAction,
    children,
}) => {
    const styles = useStyles();
    const { isShort, isFlat } = useLayout();
    // The next step must be visible without scrolling, so the picture gives way first.
    const hasRoomForPicture = !isFlat && !(isShort && children);
    const content = (
        <View style={styles.content}>
            {hasRoomForPicture && illustration && <Illustration name={illustration} />}
            {hasRoomForPicture && icon && (
                <View style={styles.iconCircle}>
                    <Icon name={icon} size={36} color="onPrimaryContainer" />
                </View>
            )}
            <View style={styles.text}>
                <Typography
                    role="heading"
                    variant={isInline || isShort ? "heading" : "title"}
                    align="center"
                >
                    {title}
                </Typography>
                {message && (
                    <Typography color="onSurfaceVariant" align="center">
                        {message}
                    </Typography>
                )}
            </View>
            {children}
            {onAction && <Button label={actionLabel} isBusy={isBusy} onPress={onAction} />}
        </View>
    );
    return isInline ? content : <ScrollPage>{content}</ScrollPage>;
};

export default EmptyState;

const useStyles = createThemedStyles(colors => ({
    content: {
        flexGrow: 1,
        justifyContent: "center",
        alignSelf: "center",
        width: "100%",
        maxWidth: 420,
        gap: SPACING.lg,
        padding: SPACING.md,
    },
    iconCircle: {
        alignSelf: "center",
        padding: 18,
        borderRadius: RADII.pill,
        backgroundColor: colors.primaryContainer,
    },
    text: { gap: SPACING.xs },
}));
