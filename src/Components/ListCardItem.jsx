import { View } from "react-native";
import { RADII, SPACING } from "../Config/theme";
import { createThemedStyles } from "../Hooks/useTheme";
import Divider from "./Divider";

/** Row `index` of `count` in a virtualised list whose rows together look like one ListCard. */
const ListCardItem = ({ index, count, children }) => {
    const styles = useStyles();
    return (
        <View
            style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}
        >
            {index > 0 && <Divider />}
            {children}
        </View>
    );
};

export default ListCardItem;

const useStyles = createThemedStyles(colors => ({
    item: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
    first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
