import sumBy from "lodash/sumBy";
import { StyleSheet, View } from "react-native";
import Badge from "../../Components/Badge";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import ProductRow from "../../Components/ProductRow";
import { RADII, SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";

const CatalogueRow = ({ product, ...rowProps }) => {
    const { t, formatAmount } = useLocalizer();
    const caption =
        product.kind === "set"
            ? t("catalogue.setOf", {
                  count: sumBy(product.components, component => component.quantity),
              })
            : (product.category ?? t("catalogue.noCategory"));
    const details = (
        <View style={styles.details}>
            {product.archived ? (
                <Badge label={t("catalogue.archived")} />
            ) : (
                <>
                    <View style={[styles.colorTag, { backgroundColor: product.color }]} />
                    <Note numberOfLines={1} style={layout.shrink}>
                        {caption}
                    </Note>
                </>
            )}
        </View>
    );
    return (
        <ProductRow
            product={product}
            details={details}
            value={formatAmount(product.price)}
            isTitleMuted={product.archived}
            isValueMuted={product.archived}
            {...rowProps}
        />
    );
};

export default CatalogueRow;

const styles = StyleSheet.create({
    details: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
    colorTag: { width: 10, height: 10, borderRadius: RADII.pill },
});
