import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import TitleHeader from "../../Components/TitleHeader";
import { useProducts } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import ProductForm from "./ProductForm";

/** Edits `route.params.product`, or without one adds a product. */
const ProductFormScreen = ({ navigation, route }) => {
    const { t } = useLocalizer();
    const productsQuery = useProducts();
    const product = route.params?.product;
    return (
        <Screen
            header={
                <TitleHeader
                    backIcon="close"
                    title={t(product ? "catalogue.editProduct" : "catalogue.addProduct")}
                />
            }
        >
            <QueryView query={productsQuery}>
                {products => (
                    <ProductForm
                        product={product}
                        products={products}
                        onFinish={navigation.goBack}
                    />
                )}
            </QueryView>
        </Screen>
    );
};

export default ProductFormScreen;
