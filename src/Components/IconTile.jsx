import { StyleSheet, View } from "react-native";
import { TONES } from "../Config/theme";
import { useColors } from "../Hooks/useTheme";
import Icon from "./Icon";

const IconTile = ({ icon, tone = "tonal" }) => {
    const colors = useColors();
    const { background, foreground } = TONES[tone];
    return (
        <View style={[styles.tile, { backgroundColor: colors[background] }]}>
            <Icon name={icon} color={foreground} />
        </View>
    );
};

export default IconTile;

const styles = StyleSheet.create({
    tile: {
        width: 36,
        height: 36,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: 10,
    },
});
