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
const TOTAL_DIGIT_WIDTH = 48;
const LINE_TOTAL_DIGIT_WIDTH = 16;
const MAX_LINE_TOTAL_DIGIT_COUNT = 7;

/** The lines and the total, upside down for the buyer across the table. Any tap returns. */
const CustomerDisplay = ({ checkout: { lines, total }, onClose }) => {
    const styles = useStyles();
    const { t, formatAmount } = useLocalizer();
    const { cardContentWidth, fontScale } = useLayout();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const totalText = formatAmount(total);
    useBackButton(onClose);

    // The longest line total sets the width and the scale of all, so that the columns align.
    const lineTotals = lines.map(line => formatAmount(calculateLineTotal(line)));
    const maxLength = Math.max(...lineTotals.map(lineTotal => lineTotal.length));
    const fittingScale = MAX_LINE_TOTAL_DIGIT_COUNT / maxLength;
    const lineTotalStyle = {
        minWidth: maxLength * Math.min(fontScale, fittingScale) * LINE_TOTAL_DIGIT_WIDTH,
    };

    const renderLine = (line, index) => (
        <View key={`${line.productId} ${line.isFree}`} style={layout.wideRow}>
            <Typography
                variant="title"
                weight="medium"
                color="onColor"
                numberOfLines={2}
                style={layout.fill}
            >
                {line.product.name}
            </Typography>
            <Typography variant="title" weight="regular" color="onColor">
                {`× ${line.quantity}`}
            </Typography>
            <Typography
                variant="amount"
                color="onColor"
                align="right"
                maxDisplayWidth={lineTotals[index].length * fittingScale}
                style={lineTotalStyle}
            >
                {lineTotals[index]}
            </Typography>
        </View>
    );

    return (
        <Portal>
            <GradientBackground />
            <Pressable
                role="button"
                aria-label={`${t("common.total")} ${totalText}, ${t("register.tapToReturn")}`}
                onPress={onClose}
                style={[
                    layout.fill,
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
                            maxDisplayWidth={cardContentWidth / TOTAL_DIGIT_WIDTH}
                        >
                            {totalText}
                        </Typography>
                    </View>
                    <ScrollView style={styles.lines}>
                        {/* A ScrollView inside a Pressable scrolls only if a child takes the touch. */}
                        <Pressable accessible={false} onPress={onClose} style={layout.stack}>
                            {lines.map(renderLine)}
                        </Pressable>
                    </ScrollView>
                </View>
                <Typography color="onColor" align="center" style={styles.hint}>
                    {t("register.tapToReturn")}
                </Typography>
            </Pressable>
        </Portal>
    );
};

export default CustomerDisplay;

const useStyles = createThemedStyles(colors => ({
    rotated: {
        flex: 1,
        justifyContent: "center",
        alignSelf: "center",
        width: "100%",
        maxWidth: SIZES.maxContentWidth,
        gap: SPACING.lg,
        padding: SPACING.lg,
        transform: [{ rotate: "180deg" }],
    },
    total: {
        alignItems: "center",
        paddingBottom: SPACING.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.onColor,
    },
    lines: { flexGrow: 0 },
    hint: { paddingBottom: SPACING.lg },
}));
