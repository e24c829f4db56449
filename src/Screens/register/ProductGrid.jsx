import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { FIXED_SCROLL_OFFSET } from "../../Components/ListPage";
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
    const { columnCount, ...tileLayout } = layOutGrid(useLayout(), productCount);
    const { tapProduct } = useCartActions();
    const [steppedProduct, setSteppedProduct] = useState(null);
    const listRef = useRef(null);

    useEffect(() => {
        listRef.current.scrollToTop({ animated: false });
    }, [filterKey]);

    return (
        <>
            <FlashList
                ref={listRef}
                data={stockLevels}
                numColumns={columnCount}
                keyExtractor={getProductId}
                renderItem={({ item }) => (
                    <ProductTile
                        stockLevel={item}
                        {...tileLayout}
                        onPress={tapProduct}
                        onLongPress={setSteppedProduct}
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
                maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
                contentContainerStyle={styles.content}
            />
            {steppedProduct && (
                <QuantitySheet product={steppedProduct} onClose={() => setSteppedProduct(null)} />
            )}
        </>
    );
};

export default ProductGrid;

const styles = StyleSheet.create({
    content: { paddingHorizontal: GRID_PADDING, paddingBottom: NOTICE_CLEARANCE },
});
