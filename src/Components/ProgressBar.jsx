import clamp from "lodash/clamp";
import { View } from "react-native";
import { RADII } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";

/** `ratio` is from 0 to 1. With a `label` it is a progress bar, and without one decoration. */
const ProgressBar = ({ ratio, fillColor, label }) => {
    const styles = useStyles();
    const percent = Math.round(clamp(ratio, 0, 1) * 100);
    const accessibilityProps = label && {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": percent,
    };
    return (
        <View {...accessibilityProps} style={styles.track}>
            <View
                style={[
                    styles.fill,
                    { width: `${percent}%` },
                    fillColor && { backgroundColor: fillColor },
                ]}
            >
                {fillColor && <View style={[styles.fill, styles.highlight]} />}
            </View>
        </View>
    );
};

export default ProgressBar;

const useStyles = createThemedStyles(colors => ({
    track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
    fill: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.primary },
    highlight: { backgroundColor: colors.tagHighlight },
}));
