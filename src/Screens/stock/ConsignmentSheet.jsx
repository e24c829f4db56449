import Button from "../../Components/Button";
import FormSheet from "../../Components/FormSheet";
import ProductRow from "../../Components/ProductRow";
import TextField from "../../Components/TextField";
import { consignmentSchema } from "../../Domain/consignments";
import { useDeleteConsignment, useSetConsignment } from "../../Hooks/mutations";
import { useConsignorNames } from "../../Hooks/queries";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";

const ConsignmentSheet = ({ eventId, stockLevel: { product, consignorName }, onClose }) => {
    const { t } = useLocalizer();
    const { data: consignorNames } = useConsignorNames();
    const setConsignment = useSetConsignment();
    const deleteConsignment = useDeleteConsignment();
    const consignmentKey = { eventId, productId: product.id };
    const form = useForm({
        schema: consignmentSchema,
        initialValues: { consignorName: consignorName ?? "" },
        onSave: (input, finish) => setConsignment.run({ ...input, ...consignmentKey }, finish),
        onFinish: onClose,
    });
    return (
        <FormSheet form={form} title={t("reconciliation.consignment")}>
            <ProductRow product={product} />
            <TextField
                label={t("stock.consignorName")}
                hint={t("stock.consignmentHint")}
                placeholder={t("stock.circleName")}
                suggestions={consignorNames}
                {...form.getField("consignorName")}
            />
            {consignorName !== null && (
                <Button
                    size="small"
                    tone="plainError"
                    label={t("stock.removeConsignment")}
                    onPress={() => deleteConsignment.run(consignmentKey, form.finish)}
                />
            )}
        </FormSheet>
    );
};

export default ConsignmentSheet;
