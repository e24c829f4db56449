import { StyleSheet, View } from "react-native";
import CountBox from "../../Components/CountBox";
import FieldError from "../../Components/FieldError";
import IconTile from "../../Components/IconTile";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import Typography from "../../Components/Typography";
import { SPACING } from "../../Config/theme";
import { SMALLEST_YEN_NOTE } from "../../Domain/cash";
import { useLayout } from "../../Hooks/useLayout";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** `quantity` is the parsed value of `field`, or null. */
const DenominationRow = ({ denomination, quantity, field }) => {
    const { formatAmount } = useLocalizer();
    const { isNarrow } = useLayout();
    const label = formatAmount(denomination);
    return (
        <View style={styles.row}>
            <View style={layout.row}>
                {!isNarrow && (
                    <IconTile icon={denomination >= SMALLEST_YEN_NOTE ? "cash" : "circle-double"} />
                )}
                <Typography weight="semiBold" style={styles.denomination}>
                    {label}
                </Typography>
                <Note aria-hidden>×</Note>
                <CountBox label={label} {...field} />
                <Typography variant="label" align="right" maxDisplayWidth={9} style={layout.fill}>
                    {quantity === null ? "" : formatAmount(denomination * quantity)}
                </Typography>
            </View>
            {field.error && <FieldError message={field.error} align="center" />}
        </View>
    );
};

export default DenominationRow;

const styles = StyleSheet.create({
    row: { paddingVertical: 5 },
    denomination: { flex: 0.8, paddingLeft: SPACING.xs },
});
