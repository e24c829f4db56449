import FormSheet from "../../Components/FormSheet";
import NumberField from "../../Components/NumberField";
import TextField from "../../Components/TextField";
import { additionSchema } from "../../Domain/stockMovements";
import { useAddStock } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";
import StockSummary from "./StockSummary";

const AddStockSheet = ({ eventId, stockLevel, onClose }) => {
    const { t } = useLocalizer();
    const addStock = useAddStock();
    const form = useForm({
        schema: additionSchema,
        initialValues: { quantity: "", note: "" },
        onSave: (input, finish) =>
            addStock.run({ ...input, eventId, productId: stockLevel.product.id }, finish),
        onFinish: onClose,
    });
    return (
        <FormSheet form={form} title={t("stock.addStock")}>
            <StockSummary stockLevel={stockLevel} />
            <NumberField autoFocus label={t("stock.quantity")} {...form.getField("quantity")} />
            <TextField isOptional label={t("common.note")} {...form.getField("note")} />
        </FormSheet>
    );
};

export default AddStockSheet;
