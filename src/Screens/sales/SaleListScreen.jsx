import EmptyState from "../../Components/EmptyState";
import ListCardItem from "../../Components/ListCardItem";
import ListPage from "../../Components/ListPage";
import QueryView from "../../Components/QueryView";
import SaleRow from "../../Components/SaleRow";
import Screen from "../../Components/Screen";
import SectionTitle from "../../Components/SectionTitle";
import TitleHeader from "../../Components/TitleHeader";
import { useSales } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { formatEventCaption } from "../../Reports/salesDocument";
import { useSelectedEvent } from "../../Stores/eventStore";

const SaleListScreen = ({ navigation }) => {
    const localizer = useLocalizer();
    const { t } = localizer;
    const event = useSelectedEvent();
    const salesQuery = useSales({ eventId: event.id });
    return (
        <Screen header={<TitleHeader title={t("sales.listTitle")} />}>
            <QueryView query={salesQuery}>
                {sales =>
                    sales.length === 0 ? (
                        <EmptyState
                            illustration="table"
                            title={t("sales.emptyTitle")}
                            message={t("sales.emptyMessage")}
                            actionLabel={t("sales.goToRegister")}
                            onAction={navigation.goBack}
                        />
                    ) : (
                        <ListPage
                            items={sales}
                            getKey={sale => sale.id}
                            header={
                                <SectionTitle>{formatEventCaption(event, localizer)}</SectionTitle>
                            }
                            renderItem={(sale, index) => (
                                <ListCardItem index={index} count={sales.length}>
                                    <SaleRow sale={sale} eventDate={event.date} />
                                </ListCardItem>
                            )}
                        />
                    )
                }
            </QueryView>
        </Screen>
    );
};

export default SaleListScreen;
