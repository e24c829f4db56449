import { StyleSheet, View } from "react-native";
import BroughtFilterChip from "../../Components/BroughtFilterChip";
import Chip from "../../Components/Chip";
import ChipScroller from "../../Components/ChipScroller";
import { SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** A null `category` is "All". */
const FilterChips = ({ event, hasBroughtFilter, categories, category, onSelectCategory }) => {
    const { t } = useLocalizer();
    const options = categories.length === 0 ? [] : [null, ...categories];
    return (
        <View style={styles.bar}>
            <ChipScroller contentStyle={styles.content}>
                {hasBroughtFilter && <BroughtFilterChip event={event} />}
                {options.map(option => (
                    <Chip
                        key={option ?? ""}
                        label={option ?? t("register.allCategories")}
                        isSelected={option === category}
                        onPress={() => onSelectCategory(option)}
                    />
                ))}
            </ChipScroller>
        </View>
    );
};

export default FilterChips;

const styles = StyleSheet.create({
    bar: { paddingTop: 6 },
    content: { paddingHorizontal: SPACING.md },
});
