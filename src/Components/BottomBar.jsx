import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";
import { layout } from "./layoutStyles";

/** Holds a stack screen's main action under the thumb. */
const BottomBar = ({ children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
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
