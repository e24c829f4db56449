import NoProductsState from "../../Components/NoProductsState";
import QueryView from "../../Components/QueryView";
import { isListedInStock } from "../../Domain/stockFilters";
import { indexStockLevels } from "../../Domain/stockLevels";
import { useStockLevels } from "../../Hooks/queries";
import StockList from "./StockList";

const EventStock = ({ event }) => {
    const stockLevelsQuery = useStockLevels(event.id);
    return (
        <QueryView query={stockLevelsQuery}>
            {stockLevels =>
                stockLevels.some(isListedInStock) ? (
                    <StockList
                        event={event}
                        stockLevels={stockLevels.filter(isListedInStock)}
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
