import { StyleSheet, View } from "react-native";
import { RADII, SIZES, TONES } from "../Config/theme";
import { useColors } from "../Hooks/useTheme";
import Icon from "./Icon";
import TouchTarget from "./TouchTarget";

const IconButton = ({ icon, label, tone = "plainNeutral", iconSize = 22, isDisabled, onPress }) => {
    const colors = useColors();
    const { background, foreground } = TONES[tone];
    return (
        <TouchTarget
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.target, isDisabled && styles.disabled]}
        >
            <View style={[styles.circle, { backgroundColor: colors[background] }]}>
                <Icon name={icon} size={iconSize} color={foreground} />
            </View>
        </TouchTarget>
    );
};

export default IconButton;

const styles = StyleSheet.create({
    target: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: 4 },
    circle: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
    disabled: { opacity: 0.4 },
});
