import BottomBar from "../../Components/BottomBar";
import Button from "../../Components/Button";
import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import TitleHeader from "../../Components/TitleHeader";
import { useProducts } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import SortableProductList from "./SortableProductList";

/** A screen of its own, because a sortable list mounts every row and the catalogue must not. */
const ReorderScreen = ({ navigation }) => {
    const { t } = useLocalizer();
    const productsQuery = useProducts();
    return (
        <Screen header={<TitleHeader title={t("catalogue.reorder")} />}>
            <QueryView query={productsQuery}>
                {products => (
                    <SortableProductList products={products.filter(product => !product.archived)} />
                )}
            </QueryView>
            <BottomBar>
                <Button label={t("common.done")} onPress={navigation.goBack} />
            </BottomBar>
        </Screen>
    );
};

export default ReorderScreen;
