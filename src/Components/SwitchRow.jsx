import { View } from "react-native";
import { RADII } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";
import ListRow from "./ListRow";

/** The whole row is the touch target. */
const SwitchRow = ({ icon, title, description, value, isDisabled, onChange }) => {
    const styles = useStyles();
    return (
        <ListRow
            role="switch"
            aria-label={title}
            aria-checked={value}
            accessibilityHint={description}
            disabled={isDisabled}
            icon={icon}
            title={title}
            description={description}
            onPress={() => onChange(!value)}
            trailing={
                <View
                    style={[
                        styles.track,
                        value && styles.checkedTrack,
                        isDisabled && styles.disabled,
                    ]}
                >
                    <View style={[styles.thumb, value && styles.checkedThumb]} />
                </View>
            }
        />
    );
};

export default SwitchRow;

const useStyles = createThemedStyles(colors => ({
    track: { width: 46, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.outline },
    checkedTrack: { alignItems: "flex-end", backgroundColor: colors.primary },
    thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.onColor },
    checkedThumb: { backgroundColor: colors.onPrimary },
    disabled: { opacity: 0.4 },
}));
