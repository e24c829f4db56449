import AmountField from "../../Components/AmountField";
import FormSheet from "../../Components/FormSheet";
import SegmentedControl from "../../Components/SegmentedControl";
import TextField from "../../Components/TextField";
import { cashMovementSchema } from "../../Domain/cash";
import { useCreateCashMovement } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";

const CashMovementSheet = ({ eventId, onClose }) => {
    const { t } = useLocalizer();
    const createCashMovement = useCreateCashMovement();
    const form = useForm({
        schema: cashMovementSchema,
        initialValues: { sign: -1, amount: "", note: "" },
        onSave: (input, finish) => createCashMovement.run({ ...input, eventId }, finish),
        onFinish: onClose,
    });
    const signOptions = [
        { value: -1, label: t("reconciliation.cashOut") },
        { value: 1, label: t("reconciliation.cashIn") },
    ];
    return (
        <FormSheet form={form} title={t("reconciliation.cashMovement")}>
            <SegmentedControl
                label={t("reconciliation.cashMovement")}
                options={signOptions}
                {...form.getField("sign")}
            />
            <AmountField autoFocus label={t("common.amount")} {...form.getField("amount")} />
            <TextField isOptional label={t("common.note")} {...form.getField("note")} />
        </FormSheet>
    );
};

export default CashMovementSheet;
