import { View } from "react-native";
import Icon from "./Icon";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** A sheet of radio rows. `options` holds `{ value, label, description }`. */
const ChoiceSheet = ({ title, options, value, onSelect, onClose }) => (
    <Sheet title={title} onClose={onClose}>
        <View role="radiogroup" aria-label={title}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <ListRow
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        title={option.label}
                        description={option.description}
                        trailing={
                            isSelected ? (
                                <Icon name="radiobox-marked" size={24} color="primary" />
                            ) : (
                                <Icon name="radiobox-blank" size={24} />
                            )
                        }
                        onPress={() => onSelect(option.value)}
                    />
                );
            })}
        </View>
    </Sheet>
);

export default ChoiceSheet;
