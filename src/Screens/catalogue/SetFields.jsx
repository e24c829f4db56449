import { View } from "react-native";
import SwitchRow from "../../Components/SwitchRow";
import { useProductUsage } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import ComponentsField from "./ComponentsField";

/** Returns the key of the reason why a product with `usage` cannot change its kind, or null. */
const findLockReasonKey = usage => {
    if (usage?.hasSales || usage?.hasMovements) {
        return "errors.PRODUCT_KIND_LOCKED";
    }
    return usage?.containingSets.length > 0 ? "errors.NESTED_SET" : null;
};

const SetFields = ({ form, product, products }) => {
    const { t } = useLocalizer();
    const usageQuery = useProductUsage(product?.id, { isEnabled: product !== undefined });
    const lockReasonKey = findLockReasonKey(usageQuery.data);
    const kindField = form.getField("kind");
    const isSet = kindField.value === "set";
    return (
        <View>
            <SwitchRow
                title={t("catalogue.isSet")}
                description={t(lockReasonKey ?? "catalogue.isSetDescription")}
                isDisabled={lockReasonKey !== null}
                value={isSet}
                onChange={shouldBeSet => kindField.onChange(shouldBeSet ? "set" : "single")}
            />
            {isSet && (
                <ComponentsField
                    singleProducts={products.filter(
                        ({ id, kind }) => kind === "single" && id !== product?.id,
                    )}
                    {...form.getField("components")}
                />
            )}
        </View>
    );
};

export default SetFields;
