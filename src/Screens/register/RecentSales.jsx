import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import { layout } from "../../Components/layoutStyles";
import ListCard from "../../Components/ListCard";
import Note from "../../Components/Note";
import QueryView from "../../Components/QueryView";
import SaleRow from "../../Components/SaleRow";
import Typography from "../../Components/Typography";
import { SIZES, SPACING } from "../../Config/theme";
import { useSales } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { CELL_PADDING } from "./gridLayout";

const RECENT_SALE_COUNT = 5;

const RecentSales = ({ event }) => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const salesQuery = useSales({ eventId: event.id, limit: RECENT_SALE_COUNT });
    return (
        <View style={styles.section}>
            <View style={[layout.row, styles.titleRow]}>
                <Typography role="heading" variant="heading" style={layout.fill}>
                    {t("register.recentSales")}
                </Typography>
                {salesQuery.data?.length > 0 && (
                    <Button
                        size="small"
                        tone="plain"
                        label={t("register.seeAll")}
                        onPress={() => navigation.navigate("SaleList")}
                    />
                )}
            </View>
            <QueryView isInline query={salesQuery}>
                {sales => (
                    <ListCard>
                        {sales.map(sale => (
                            <SaleRow key={sale.id} sale={sale} eventDate={event.date} />
                        ))}
                        {sales.length === 0 && (
                            <Note style={styles.empty}>{t("sales.emptyMessage")}</Note>
                        )}
                    </ListCard>
                )}
            </QueryView>
        </View>
    );
};

export default RecentSales;

const styles = StyleSheet.create({
    section: { paddingHorizontal: CELL_PADDING },
    titleRow: { minHeight: SIZES.touchTarget, paddingLeft: SPACING.xs },
    empty: { paddingVertical: SPACING.lg },
});
