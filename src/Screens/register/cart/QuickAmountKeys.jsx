import { View } from "react-native";
import Button from "../../../Components/Button";
import { EXACT_PAYMENT } from "../../../Domain/payment";
import { useLayout } from "../../../Hooks/useLayout";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { useSettingsStore } from "../../../Stores/settingsStore";
import { useCartActions } from "../useCartActions";
import { keyStyles } from "./keyStyles";

const QuickAmountKeys = ({ isDisabled, isExact }) => {
    const { t, formatAmount } = useLocalizer();
    const { isShort } = useLayout();
    const { setPayment, pressDenomination } = useCartActions();
    const quickAmounts = useSettingsStore(settings => settings.quickAmounts);
    const keyProps = {
        size: "small",
        maxDisplayWidth: 7,
        isDisabled,
        style: [keyStyles.key, isShort && keyStyles.shortKey],
    };
    return (
        <View style={keyStyles.row}>
            <Button
                {...keyProps}
                tone={isExact ? "selected" : "tonal"}
                aria-selected={isExact}
                label={t("register.exact")}
                onPress={() => setPayment(EXACT_PAYMENT)}
            />
            {quickAmounts.map((amount, index) => (
                <Button
                    key={index}
                    {...keyProps}
                    tone="tonal"
                    label={formatAmount(amount)}
                    onPress={() => pressDenomination(amount)}
                />
            ))}
        </View>
    );
};

export default QuickAmountKeys;
