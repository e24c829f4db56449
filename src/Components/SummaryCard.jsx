import { StyleSheet, View } from "react-native";
import GradientBackground from "./GradientBackground";
import { layout } from "./layoutStyles";
import { RADII, SPACING } from "../Config/theme";
import Typography from "./Typography";

const describeFigure = ({ label, value, note }) => [label, value, note].filter(Boolean).join(" ");

/** `figures` holds `{ label, value, note }`. The first one is the headline. */
const SummaryCard = ({ figures: [headline, ...details] }) => (
    <View style={styles.card}>
        <GradientBackground />
        <View accessible aria-label={describeFigure(headline)}>
            <Typography variant="caption" color="onColor">
                {headline.label}
            </Typography>
            <Typography variant="display" color="onColor" maxDisplayWidth={10}>
                {headline.value}
            </Typography>
        </View>
        <View style={styles.details}>
            {details.map(figure => (
                <View
                    key={figure.label}
                    accessible
                    aria-label={describeFigure(figure)}
                    style={layout.grow}
                >
                    <Typography variant="subtitle" color="onColor">
                        {figure.value}
                    </Typography>
                    <Typography variant="caption" color="onColor">
                        {figure.label}
                    </Typography>
                    {figure.note && (
                        <Typography variant="micro" weight="regular" color="onColor">
                            {figure.note}
                        </Typography>
                    )}
                </View>
            ))}
        </View>
    </View>
);

export default SummaryCard;

const styles = StyleSheet.create({
    card: {
        gap: SPACING.xs,
        paddingHorizontal: 18,
        paddingVertical: 14,
        borderRadius: RADII.card,
        overflow: "hidden",
    },
    details: {
        flexDirection: "row",
        flexWrap: "wrap",

        columnGap: SPACING.md,
        rowGap: SPACING.sm,
    },
});
