import { View } from "react-native";
import Button from "../../Components/Button";
import { layout } from "../../Components/layoutStyles";
import Sheet from "../../Components/Sheet";
import Stepper from "../../Components/Stepper";
import { RANGES } from "../../Config/limits";
import { getLineQuantity, getPaidLineKey } from "../../Domain/cart";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useCartStore } from "../../Stores/cartStore";
import { useCartActions } from "./useCartActions";

const PRESET_QUANTITIES = [2, 3, 5, 10, 20];

const QuantitySheet = ({ product, onClose }) => {
    const { t } = useLocalizer();
    const { stepQuantity, setQuantity } = useCartActions();
    const lineKey = getPaidLineKey(product.id);
    const quantity = useCartStore(state => getLineQuantity(state.cart, lineKey));
    return (
        <Sheet
            title={product.name}
            footer={<Button label={t("common.done")} onPress={onClose} />}
            onClose={onClose}
        >
            <Stepper
                isLarge
                name={product.name}
                value={quantity}
                max={RANGES.lineQuantity.max}
                onStep={delta => stepQuantity(lineKey, delta)}
            />
            <View style={layout.row}>
                {PRESET_QUANTITIES.map(preset => (
                    <Button
                        key={preset}
                        tone={preset === quantity ? "primary" : "tonal"}
                        label={`×${preset}`}
                        maxDisplayWidth={3}
                        onPress={() => setQuantity(lineKey, preset)}
                        style={layout.fill}
                    />
                ))}
            </View>
        </Sheet>
    );
};

export default QuantitySheet;
