import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";
import { layout } from "./layoutStyles";

/** Holds a stack screen's main action at the bottom of the screen. */
const BottomBar = ({ children }) => {
    const styles = useStyles();
    const { bottom, left, right } = useSafeAreaInsets();
    // The background reaches through the side insets that Screen adds.
    const insetStyle = {
        marginLeft: -left,
        marginRight: -right,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: Math.max(bottom, SPACING.md),
    };
    return (
        <View style={[styles.bar, insetStyle]}>
            <View style={[layout.page, layout.tightStack]}>{children}</View>
        </View>
    );
};

export default BottomBar;

const useStyles = createThemedStyles(colors => ({
    bar: {
        paddingTop: 10,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface,
    },
}));
