import Button from "../../../Components/Button";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { useCartActions } from "../useCartActions";

const ClearCartButton = ({ isDisabled }) => {
    const { t } = useLocalizer();
    const { clearCart } = useCartActions();
    return (
        <Button
            size="small"
            tone="plainError"
            label={t("register.clearCart")}
            isDisabled={isDisabled}
            onPress={clearCart}
        />
    );
};

export default ClearCartButton;
