import { useState } from "react";
import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import TitleHeader from "../../Components/TitleHeader";
import { useProducts } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { showToast } from "../../Stores/toastStore";
import ProductForm from "./ProductForm";

/** Edits `route.params.product`, or without one adds a product. */
const ProductFormScreen = ({ navigation, route }) => {
    const { t } = useLocalizer();
    const productsQuery = useProducts();
    const product = route.params?.product;
    const [addedCount, setAddedCount] = useState(0);

    const showEmptyForm = () => {
        showToast({ messageKey: "catalogue.productAdded" });
        setAddedCount(addedCount + 1);
    };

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
                        key={addedCount}
                        onAddAnother={showEmptyForm}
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
