import { View } from "react-native";
import Sortable from "react-native-sortables";
import Icon from "../../Components/Icon";
import { layout } from "../../Components/layoutStyles";
import ProductThumbnail from "../../Components/ProductThumbnail";
import Typography from "../../Components/Typography";
import { RADII, SHADOWS, SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createThemedStyles } from "../../Hooks/useTheme";

const MOVE_OFFSETS = { moveUp: -1, moveDown: 1 };

/** `onMove` receives -1 or 1 from the accessibility actions that replace dragging. */
const SortableProductRow = ({ product, onMove }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    return (
        <View
            accessible
            role="listitem"
            aria-label={product.name}
            accessibilityActions={Object.keys(MOVE_OFFSETS).map(name => ({
                name,
                label: t(`catalogue.${name}`),
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
                onMove(MOVE_OFFSETS[nativeEvent.actionName])
            }
            style={[layout.wideRow, styles.row]}
        >
            <ProductThumbnail product={product} />
            <Typography variant="label" numberOfLines={2} style={layout.fill}>
                {product.name}
            </Typography>
            <Sortable.Handle style={styles.handle}>
                <Icon name="drag-horizontal-variant" size={24} />
            </Sortable.Handle>
        </View>
    );
};

export default SortableProductRow;

const useStyles = createThemedStyles(colors => ({
    row: {
        paddingLeft: SPACING.sm,
        borderRadius: RADII.control,
        backgroundColor: colors.surface,
        boxShadow: SHADOWS.card,
    },
    handle: { width: 56, height: 56, alignItems: "center", justifyContent: "center" },
}));
