import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES, SPACING } from "../Config/theme";
import { useLayout } from "../Hooks/useLayout";
import { createThemedStyles } from "../Hooks/useTheme";

const HeaderBar = ({ children }) => {
    const styles = useStyles();
    const { top, left, right } = useSafeAreaInsets();
    const { isShort } = useLayout();
    return (
        <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <View style={[styles.row, isShort && styles.shortRow]}>{children}</View>
        </View>
    );
};

export default HeaderBar;

const useStyles = createThemedStyles(colors => ({
    bar: { backgroundColor: colors.header },
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.xs,
        height: SIZES.header,
        paddingHorizontal: SPACING.sm,
    },
    shortRow: { height: 52 },
}));
