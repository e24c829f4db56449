import { StyleSheet, View } from "react-native";
import { SPACING } from "../Config/theme";
import CountBox from "./CountBox";
import FieldError from "./FieldError";
import ProductRow from "./ProductRow";

/** A product with the form `field` of its quantity. */
const ProductCountRow = ({ product, details, field }) => (
    <>
        <ProductRow
            product={product}
            details={details}
            // The key replaces the text when the list recycles this row for another product.
            trailing={<CountBox key={product.id} label={product.name} {...field} />}
        />
        {field.error && (
            <View style={styles.error}>
                <FieldError message={field.error} align="right" />
            </View>
        )}
    </>
);

export default ProductCountRow;

const styles = StyleSheet.create({
    error: { paddingBottom: SPACING.sm },
});
