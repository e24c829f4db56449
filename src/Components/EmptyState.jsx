import { StyleSheet, View } from "react-native";
import { RADII, SIZES, SPACING, TONES } from "../Config/theme";
import { useLayout } from "../Hooks/useLayout";
import { useColors } from "../Hooks/useTheme";
import Button from "./Button";
import Icon from "./Icon";
import Illustration from "./Illustration";
import { layout } from "./layoutStyles";
import ScrollPage from "./ScrollPage";
import Typography from "./Typography";

/**
 * An `illustration`, or an `icon` in `tone`, with an explanation and the next step. It fills a
 * screen unless `isInline`.
 */
const EmptyState = ({
    illustration,
    icon,
    tone = "tonal",
    title,
    message,
    actionLabel,
    isInline = false,
    onAction,
    children,
}) => {
    const colors = useColors();
    const { isShort, isLandscapePhone } = useLayout();
    const { background, foreground } = TONES[tone];

    const picture = illustration ? (
        <Illustration name={illustration} />
    ) : (
        <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
            <Icon name={icon} size={36} color={foreground} />
        </View>
    );
    const explanation = (
        <View style={styles.explanation}>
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
    );
    const button = onAction && <Button label={actionLabel} onPress={onAction} />;

    // The button must be visible without scrolling, so a short screen omits the illustration.
    const content =
        isLandscapePhone && children ? (
            <View style={[styles.content, styles.columns]}>
                <View style={layout.fill}>{children}</View>
                <View style={[layout.fill, layout.stack]}>
                    {explanation}
                    {button}
                </View>
            </View>
        ) : (
            <View style={styles.content}>
                {!isLandscapePhone && !(isShort && children) && picture}
                {explanation}
                {children}
                {button}
            </View>
        );
    return isInline ? content : <ScrollPage>{content}</ScrollPage>;
};

export default EmptyState;

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        justifyContent: "center",
        alignSelf: "center",
        width: "100%",
        maxWidth: 420,
        gap: SPACING.lg,
        padding: SPACING.md,
    },
    columns: {
        flexDirection: "row",
        alignItems: "center",
        maxWidth: SIZES.maxContentWidth,
        gap: SPACING.xl,
    },
    iconCircle: { alignSelf: "center", padding: 18, borderRadius: RADII.pill },
    explanation: { gap: SPACING.xs },
});
