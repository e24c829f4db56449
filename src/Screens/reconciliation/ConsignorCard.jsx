import { View } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import Note from "../../Components/Note";
import ProductRow from "../../Components/ProductRow";
import Typography from "../../Components/Typography";
import { RADII, SPACING } from "../../Config/theme";
import { calculateOwedAmount } from "../../Domain/consignments";
import { useExportConsignorStatement } from "../../Hooks/useFileExports";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createThemedStyles } from "../../Hooks/useTheme";
import { buildConsignmentCounts } from "../../Reports/consignorStatement";

const ConsignorCard = ({ event, consignor }) => {
    const styles = useStyles();
    const localizer = useLocalizer();
    const { t, formatAmount } = localizer;
    const exportStatement = useExportConsignorStatement();
    const { consignorName, owedAmount, stockLevels } = consignor;
    const owedLabel = t("reports.columns.owedAmount");

    const renderStockLevel = stockLevel => (
        <View key={stockLevel.product.id}>
            <Divider />
            <ProductRow
                product={stockLevel.product}
                value={formatAmount(calculateOwedAmount(stockLevel))}
            />
            <View style={styles.counts}>
                {buildConsignmentCounts(stockLevel, localizer).map(({ label, value }) => (
                    <View
                        key={label}
                        accessible
                        aria-label={`${label} ${value}`}
                        style={styles.count}
                    >
                        <Note variant="micro" align="center">
                            {label}
                        </Note>
                        <Typography weight="semiBold">{value}</Typography>
                    </View>
                ))}
            </View>
        </View>
    );

    return (
        <Card title={consignorName}>
            <View accessible aria-label={`${owedLabel} ${formatAmount(owedAmount)}`}>
                <Note>{owedLabel}</Note>
                <Typography variant="amount">{formatAmount(owedAmount)}</Typography>
            </View>
            {stockLevels.map(renderStockLevel)}
            <Button
                size="small"
                tone="tonal"
                icon="export-variant"
                label={t("reconciliation.shareStatement")}
                aria-label={`${t("reconciliation.shareStatement")}: ${consignorName}`}
                isBusy={exportStatement.isPending}
                onPress={() =>
                    exportStatement.run({ event, consignor, destination: "share", localizer })
                }
            />
        </Card>
    );
};

export default ConsignorCard;

const useStyles = createThemedStyles(colors => ({
    counts: {
        flexDirection: "row",
        flexWrap: "wrap",
        rowGap: SPACING.sm,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.control,
        backgroundColor: colors.background,
    },
    count: { width: "25%", alignItems: "center" },
}));
