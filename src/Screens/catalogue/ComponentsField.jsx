import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import Field from "../../Components/Field";
import ProductRow from "../../Components/ProductRow";
import RowRemovalGuard from "../../Components/RowRemovalGuard";
import Stepper from "../../Components/Stepper";
import { RANGES } from "../../Config/limits";
import { SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";
import ComponentPickerSheet from "./ComponentPickerSheet";

/** The `{ productId, quantity }` contents of a set, chosen from `singleProducts`. */
const ComponentsField = ({ singleProducts, value: components, error, onChange }) => {
    const { t, formatAmount } = useLocalizer();
    const [isPicking, setIsPicking] = useState(false);
    const candidates = singleProducts.filter(
        ({ id, archived }) => !archived && !components.some(({ productId }) => productId === id),
    );

    const stepComponent = (target, delta) =>
        onChange(
            components
                .map(component =>
                    component === target
                        ? { ...component, quantity: component.quantity + delta }
                        : component,
                )
                .filter(component => component.quantity > 0),
        );

    const addComponent = product => {
        onChange([...components, { productId: product.id, quantity: 1 }]);
        setIsPicking(false);
    };

    return (
        <View style={styles.field}>
            <Field label={t("catalogue.setContents")} error={error}>
                {components.map(component => {
                    const product = singleProducts.find(({ id }) => id === component.productId);
                    return (
                        <ProductRow
                            key={product.id}
                            product={product}
                            description={formatAmount(product.price)}
                            trailing={
                                <Stepper
                                    name={product.name}
                                    value={component.quantity}
                                    max={RANGES.componentQuantity.max}
                                    onStep={delta => stepComponent(component, delta)}
                                />
                            }
                        />
                    );
                })}
                <Button
                    size="small"
                    tone="tonal"
                    icon="plus"
                    label={t("catalogue.addComponent")}
                    onPress={() => setIsPicking(true)}
                />
                <RowRemovalGuard rowCount={components.length} />
            </Field>
            {isPicking && (
                <ComponentPickerSheet
                    products={candidates}
                    onPick={addComponent}
                    onClose={() => setIsPicking(false)}
                />
            )}
        </View>
    );
};

export default ComponentsField;

const styles = StyleSheet.create({
    field: { paddingBottom: SPACING.lg },
});
