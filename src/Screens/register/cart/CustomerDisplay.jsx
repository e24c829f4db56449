import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import GradientBackground from "../../../Components/GradientBackground";
import { layout } from "../../../Components/layoutStyles";
import Portal from "../../../Components/Portal";
import Typography from "../../../Components/Typography";
import { SIZES, SPACING } from "../../../Config/theme";
import { calculateLineTotal } from "../../../Domain/sales";
import { useBackButton } from "../../../Hooks/useBackButton";
import { useLayout } from "../../../Hooks/useLayout";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { createThemedStyles } from "../../../Hooks/useTheme";

/** The width of one digit of the total, in points. */
const TOTAL_DIGIT_WIDTH = 46;

/** The lines and the total, upside down for the buyer across the table. Any tap returns. */
const CustomerDisplay = ({ checkout: { lines, total }, onClose }) => {
    const styles = useStyles();
    const { t, formatAmount } = useLocalizer();
    const { width } = useLayout();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const totalText = formatAmount(total);
    useBackButton(onClose);
    return (
        <Portal>
            <GradientBackground />
            <ScrollView contentContainerStyle={layout.grow}>
                <Pressable
                    role="button"
                    aria-label={`${t("common.total")} ${totalText}, ${t("register.tapToReturn")}`}
                    onPress={onClose}
                    style={[
                        layout.grow,
                        {
                            paddingTop: top,
                            paddingBottom: bottom,
                            paddingLeft: left,
                            paddingRight: right,
                        },
                    ]}
                >
                    <View style={styles.rotated}>
                        <View style={styles.total}>
                            <Typography variant="title" color="onColor">
                                {t("common.total")}
                            </Typography>
                            <Typography
                                variant="hero"
                                color="onColor"
                                fitLength={
                                    (Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.xl) /
                                    TOTAL_DIGIT_WIDTH
                                }
                            >
                                {totalText}
                            </Typography>
                        </View>
                        {lines.map((line, index) => (
                            <View key={index} style={layout.wideRow}>
                                <Typography
                                    variant="title"
                                    weight="medium"
                                    color="onColor"
                                    style={layout.fill}
                                >
                                    {`${line.product.name} × ${line.quantity}`}
                                </Typography>
                                <Typography variant="amount" color="onColor" fitLength={9}>
                                    {formatAmount(calculateLineTotal(line))}
                                </Typography>
                            </View>
                        ))}
                    </View>
                    <Typography color="onColor" align="center" style={styles.hint}>
                        {t("register.tapToReturn")}
                    </Typography>
                </Pressable>
            </ScrollView>
        </Portal>
    );
};

export default CustomerDisplay;

const useStyles = createThemedStyles(colors => ({
    rotated: {
        flexGrow: 1,
        justifyContent: "center",
        alignSelf: "center",
        width: "100%",
        maxWidth: SIZES.maxContentWidth,
        gap: SPACING.md,
        padding: SPACING.xl,
        transform: [{ rotate: "180deg" }],
    },
    total: {
        alignItems: "center",
        marginBottom: SPACING.sm,
        paddingBottom: SPACING.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.onColor,
    },
    hint: { paddingBottom: SPACING.lg },
}));
