import AmountField from "../../Components/AmountField";
import FormSheet from "../../Components/FormSheet";
import TextField from "../../Components/TextField";
import { MAX_LENGTH } from "../../Config/limits";
import { getTodayIsoDate } from "../../Domain/dates";
import { eventSchema } from "../../Domain/events";
import { useCreateEvent, useUpdateEvent } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";
import DateField from "./DateField";

/** Edits `event`, or without one creates an event. */
const EventFormSheet = ({ event, onCreated, onClose }) => {
    const { t } = useLocalizer();
    const createEvent = useCreateEvent();
    const updateEvent = useUpdateEvent();
    const form = useForm({
        schema: eventSchema,
        initialValues: {
            name: event?.name ?? "",
            date: event?.date ?? getTodayIsoDate(),
            openingCashAmount: String(event?.openingCashAmount || ""),
        },
        onSave: (input, finish) =>
            event
                ? updateEvent.run({ ...input, eventId: event.id }, finish)
                : createEvent.run(input, () => {
                      finish();
                      onCreated?.();
                  }),
        onFinish: onClose,
    });
    return (
        <FormSheet form={form} title={t(event ? "events.edit" : "events.new")}>
            <TextField
                autoFocus={!event}
                label={t("events.name")}
                counterLimit={MAX_LENGTH.name}
                {...form.getField("name")}
            />
            <DateField label={t("events.date")} {...form.getField("date")} />
            <AmountField
                isOptional
                label={t("events.openingCash")}
                hint={t("events.openingCashHint")}
                {...form.getField("openingCashAmount")}
            />
        </FormSheet>
    );
};

export default EventFormSheet;
