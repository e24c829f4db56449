import { View } from "react-native";
import Badge from "../../../Components/Badge";
import Dialog from "../../../Components/Dialog";
import ProductRow from "../../../Components/ProductRow";
import { formatCount } from "../../../Domain/formatting";
import { useLocalizer } from "../../../Hooks/useLocalizer";

const NegativeStockDialog = ({ shortages, onConfirm, onClose }) => {
    const { t } = useLocalizer();
    return (
        <Dialog
            title={t("register.negativeStockTitle")}
            message={t("register.negativeStockMessage")}
            confirmLabel={t("register.completeAnyway")}
            onConfirm={onConfirm}
            onClose={onClose}
        >
            <View>
                {shortages.map(({ product, nextRemainingCount }) => (
                    <ProductRow
                        key={product.id}
                        product={product}
                        trailing={
                            <Badge
                                tone="error"
                                label={t("register.remaining", {
                                    quantity: formatCount(nextRemainingCount),
                                })}
                            />
                        }
                    />
                ))}
            </View>
        </Dialog>
    );
};

export default NegativeStockDialog;
