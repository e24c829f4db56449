import { StyleSheet, View } from "react-native";
import Field from "../../Components/Field";
import Icon from "../../Components/Icon";
import TouchTarget from "../../Components/TouchTarget";
import { RADII, SIZES, TAG_COLORS } from "../../Config/theme";
import { useLayout } from "../../Hooks/useLayout";
import { useLocalizer } from "../../Hooks/useLocalizer";

const COLOR_ENTRIES = Object.entries(TAG_COLORS);
/** The row reaches this far into the card's padding, so that eight targets fit a 390 pt screen. */
const ROW_OVERHANG = 9;

const ColorField = ({ value, onChange }) => {
    const { t } = useLocalizer();
    const { cardContentWidth } = useLayout();
    const fitsOneRow =
        cardContentWidth + 2 * ROW_OVERHANG >= COLOR_ENTRIES.length * SIZES.touchTarget;
    return (
        <Field label={t("catalogue.colorTag")}>
            <View role="radiogroup" aria-label={t("catalogue.colorTag")} style={styles.row}>
                {COLOR_ENTRIES.map(([colorName, color]) => {
                    const isSelected = color === value.toUpperCase();
                    return (
                        <TouchTarget
                            key={color}
                            role="radio"
                            aria-label={t(`catalogue.colors.${colorName}`)}
                            aria-checked={isSelected}
                            onPress={() => onChange(color)}
                            style={[styles.target, !fitsOneRow && styles.quarterTarget]}
                        >
                            <View style={[styles.swatch, { backgroundColor: color }]}>
                                {isSelected && <Icon name="check" color="onColor" />}
                            </View>
                        </TouchTarget>
                    );
                })}
            </View>
        </Field>
    );
};

export default ColorField;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -ROW_OVERHANG },
    target: {
        width: SIZES.touchTarget,
        height: SIZES.touchTarget,
        alignItems: "center",
        justifyContent: "center",
    },
    quarterTarget: { width: "25%" },
    swatch: {
        width: 34,
        height: 34,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.pill,
    },
});
