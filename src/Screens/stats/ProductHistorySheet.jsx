import { StyleSheet, View } from "react-native";
import Badge from "../../Components/Badge";
import Divider from "../../Components/Divider";
import { layout } from "../../Components/layoutStyles";
import ListRow from "../../Components/ListRow";
import Note from "../../Components/Note";
import ProductRow from "../../Components/ProductRow";
import ProgressBar from "../../Components/ProgressBar";
import QueryErrorDialog from "../../Components/QueryErrorDialog";
import Sheet from "../../Components/Sheet";
import ShowMoreButton from "../../Components/ShowMoreButton";
import { SPACING } from "../../Config/theme";
import { formatLocalTime, getLocalIsoDate } from "../../Domain/dates";
import { formatCount, formatPercent } from "../../Domain/formatting";
import { useProductHistory } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useRowLimit } from "../../Hooks/useRowLimit";

const ProductHistorySheet = ({ product, onClose }) => {
    const { t, formatAmount, formatIsoDate, formatDateTime } = useLocalizer();
    const historyQuery = useProductHistory(product.id);
    const rowLimit = useRowLimit(historyQuery.data ?? []);

    if (!historyQuery.isSuccess) {
        return <QueryErrorDialog query={historyQuery} onClose={onClose} />;
    }

    const formatSaleTime = (sale, event) =>
        getLocalIsoDate(sale) === event.date
            ? formatLocalTime(sale)
            : formatDateTime(sale, "monthDay");

    const renderResult = ({ event, stockedCount, soldCount, sellThrough, sellOutSale }) => (
        <View key={event.id} style={styles.result}>
            <ListRow
                title={event.name}
                description={formatIsoDate(event.date)}
                details={
                    <View style={layout.wrap}>
                        <Note color="onSurface">
                            {t(stockedCount > 0 ? "stats.soldOfStocked" : "stats.sold", {
                                sold: formatCount(soldCount),
                                stocked: formatCount(stockedCount),
                            })}
                        </Note>
                        {sellOutSale && (
                            <Badge
                                tone="success"
                                label={t("stats.soldOutAt", {
                                    time: formatSaleTime(sellOutSale, event),
                                })}
                            />
                        )}
                    </View>
                }
                value={formatPercent(sellThrough)}
            />
            <ProgressBar ratio={sellThrough ?? 0} />
        </View>
    );

    return (
        <Sheet title={t("stats.productHistory")} onClose={onClose}>
            <View>
                <ProductRow product={product} description={formatAmount(product.price)} />
                <Divider />
                {rowLimit.visibleRows.map(renderResult)}
            </View>
            <ShowMoreButton rowLimit={rowLimit} />
        </Sheet>
    );
};

export default ProductHistorySheet;

const styles = StyleSheet.create({
    result: { paddingBottom: SPACING.md },
});
