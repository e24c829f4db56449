import { useState } from "react";
import { View } from "react-native";
import Button from "../../../Components/Button";
import FixSaleDialog from "../../../Components/FixSaleDialog";
import Icon from "../../../Components/Icon";
import { layout } from "../../../Components/layoutStyles";
import Note from "../../../Components/Note";
import Typography from "../../../Components/Typography";
import { RADII, SPACING } from "../../../Config/theme";
import { useAnnouncement } from "../../../Hooks/useAnnouncement";
import { useLayout } from "../../../Hooks/useLayout";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { createThemedStyles } from "../../../Hooks/useTheme";

const SaleResult = ({ sale, style }) => {
    const styles = useStyles();
    const { t, formatAmount } = useLocalizer();
    const { isNarrow, isLandscapePhone } = useLayout();
    const isCompact = isNarrow || isLandscapePhone;
    const [isFixing, setIsFixing] = useState(false);
    const summary = t(`register.saleSummary.${sale.paymentMethod}`, {
        total: formatAmount(sale.total),
        received: formatAmount(sale.received),
    });
    const changeDue = t("register.changeDue", { amount: formatAmount(sale.change) });
    useAnnouncement(`${summary}, ${changeDue}`);
    return (
        <View style={[layout.row, styles.result, style]}>
            {!isCompact && <Icon name="check-circle" size={36} color="success" />}
            <View style={styles.text}>
                <Note>{summary}</Note>
                <Typography variant="amount" color="success" maxDisplayWidth={isCompact ? 10 : 12}>
                    {changeDue}
                </Typography>
            </View>
            <Button
                size="small"
                tone="surface"
                label={t("sales.fix")}
                onPress={() => setIsFixing(true)}
            />
            {isFixing && <FixSaleDialog sale={sale} onClose={() => setIsFixing(false)} />}
        </View>
    );
};

export default SaleResult;

const useStyles = createThemedStyles(colors => ({
    result: {
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.card,
        backgroundColor: colors.successContainer,
    },
    text: { flex: 1, paddingLeft: 2 },
}));
