import { useState } from "react";
import Button from "../../../Components/Button";
import EditSheet from "../../../Components/EditSheet";
import NumberEntry from "../../../Components/NumberEntry";
import ProductRow from "../../../Components/ProductRow";
import { RANGES } from "../../../Config/limits";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { useCartActions } from "../useCartActions";

const PriceOverrideSheet = ({ line: { product, unitPrice, priceOverride }, onClose }) => {
    const { t, formatAmount } = useLocalizer();
    const { overridePrice } = useCartActions();
    const [typedPrice, setTypedPrice] = useState(null);

    const applyPrice = async price => {
        if (await overridePrice(product.id, price === product.price ? null : price)) {
            onClose();
        }
    };

    const footer = (
        <>
            <NumberEntry
                label={t("register.unitPrice")}
                value={typedPrice}
                placeholder={unitPrice}
                max={RANGES.price.max}
                formatValue={formatAmount}
                onChange={setTypedPrice}
            />
            <Button
                label={t("register.applyPrice")}
                isDisabled={typedPrice === null}
                onPress={() => applyPrice(typedPrice)}
            />
        </>
    );
    return (
        <EditSheet
            title={t("register.priceTitle")}
            isDirty={typedPrice !== null}
            footer={footer}
            onClose={onClose}
        >
            <ProductRow
                product={product}
                description={t("register.regularPrice", { amount: formatAmount(product.price) })}
                trailing={
                    priceOverride !== null && (
                        <Button
                            size="small"
                            tone="tonal"
                            label={t("register.resetPrice")}
                            onPress={() => applyPrice(product.price)}
                        />
                    )
                }
            />
        </EditSheet>
    );
};

export default PriceOverrideSheet;
