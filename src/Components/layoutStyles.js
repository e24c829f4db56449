import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "../Config/theme";

/** The arrangements that most components need. */
export const layout = StyleSheet.create({
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    shrink: { flexShrink: 1 },
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
    wideRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
    wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
    stack: { gap: SPACING.md },
    tightStack: { gap: SPACING.sm },
    /** A centred column with the screen's side margins. */
    page: {
        width: "100%",
        maxWidth: SIZES.maxContentWidth,
        alignSelf: "center",
        paddingHorizontal: SPACING.md,
    },
});
