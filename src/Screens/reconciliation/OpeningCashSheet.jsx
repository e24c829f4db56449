import AmountField from "../../Components/AmountField";
import FormSheet from "../../Components/FormSheet";
import { eventSchema } from "../../Domain/events";
import { useUpdateEvent } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";

const openingCashSchema = eventSchema.pick(["openingCashAmount"]);

const OpeningCashSheet = ({ eventId, openingCashAmount, onClose }) => {
    const { t } = useLocalizer();
    const updateEvent = useUpdateEvent();
    const form = useForm({
        schema: openingCashSchema,
        initialValues: { openingCashAmount: String(openingCashAmount) },
        onSave: (input, finish) => updateEvent.run({ ...input, eventId }, finish),
        onFinish: onClose,
    });
    return (
        <FormSheet form={form} title={t("events.openingCash")}>
            <AmountField
                autoFocus
                label={t("common.amount")}
                hint={t("events.openingCashHint")}
                {...form.getField("openingCashAmount")}
            />
        </FormSheet>
    );
};

export default OpeningCashSheet;
