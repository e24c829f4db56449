import { View } from "react-native";
import { RADII, SIZES } from "../Config/theme";
import { useLayout } from "../Hooks/useLayout";
import { useLocalizer } from "../Hooks/useLocalizer";
import { createThemedStyles } from "../Hooks/useTheme";
import Icon from "./Icon";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

const KEY_ROWS = [
    ["1", "2", "3"],
    ["4", "5", "6"],
    ["7", "8", "9"],
    ["00", "0", "backspace"],
];
const LANDSCAPE_KEY_ROWS = [
    ["1", "2", "3", "4", "5", "backspace"],
    ["6", "7", "8", "9", "0", "00"],
];

/** `onPressKey` receives a key for applyKeypadKey. */
const Keypad = ({ isDisabled, onPressKey }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const { isLandscapePhone, isShort } = useLayout();
    return (
        <View style={[styles.keypad, isDisabled && styles.disabled]}>
            {(isLandscapePhone ? LANDSCAPE_KEY_ROWS : KEY_ROWS).map(keys => (
                <View key={keys[0]} style={styles.row}>
                    {keys.map(key => (
                        <TouchTarget
                            key={key}
                            aria-label={key === "backspace" ? t("common.deleteDigit") : key}
                            disabled={isDisabled}
                            onPress={() => onPressKey(key)}
                            style={[styles.key, isShort && styles.shortKey]}
                        >
                            {key === "backspace" ? (
                                <Icon name="backspace-outline" size={22} color="onSurface" />
                            ) : (
                                <Typography variant="title" weight="medium">
                                    {key}
                                </Typography>
                            )}
                        </TouchTarget>
                    ))}
                </View>
            ))}
        </View>
    );
};

export default Keypad;

const useStyles = createThemedStyles(colors => ({
    keypad: { gap: SIZES.keyGap },
    disabled: { opacity: 0.5 },
    row: { flexDirection: "row", gap: SIZES.keyGap },
    key: {
        flex: 1,
        height: SIZES.key,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.control,
        backgroundColor: colors.key,
    },
    shortKey: { height: SIZES.touchTarget },
}));
