import Button from "../../../Components/Button";
import { layout } from "../../../Components/layoutStyles";
import { CASHLESS_PAYMENT } from "../../../Domain/payment";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { useCartActions } from "../useCartActions";

const CashlessKey = ({ isSelected, isDisabled }) => {
    const { t } = useLocalizer();
    const { setPayment } = useCartActions();
    return (
        <Button
            size="stacked"
            tone={isSelected ? "selected" : "tonal"}
            aria-selected={isSelected}
            icon={isSelected ? "credit-card-check" : "credit-card-outline"}
            label={t("sales.paymentMethods.cashless")}
            maxDisplayWidth={12}
            isDisabled={isDisabled}
            onPress={() => setPayment(CASHLESS_PAYMENT)}
            style={layout.fill}
        />
    );
};

export default CashlessKey;
