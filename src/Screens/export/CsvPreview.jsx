import { View } from "react-native";
import Note from "../../Components/Note";
import QueryView from "../../Components/QueryView";
import Typography from "../../Components/Typography";
import { SPACING } from "../../Config/theme";
import { useExportRowPreview } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createThemedStyles } from "../../Hooks/useTheme";
import { CSV_COLUMNS } from "../../Reports/csv";
import WidePreviewCard from "./WidePreviewCard";

const PREVIEW_ROW_COUNT = 10;

const CsvPreview = ({ report }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const previewQuery = useExportRowPreview({
        eventId: report.event?.id ?? null,
        limit: PREVIEW_ROW_COUNT,
    });

    // Laid out by column, so that each one is as wide as its longest cell.
    const renderColumn = (column, rows) => (
        <View key={column}>
            <Typography
                variant="caption"
                weight="semiBold"
                color="onPrimaryContainer"
                style={[styles.cell, styles.headerCell]}
            >
                {column}
            </Typography>
            {rows.map((row, index) => (
                <Typography
                    key={index}
                    variant="caption"
                    numberOfLines={1}
                    style={[styles.cell, index % 2 === 1 && styles.stripedCell]}
                >
                    {row[column]}
                </Typography>
            ))}
        </View>
    );

    return (
        <QueryView isInline query={previewQuery}>
            {({ rows, rowCount }) => (
                <>
                    <WidePreviewCard>
                        <View style={styles.columns}>
                            {CSV_COLUMNS.map(column => renderColumn(column, rows))}
                        </View>
                    </WidePreviewCard>
                    <Note align="center">
                        {t("export.rowCount", { count: rowCount, shownCount: rows.length })}
                    </Note>
                </>
            )}
        </QueryView>
    );
};

export default CsvPreview;

const useStyles = createThemedStyles(colors => ({
    columns: { flexDirection: "row" },
    cell: { paddingHorizontal: SPACING.sm, paddingVertical: 6 },
    headerCell: { backgroundColor: colors.primaryContainer },
    stripedCell: { backgroundColor: colors.background },
}));
