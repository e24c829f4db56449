import orderBy from "lodash/orderBy";
import Card from "../../Components/Card";
import { formatCount } from "../../Domain/formatting";
import { useLocalizer } from "../../Hooks/useLocalizer";
import HorizontalBarChart from "./HorizontalBarChart";

const ItemChartCard = ({ items }) => {
    const { t } = useLocalizer();
    const bars = items.map(({ product, unitCount }) => ({
        key: product.id,
        label: product.name,
        value: unitCount,
        figure: formatCount(unitCount),
    }));
    return (
        <Card title={t("stats.unitsPerItem")}>
            <HorizontalBarChart bars={orderBy(bars, bar => bar.value, "desc")} />
        </Card>
    );
};

export default ItemChartCard;
