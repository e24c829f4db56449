import { StyleSheet } from "react-native";
import AmountField from "../../Components/AmountField";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import FormBody from "../../Components/FormBody";
import { layout } from "../../Components/layoutStyles";
import ScrollPage from "../../Components/ScrollPage";
import TextField from "../../Components/TextField";
import { MAX_LENGTH } from "../../Config/limits";
import { SPACING } from "../../Config/theme";
import { getLeastUsedColor, listCategories, productSchema } from "../../Domain/products";
import { useCreateProduct, useUpdateProduct } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSettingsStore } from "../../Stores/settingsStore";
import CategoryField from "./CategoryField";
import ColorField from "./ColorField";
import CoverCard from "./CoverCard";
import MoreOptionsCard from "./MoreOptionsCard";
import ProductActions from "./ProductActions";

const getNewProductValues = products => ({
    name: "",
    price: "",
    category: "",
    color: getLeastUsedColor(products),
    lowThreshold: String(useSettingsStore.getState().defaultLowThreshold),
    ageRestricted: false,
    kind: "single",
    components: [],
});

const getStoredValues = product => ({
    ...product,
    price: String(product.price),
    category: product.category ?? "",
    lowThreshold: String(product.lowThreshold),
});

const ProductForm = ({ product, products, onAddAnother, onFinish }) => {
    const { t } = useLocalizer();
    const createProduct = useCreateProduct();
    const updateProduct = useUpdateProduct();
    const form = useForm({
        schema: productSchema,
        initialValues: product ? getStoredValues(product) : getNewProductValues(products),
        onSave: (input, finish) =>
            product
                ? updateProduct.run({ ...input, productId: product.id }, finish)
                : createProduct.run(input, finish),
        onFinish,
    });

    const addAnotherButton = (
        <Button
            tone="tonal"
            label={t("catalogue.saveAndAddAnother")}
            onPress={() => form.submit(onAddAnother)}
            style={[layout.grow, layout.shrink]}
        />
    );

    return (
        <FormBody form={form} secondaryButton={!product && addAnotherButton}>
            <ScrollPage>
                <CoverCard
                    name={form.values.name}
                    color={form.values.color}
                    storedCoverId={product?.coverId ?? null}
                    {...form.getField("coverDataUri")}
                />
                <Card style={styles.fields}>
                    <TextField
                        autoFocus={!product}
                        label={t("catalogue.name")}
                        counterLimit={MAX_LENGTH.name}
                        {...form.getField("name")}
                    />
                    <AmountField label={t("catalogue.price")} {...form.getField("price")} />
                    <CategoryField
                        categories={listCategories(products)}
                        {...form.getField("category")}
                    />
                    <ColorField {...form.getField("color")} />
                </Card>
                <MoreOptionsCard form={form} product={product} products={products} />
                {product && <ProductActions product={product} form={form} />}
            </ScrollPage>
        </FormBody>
    );
};

export default ProductForm;

const styles = StyleSheet.create({
    fields: { gap: SPACING.lg },
});
