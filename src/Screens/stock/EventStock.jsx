import NoProductsState from "../../Components/NoProductsState";
import QueryView from "../../Components/QueryView";
import { indexStockLevels } from "../../Domain/stockLevels";
import { useStockLevels } from "../../Hooks/queries";
import StockList from "./StockList";

/** An archived product is listed only in events where it has movements or sales. */
const isListed = ({ product, hasMovements, soldCount }) =>
    !product.archived || soldCount > 0 || (hasMovements && product.kind === "single");

const EventStock = ({ event }) => {
    const stockLevelsQuery = useStockLevels(event.id);
    return (
        <QueryView query={stockLevelsQuery}>
            {stockLevels =>
                stockLevels.some(isListed) ? (
                    <StockList
                        event={event}
                        stockLevels={stockLevels.filter(isListed)}
                        levelsByProductId={indexStockLevels(stockLevels)}
                    />
                ) : (
                    <NoProductsState />
                )
            }
        </QueryView>
    );
};

export default EventStock;
