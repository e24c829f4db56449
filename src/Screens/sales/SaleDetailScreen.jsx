import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import TitleHeader from "../../Components/TitleHeader";
import { useSale } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import SaleActions from "./SaleActions";
import SaleReceipt from "./SaleReceipt";

const SaleDetailScreen = ({ route }) => {
    const { t } = useLocalizer();
    const saleQuery = useSale(route.params.saleId);
    return (
        <Screen header={<TitleHeader title={t("sales.detailTitle")} />}>
            <QueryView query={saleQuery}>
                {sale => (
                    <>
                        <SaleReceipt sale={sale} />
                        {sale.status === "completed" && <SaleActions sale={sale} />}
                    </>
                )}
            </QueryView>
        </Screen>
    );
};

export default SaleDetailScreen;
