import { useDeferredValue } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { layout } from "../../Components/layoutStyles";
import PageNote from "../../Components/PageNote";
import { SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";
import SortableProductRow from "./SortableProductRow";
import { useProductMoves } from "./useProductMoves";

const FIRST_ROW_COUNT = 11;

const SortableProductList = ({ products }) => {
    const { t } = useLocalizer();
    // The grid mounts every row, so the rows below the first screen follow after the first paint.
    const mountedProducts = useDeferredValue(products, products.slice(0, FIRST_ROW_COUNT));
    const scrollViewRef = useAnimatedRef();
    const { moveProduct, failureCount } = useProductMoves(products);

    return (
        <Animated.ScrollView
            ref={scrollViewRef}
            contentContainerStyle={[layout.page, styles.content]}
        >
            <PageNote>{t("catalogue.reorderHint")}</PageNote>
            <Sortable.Grid
                // The grid keeps its own order, so a failed save remounts it with the stored one.
                key={failureCount}
                data={mountedProducts}
                rowGap={6}
                customHandle
                dragActivationDelay={0}
                activeItemScale={1.02}
                overDrag="vertical"
                itemEntering={null}
                itemExiting={null}
                scrollableRef={scrollViewRef}
                onDragEnd={({ key, fromIndex, toIndex }) => moveProduct(key, toIndex - fromIndex)}
                renderItem={({ item }) => (
                    <SortableProductRow
                        product={item}
                        onMove={offset => moveProduct(item.id, offset)}
                    />
                )}
            />
        </Animated.ScrollView>
    );
};

export default SortableProductList;

const styles = StyleSheet.create({
    content: { gap: SPACING.md, paddingVertical: SPACING.md },
});
