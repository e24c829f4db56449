import FormSheet from "../../Components/FormSheet";
import NumberField from "../../Components/NumberField";
import SegmentedControl from "../../Components/SegmentedControl";
import TextField from "../../Components/TextField";
import { adjustmentSchema } from "../../Domain/stockMovements";
import { useAdjustStock } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";
import StockSummary from "./StockSummary";

const REASON_KEYS = ["sampleCopy", "damaged", "recount"];

const AdjustStockSheet = ({ eventId, stockLevel, onClose }) => {
    const { t } = useLocalizer();
    const adjustStock = useAdjustStock();
    const form = useForm({
        schema: adjustmentSchema,
        initialValues: { sign: -1, quantity: "1", note: "" },
        onSave: (input, finish) =>
            adjustStock.run({ ...input, eventId, productId: stockLevel.product.id }, finish),
        onFinish: onClose,
    });
    const signOptions = [
        { value: -1, label: t("stock.decrease") },
        { value: 1, label: t("stock.increase") },
    ];
    return (
        <FormSheet form={form} title={t("stock.adjust")}>
            <StockSummary stockLevel={stockLevel} />
            <SegmentedControl
                label={t("stock.adjust")}
                options={signOptions}
                {...form.getField("sign")}
            />
            <NumberField label={t("stock.quantity")} {...form.getField("quantity")} />
            <TextField
                label={t("common.reason")}
                placeholder={t("stock.otherReason")}
                suggestions={REASON_KEYS.map(key => t(`stock.reasons.${key}`))}
                {...form.getField("note")}
            />
        </FormSheet>
    );
};

export default AdjustStockSheet;
