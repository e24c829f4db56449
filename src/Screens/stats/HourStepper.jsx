import { StyleSheet, View } from "react-native";
import IconButton from "../../Components/IconButton";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import { SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** The figures of `selectedBar`, with buttons for its neighbours: bars can be too thin to tap. */
const HourStepper = ({ bars, selectedBar, onSelect }) => {
    const { t, formatAmount } = useLocalizer();
    const figures = [
        selectedBar.label,
        formatAmount(selectedBar.value),
        t("common.saleCount", { count: selectedBar.saleCount }),
    ];

    const renderStepButton = ({ offset, icon, label }) => {
        const bar = bars[bars.indexOf(selectedBar) + offset];
        return (
            <IconButton
                icon={icon}
                label={label}
                isDisabled={bar === undefined}
                onPress={() => onSelect(bar.label)}
            />
        );
    };

    return (
        <View style={styles.row}>
            {renderStepButton({ offset: -1, icon: "chevron-left", label: t("stats.previousHour") })}
            <Note weight="medium" align="center" style={layout.fill}>
                {figures.join(" · ")}
            </Note>
            {renderStepButton({ offset: 1, icon: "chevron-right", label: t("stats.nextHour") })}
        </View>
    );
};

export default HourStepper;

const styles = StyleSheet.create({
    // The touch targets are larger than their icons, and extend into the card's padding.
    row: { flexDirection: "row", alignItems: "center", margin: -SPACING.md },
});
