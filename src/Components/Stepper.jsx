import { StyleSheet, View } from "react-native";
import { useLocalizer } from "../Hooks/useLocalizer";
import IconButton from "./IconButton";
import Typography from "./Typography";

/** `onStep` receives 1 or -1. Stepping down from 1 removes the item called `name`. */
const Stepper = ({ name, value, max, isLarge = false, onStep }) => {
    const { t } = useLocalizer();
    const isRemoveStep = value === 1;
    return (
        <View style={styles.stepper}>
            <IconButton
                tone="tonal"
                iconSize={20}
                icon={isRemoveStep ? "trash-can-outline" : "minus"}
                label={t(isRemoveStep ? "common.removeItem" : "common.decreaseItem", { name })}
                isDisabled={value === 0}
                onPress={() => onStep(-1)}
            />
            <Typography
                variant={isLarge ? "display" : "heading"}
                align="center"
                style={isLarge ? styles.largeValue : styles.value}
            >
                {value}
            </Typography>
            <IconButton
                tone="tonal"
                iconSize={20}
                icon="plus"
                label={t("common.increaseItem", { name })}
                isDisabled={value >= max}
                onPress={() => onStep(1)}
            />
        </View>
    );
};

export default Stepper;

const styles = StyleSheet.create({
    stepper: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
    value: { minWidth: 26 },
    largeValue: { minWidth: 120 },
});
