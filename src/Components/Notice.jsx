import { StyleSheet, View } from "react-native";
import { RADII, SPACING, TONES } from "../Config/theme";
import { useColors } from "../Hooks/useTheme";
import Icon from "./Icon";
import { layout } from "./layoutStyles";
import Typography from "./Typography";

const Notice = ({ icon, message, tone = "warning", style, ...textProps }) => {
    const colors = useColors();
    const { background, foreground } = TONES[tone];
    return (
        <View style={[layout.row, styles.notice, { backgroundColor: colors[background] }, style]}>
            <Icon name={icon} size={18} color={foreground} />
            <Typography
                variant="caption"
                {...textProps}
                weight="semiBold"
                color={foreground}
                style={layout.fill}
            >
                {message}
            </Typography>
        </View>
    );
};

export default Notice;

const styles = StyleSheet.create({
    notice: { paddingHorizontal: SPACING.md, paddingVertical: 7, borderRadius: RADII.control },
});
