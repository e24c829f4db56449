import { useVoidSaleAndRestoreCart } from "../Hooks/mutations";
import { useLocalizer } from "../Hooks/useLocalizer";
import Dialog from "./Dialog";

const FixSaleDialog = ({ sale, onFixed, onClose }) => {
    const { t, formatAmount } = useLocalizer();
    const fixSale = useVoidSaleAndRestoreCart();
    return (
        <Dialog
            title={t("sales.fixTitle")}
            message={t("sales.fixMessage", { total: formatAmount(sale.total) })}
            confirmLabel={t("sales.fixConfirm")}
            isBusy={fixSale.isPending}
            onConfirm={() =>
                fixSale.run({ saleId: sale.id, reason: t("sales.fixReason") }, onFixed)
            }
            onClose={onClose}
        />
    );
};

export default FixSaleDialog;
