import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "../../Components/Icon";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import NumberField from "../../Components/NumberField";
import SwitchRow from "../../Components/SwitchRow";
import { SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";
import SetFields from "./SetFields";

const MoreOptionsCard = ({ form, product, products }) => {
    const { t } = useLocalizer();
    const [isExpanded, setIsExpanded] = useState(product?.kind === "set");
    const thresholdField = form.getField("lowThreshold");

    // An error must never be hidden.
    if (!isExpanded && (thresholdField.error || form.getField("components").error)) {
        setIsExpanded(true);
    }

    return (
        <ListCard>
            <ListRow
                aria-expanded={isExpanded}
                title={t("catalogue.moreOptions")}
                description={t("catalogue.moreOptionsDescription")}
                trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded && (
                <View style={styles.threshold}>
                    <NumberField
                        label={t("settings.lowThreshold")}
                        hint={t("catalogue.lowThresholdHint")}
                        {...thresholdField}
                    />
                </View>
            )}
            {isExpanded && (
                <SwitchRow
                    title={t("catalogue.ageRestricted")}
                    description={t("catalogue.ageRestrictedDescription")}
                    {...form.getField("ageRestricted")}
                />
            )}
            {isExpanded && <SetFields form={form} product={product} products={products} />}
        </ListCard>
    );
};

export default MoreOptionsCard;

const styles = StyleSheet.create({
    threshold: { paddingVertical: SPACING.md },
});
