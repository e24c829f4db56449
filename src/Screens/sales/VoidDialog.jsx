import { useState } from "react";
import Dialog from "../../Components/Dialog";
import DiscardDialog from "../../Components/DiscardDialog";
import Notice from "../../Components/Notice";
import TextField from "../../Components/TextField";
import { voidSchema } from "../../Domain/sales";
import { useVoidSale } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";

const VoidDialog = ({ sale, onClose }) => {
    const { t, formatAmount } = useLocalizer();
    const voidSale = useVoidSale();
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const form = useForm({
        schema: voidSchema,
        initialValues: { reason: "" },
        onSave: (input, finish) => voidSale.run({ ...input, saleId: sale.id }, finish),
        onFinish: onClose,
    });
    return (
        <>
            <Dialog
                isDestructive
                title={t("sales.voidTitle")}
                message={t("sales.voidMessage", { total: formatAmount(sale.total) })}
                confirmLabel={t("sales.voidConfirm")}
                isBusy={form.isSubmitting}
                onConfirm={form.submit}
                onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
            >
                {sale.event.status === "closed" && (
                    <Notice icon="lock-outline" message={t("sales.voidClosedEvent")} />
                )}
                <TextField isOptional label={t("common.reason")} {...form.getField("reason")} />
            </Dialog>
            {isConfirmingDiscard && (
                <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
            )}
        </>
    );
};

export default VoidDialog;
