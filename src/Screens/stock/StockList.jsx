import { useState } from "react";
import { View } from "react-native";
import BroughtFilterChip from "../../Components/BroughtFilterChip";
import { layout } from "../../Components/layoutStyles";
import ListPage from "../../Components/ListPage";
import NoSearchResults from "../../Components/NoSearchResults";
import SearchBox from "../../Components/SearchBox";
import { formatLineSummary } from "../../Domain/formatting";
import { matchesSearchText } from "../../Domain/search";
import { applyBroughtFilter, isBroughtInStock } from "../../Domain/stockFilters";
import CarryOverOffer from "./CarryOverOffer";
import StockCard from "./StockCard";
import StockSheets from "./StockSheets";

const StockList = ({ event, stockLevels, levelsByProductId }) => {
    const [searchText, setSearchText] = useState("");
    // The open sheet, as `{ name, productId }`.
    const [sheet, setSheet] = useState(null);

    const { hasBroughtFilter, filteredLevels } = applyBroughtFilter(stockLevels, {
        isBrought: isBroughtInStock,
        isOn: event.broughtFilterOn,
    });
    const visibleLevels = filteredLevels.filter(level =>
        matchesSearchText(level.product, searchText),
    );

    const describeComponents = ({ components }) =>
        formatLineSummary(
            components.map(({ productId, quantity }) => ({
                name: levelsByProductId.get(productId).product.name,
                quantity,
            })),
        );

    const header = (
        <>
            <View style={layout.row}>
                <SearchBox value={searchText} onChange={setSearchText} style={layout.fill} />
                {hasBroughtFilter && <BroughtFilterChip event={event} />}
            </View>
            {!stockLevels.some(level => level.hasMovements) && (
                <CarryOverOffer eventId={event.id} />
            )}
        </>
    );

    return (
        <>
            <ListPage
                items={visibleLevels}
                getKey={level => level.product.id}
                getItemType={level => level.product.kind}
                renderItem={level => (
                    <StockCard
                        stockLevel={level}
                        setContents={describeComponents(level.product)}
                        onOpenSheet={setSheet}
                    />
                )}
                header={header}
                empty={NoSearchResults}
            />
            {sheet && (
                <StockSheets
                    sheetName={sheet.name}
                    eventId={event.id}
                    stockLevel={levelsByProductId.get(sheet.productId)}
                    visibleLevels={visibleLevels}
                    onOpenSheet={setSheet}
                />
            )}
        </>
    );
};

export default StockList;
