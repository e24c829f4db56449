import { StyleSheet, View } from "react-native";
import { RADII, TONES } from "../Config/theme";
import { useColors } from "../Hooks/useTheme";
import Typography from "./Typography";

const Badge = ({ label, tone = "neutral", style }) => {
    const colors = useColors();
    const { background, foreground } = TONES[tone];
    return (
        <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
            <Typography variant="micro" weight="semiBold" color={foreground}>
                {label}
            </Typography>
        </View>
    );
};

export default Badge;

const styles = StyleSheet.create({
    badge: {
        maxWidth: "100%",
        paddingHorizontal: 7,
        paddingVertical: 1,
        borderRadius: RADII.control,
    },
});
