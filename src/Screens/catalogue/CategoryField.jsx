import union from "lodash/union";
import { useState } from "react";
import { View } from "react-native";
import Chip from "../../Components/Chip";
import Field from "../../Components/Field";
import { layout } from "../../Components/layoutStyles";
import TextBox from "../../Components/TextBox";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** One of the catalogue's `categories`, none, or a new one typed in. */
const CategoryField = ({ categories, ...field }) => {
    const { t } = useLocalizer();
    const [isTyping, setIsTyping] = useState(false);
    const { value, error, onChange } = field;
    // A new catalogue is offered the two usual categories.
    const options =
        categories.length > 1
            ? categories
            : union(categories, [t("catalogue.books"), t("catalogue.goods")]);

    const chooseCategory = ({ category, shouldType }) => {
        onChange(category);
        setIsTyping(shouldType);
    };

    return (
        <Field isOptional label={t("catalogue.category")} error={error}>
            <View role="radiogroup" aria-label={t("catalogue.category")} style={layout.wrap}>
                {options.map(category => {
                    const isSelected = !isTyping && category === value;
                    return (
                        <Chip
                            key={category}
                            label={category}
                            isSelected={isSelected}
                            onPress={() =>
                                chooseCategory({
                                    category: isSelected ? "" : category,
                                    shouldType: false,
                                })
                            }
                        />
                    );
                })}
                <Chip
                    icon="plus"
                    label={t("catalogue.newCategory")}
                    isSelected={isTyping}
                    onPress={() => chooseCategory({ category: "", shouldType: !isTyping })}
                />
            </View>
            {isTyping && (
                <TextBox
                    autoFocus
                    placeholder={t("catalogue.newCategoryName")}
                    label={t("catalogue.category")}
                    {...field}
                />
            )}
        </Field>
    );
};

export default CategoryField;
