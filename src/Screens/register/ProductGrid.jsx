import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { FLASH_LIST_OPTIONS } from "../../Components/flashListOptions";
import NoSearchResults from "../../Components/NoSearchResults";
import { useLayout } from "../../Hooks/useLayout";
import EventActions from "./EventActions";
import { GRID_PADDING, layOutGrid } from "./gridLayout";
import ProductTile from "./ProductTile";
import QuantitySheet from "./QuantitySheet";
import RecentSales from "./RecentSales";
import { useCartActions } from "./useCartActions";

/** Lets the end of the list scroll clear of the notices over the cart panel. */
const NOTICE_CLEARANCE = 56;

const getProductId = stockLevel => stockLevel.product.id;

/** `productCount` sizes the tiles. A new `filterKey` scrolls back to the top. */
const ProductGrid = ({ event, stockLevels, productCount, filterKey }) => {
    const gridLayout = layOutGrid(useLayout(), productCount);
    const { tapProduct } = useCartActions();
    const [quantitySheetProduct, setQuantitySheetProduct] = useState(null);
    const listRef = useRef(null);

    useEffect(() => {
        listRef.current.scrollToTop({ animated: false });
    }, [filterKey]);

    return (
        <>
            <FlashList
                ref={listRef}
                data={stockLevels}
                numColumns={gridLayout.columnCount}
                keyExtractor={getProductId}
                renderItem={({ item }) => (
                    <ProductTile
                        stockLevel={item}
                        gridLayout={gridLayout}
                        onPress={tapProduct}
                        onLongPress={setQuantitySheetProduct}
                    />
                )}
                ListEmptyComponent={NoSearchResults}
                ListFooterComponent={
                    <>
                        <RecentSales event={event} />
                        <EventActions event={event} />
                    </>
                }
                keyboardShouldPersistTaps="always"
                {...FLASH_LIST_OPTIONS}
                contentContainerStyle={styles.content}
            />
            {quantitySheetProduct && (
                <QuantitySheet
                    product={quantitySheetProduct}
                    onClose={() => setQuantitySheetProduct(null)}
                />
            )}
        </>
    );
};

export default ProductGrid;

const styles = StyleSheet.create({
    content: { paddingHorizontal: GRID_PADDING, paddingBottom: NOTICE_CLEARANCE },
});
