import { View } from "react-native";
import Button from "../../../Components/Button";
import { SIZES } from "../../../Config/theme";
import { useLayout } from "../../../Hooks/useLayout";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { useSettingsStore } from "../../../Stores/settingsStore";
import CashlessKey from "./CashlessKey";
import { keyStyles } from "./keyStyles";

const COLUMN_COUNT = 4;

/** The keypad key is shown only with `onOpenKeypad`. Complete takes the columns that are left. */
const CheckoutButtons = ({
    checkout: { isEmpty, canComplete, paymentMode },
    onOpenKeypad,
    onComplete,
}) => {
    const { t } = useLocalizer();
    const { isShort } = useLayout();
    const isCashless = paymentMode === "cashless";
    // "Fix sale" can bring back a cashless sale after the setting was turned off.
    const hasCashlessKey = useSettingsStore(settings => settings.cashlessOn) || isCashless;
    const keyStyle = [keyStyles.key, isShort && keyStyles.shortKey];
    const columnSpan = COLUMN_COUNT - [onOpenKeypad, hasCashlessKey].filter(Boolean).length;
    return (
        <View style={keyStyles.row}>
            {onOpenKeypad && (
                <Button
                    tone="tonal"
                    icon="dialpad"
                    aria-label={t("register.keypad")}
                    isDisabled={isEmpty}
                    onPress={onOpenKeypad}
                    style={keyStyle}
                />
            )}
            {hasCashlessKey && <CashlessKey isSelected={isCashless} isDisabled={isEmpty} />}
            <Button
                icon="check"
                label={t("register.complete")}
                isDisabled={!canComplete}
                onPress={onComplete}
                style={[
                    keyStyle,
                    { flexGrow: columnSpan, flexBasis: (columnSpan - 1) * SIZES.keyGap },
                ]}
            />
        </View>
    );
};

export default CheckoutButtons;
