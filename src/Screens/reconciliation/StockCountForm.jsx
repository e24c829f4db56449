import FormBody from "../../Components/FormBody";
import ListCardItem from "../../Components/ListCardItem";
import ListPage from "../../Components/ListPage";
import PageNote from "../../Components/PageNote";
import { parseInteger } from "../../Domain/parsing";
import { stockEntriesSchema } from "../../Domain/stockMovements";
import { useAdjustStockToCount, useSaveStockCounts } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";
import StockCountRow from "./StockCountRow";

/** `countedQuantity` is the stored count, or null when the product is not counted. */
const matchesStoredCount = (text, countedQuantity) =>
    countedQuantity === null ? text === "" : parseInteger(text) === countedQuantity;

const StockCountForm = ({ eventId, stockCountResults, onFinish }) => {
    const { t } = useLocalizer();
    const saveStockCounts = useSaveStockCounts();
    const adjustStockToCount = useAdjustStockToCount();
    const form = useForm({
        schema: stockEntriesSchema,
        initialValues: {
            entries: stockCountResults.map(({ product, countedQuantity }) => ({
                productId: product.id,
                quantity: String(countedQuantity ?? ""),
            })),
        },
        onSave: (input, finish) => saveStockCounts.run({ ...input, eventId }, finish),
        onFinish,
    });
    // "Adjust to match" stores a count while the form is open, which outdates its initial values.
    const isDirty = form.values.entries.some(
        ({ quantity }, index) =>
            !matchesStoredCount(quantity, stockCountResults[index].countedQuantity),
    );

    const renderRow = ({ product, remainingCount }, index) => (
        <ListCardItem index={index} count={stockCountResults.length}>
            <StockCountRow
                product={product}
                remainingCount={remainingCount}
                field={form.getField(`entries[${index}].quantity`)}
                onAdjust={quantity =>
                    adjustStockToCount.run({
                        eventId,
                        productId: product.id,
                        quantity,
                        note: t("reconciliation.stockCount"),
                    })
                }
            />
        </ListCardItem>
    );

    return (
        <FormBody form={{ ...form, isDirty }} submitLabel={t("reconciliation.saveCount")}>
            <ListPage
                items={stockCountResults}
                getKey={entry => entry.product.id}
                header={<PageNote>{t("reconciliation.stockCountHint")}</PageNote>}
                renderItem={renderRow}
            />
        </FormBody>
    );
};

export default StockCountForm;
