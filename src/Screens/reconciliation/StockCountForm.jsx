import FormBody from "../../Components/FormBody";
import ListCardItem from "../../Components/ListCardItem";
import ListPage from "../../Components/ListPage";
import Note from "../../Components/Note";
import { stockEntriesSchema } from "../../Domain/stockMovements";
import { useAdjustStockToCount, useSaveStockCounts } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";
import StockCountRow from "./StockCountRow";

const StockCountForm = ({ eventId, stockCounts, onFinish }) => {
    const { t } = useLocalizer();
    const saveStockCounts = useSaveStockCounts();
    const adjustStockToCount = useAdjustStockToCount();
    const form = useForm({
        schema: stockEntriesSchema,
        initialValues: {
            entries: stockCounts.map(({ product, countedQuantity }) => ({
                productId: product.id,
                quantity: String(countedQuantity ?? ""),
            })),
        },
        onSave: (input, finish) => saveStockCounts.run({ ...input, eventId }, finish),
        onFinish,
    });

    const renderRow = ({ product, remainingCount }, index) => (
        <ListCardItem index={index} count={stockCounts.length}>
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
        <FormBody form={form} submitLabel={t("reconciliation.saveCount")}>
            <ListPage
                items={stockCounts}
                getKey={entry => entry.product.id}
                header={<Note>{t("reconciliation.stockCountHint")}</Note>}
                renderItem={renderRow}
            />
        </FormBody>
    );
};

export default StockCountForm;
