import FormBody from "../../Components/FormBody";
import ListCardItem from "../../Components/ListCardItem";
import ListPage from "../../Components/ListPage";
import PageNote from "../../Components/PageNote";
import ProductCountRow from "../../Components/ProductCountRow";
import { stockEntriesSchema } from "../../Domain/stockMovements";
import { useSetBroughtCounts } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";
import SourceEventPicker from "./SourceEventPicker";

const CarryOverForm = ({
    eventId,
    entries,
    sourceEvents,
    sourceEventId,
    onSelectSource,
    onFinish,
}) => {
    const { t } = useLocalizer();
    const setBroughtCounts = useSetBroughtCounts();
    const form = useForm({
        schema: stockEntriesSchema,
        initialValues: {
            entries: entries.map(({ product, quantity }) => ({
                productId: product.id,
                quantity: String(quantity ?? ""),
            })),
        },
        onSave: (input, finish) =>
            setBroughtCounts.run(
                { eventId, entries: input.entries.filter(entry => entry.quantity !== null) },
                finish,
            ),
        onFinish,
    });

    const header = (
        <>
            <SourceEventPicker
                events={sourceEvents}
                eventId={sourceEventId}
                isDirty={form.isDirty}
                onSelect={onSelectSource}
            />
            <PageNote>{t("stock.carryOverHint")}</PageNote>
        </>
    );

    return (
        <FormBody form={form} submitLabel={t("stock.saveAsBrought")}>
            <ListPage
                items={entries}
                getKey={entry => entry.product.id}
                header={header}
                renderItem={({ product }, index) => (
                    <ListCardItem index={index} count={entries.length}>
                        <ProductCountRow
                            product={product}
                            field={form.getField(`entries[${index}].quantity`)}
                        />
                    </ListCardItem>
                )}
            />
        </FormBody>
    );
};

export default CarryOverForm;
