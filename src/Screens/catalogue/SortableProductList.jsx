import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import { SPACING } from "../../Config/theme";
import { useReorderProducts } from "../../Hooks/mutations";
import { useLocalizer } from "../../Hooks/useLocalizer";
import SortableProductRow from "./SortableProductRow";

const SortableProductList = ({ products }) => {
    const { t } = useLocalizer();
    const scrollViewRef = useAnimatedRef();
    const reorderProducts = useReorderProducts();
    const [failureCount, setFailureCount] = useState(0);

    const moveProduct = async ({ fromIndex, toIndex }) => {
        if (toIndex === fromIndex || toIndex < 0 || toIndex >= products.length) {
            return;
        }
        const productIds = products.map(product => product.id);
        const [movedId] = productIds.splice(fromIndex, 1);
        productIds.splice(toIndex, 0, movedId);
        if (!(await reorderProducts.run(productIds))) {
            setFailureCount(failureCount + 1);
        }
    };

    return (
        <Animated.ScrollView
            ref={scrollViewRef}
            contentContainerStyle={[layout.page, styles.content]}
        >
            <Note>{t("catalogue.reorderHint")}</Note>
            <Sortable.Grid
                // The grid keeps its own order, so a failed save remounts it with the stored one.
                key={failureCount}
                data={products}
                rowGap={6}
                customHandle
                dragActivationDelay={0}
                activeItemScale={1.02}
                overDrag="vertical"
                itemEntering={null}
                itemExiting={null}
                scrollableRef={scrollViewRef}
                onDragEnd={moveProduct}
                renderItem={({ item, index }) => (
                    <SortableProductRow
                        product={item}
                        onMove={offset =>
                            moveProduct({ fromIndex: index, toIndex: index + offset })
                        }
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
