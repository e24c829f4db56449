import { View } from "react-native";
import { RADII, SHADOWS, SIZES } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

/** `options` holds `{ value, label }`. */
const SegmentedControl = ({ label, options, value, onChange }) => {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <TouchTarget
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={[styles.segment, isSelected && styles.selected]}>
                            <Typography
                                align="center"
                                weight={isSelected ? "semiBold" : "medium"}
                                color={isSelected ? "onSurface" : "onSurfaceVariant"}
                            >
                                {option.label}
                            </Typography>
                        </View>
                    </TouchTarget>
                );
            })}
        </View>
    );
};

export default SegmentedControl;

const useStyles = createThemedStyles(colors => ({
    track: { flexDirection: "row", borderRadius: RADII.control, backgroundColor: colors.track },
    target: { flex: 1, minHeight: SIZES.touchTarget, padding: 3 },
    segment: { flexGrow: 1, justifyContent: "center", borderRadius: RADII.control - 2 },
    selected: { backgroundColor: colors.raisedSurface, boxShadow: SHADOWS.card },
}));
