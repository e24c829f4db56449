import { useState } from "react";
import { View } from "react-native";
import Button from "../../Components/Button";
import EditSheet from "../../Components/EditSheet";
import { layout } from "../../Components/layoutStyles";
import NumberEntry from "../../Components/NumberEntry";
import { RANGES } from "../../Config/limits";
import { formatCount } from "../../Domain/formatting";
import { useSetBroughtCount } from "../../Hooks/mutations";
import { useLayout } from "../../Hooks/useLayout";
import { useLocalizer } from "../../Hooks/useLocalizer";
import PastResults from "./PastResults";
import StockSummary from "./StockSummary";

/** `onNext` moves on to the next product, and is undefined for the last one. */
const SetBroughtSheet = ({ eventId, stockLevel, onNext, onClose }) => {
    const { t } = useLocalizer();
    const { isShort } = useLayout();
    const setBroughtCount = useSetBroughtCount();
    const [quantity, setQuantity] = useState(null);
    const productId = stockLevel.product.id;
    const isDirty = quantity !== null;
    const pastResults = <PastResults eventId={eventId} productId={productId} />;

    // The entry is cleared first, so that digits typed during the save count for the next product.
    const saveQuantity = async onSaved => {
        setQuantity(null);
        const outcome = await setBroughtCount.run({ eventId, productId, quantity }, onSaved);
        if (outcome === "failed") {
            setQuantity(quantity);
        }
    };

    const footer = (
        <>
            <NumberEntry
                label={t("stock.brought")}
                value={quantity}
                placeholder={stockLevel.broughtCount}
                max={RANGES.stockQuantity.max}
                formatValue={formatCount}
                onChange={setQuantity}
            />
            {!isShort && pastResults}
            <View style={layout.row}>
                <Button
                    tone={onNext ? "tonal" : "primary"}
                    label={t("common.save")}
                    isDisabled={!isDirty}
                    onPress={() => saveQuantity(onClose)}
                    style={layout.grow}
                />
                {onNext && (
                    <Button
                        label={t("stock.saveAndNext")}
                        isDisabled={!isDirty}
                        onPress={() => saveQuantity(onNext)}
                        style={layout.grow}
                    />
                )}
            </View>
        </>
    );

    return (
        <EditSheet
            title={t("stock.setBrought")}
            headerAction={
                onNext &&
                !isDirty && (
                    <Button size="small" tone="plain" label={t("stock.skip")} onPress={onNext} />
                )
            }
            isDirty={isDirty}
            footer={footer}
            onClose={onClose}
        >
            <StockSummary stockLevel={stockLevel} />
            {isShort && pastResults}
        </EditSheet>
    );
};

export default SetBroughtSheet;
