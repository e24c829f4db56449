import { View } from "react-native";
import Icon from "../Components/Icon";
import TouchTarget from "../Components/TouchTarget";
import Typography from "../Components/Typography";
import { RADII, SIZES, SPACING } from "../Config/theme";
import { useLayout } from "../Hooks/useLayout";
import { useLocalizer } from "../Hooks/useLocalizer";
import { createThemedStyles } from "../Hooks/useTheme";

const TABS = {
    Register: { icon: "cash-register", labelKey: "register.title" },
    Stock: { icon: "package-variant-closed", labelKey: "stock.title" },
    Stats: { icon: "chart-bar", labelKey: "stats.title" },
    Settings: { icon: "cog-outline", labelKey: "settings.title" },
};

const TabBar = ({ state, navigation, insets }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const { isShort, isLandscapePhone } = useLayout();
    const safePadding = {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };
    return (
        <View role="tablist" style={[styles.bar, safePadding]}>
            {state.routes.map((route, index) => {
                const { icon, labelKey } = TABS[route.name];
                const isSelected = index === state.index;
                const color = isSelected ? "onPrimaryContainer" : "onSurfaceVariant";
                return (
                    <TouchTarget
                        key={route.key}
                        role="tab"
                        aria-label={t(labelKey)}
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(route.name)}
                        style={[
                            styles.tab,
                            isShort && styles.shortTab,
                            isLandscapePhone && styles.landscapeTab,
                        ]}
                    >
                        <View
                            style={[
                                styles.indicator,
                                isLandscapePhone && styles.landscapeIndicator,
                                isSelected && styles.selectedIndicator,
                            ]}
                        >
                            <Icon name={icon} size={22} color={color} />
                        </View>
                        <Typography
                            variant="micro"
                            weight={isSelected ? "semiBold" : "medium"}
                            color={color}
                        >
                            {t(labelKey)}
                        </Typography>
                    </TouchTarget>
                );
            })}
        </View>
    );
};

export default TabBar;

const useStyles = createThemedStyles(colors => ({
    bar: {
        flexDirection: "row",
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, height: 62 },
    shortTab: { gap: 0, height: 54 },
    landscapeTab: { flexDirection: "row", gap: SPACING.xs, height: SIZES.touchTarget },
    indicator: {
        width: 58,
        height: 30,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
    },
    landscapeIndicator: { width: 40 },
    selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
