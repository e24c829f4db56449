import NoProductsState from "../../Components/NoProductsState";
import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import TitleHeader from "../../Components/TitleHeader";
import { useProducts } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import CatalogueList from "./CatalogueList";

const CatalogueScreen = () => {
    const { t } = useLocalizer();
    const productsQuery = useProducts();
    return (
        <Screen header={<TitleHeader title={t("catalogue.title")} />}>
            <QueryView query={productsQuery}>
                {products =>
                    products.length === 0 ? (
                        <NoProductsState />
                    ) : (
                        <CatalogueList products={products} />
                    )
                }
            </QueryView>
        </Screen>
    );
};

export default CatalogueScreen;
