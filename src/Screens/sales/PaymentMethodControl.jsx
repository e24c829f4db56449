import { useState } from "react";
import Dialog from "../../Components/Dialog";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import SectionTitle from "../../Components/SectionTitle";
import SegmentedControl from "../../Components/SegmentedControl";
import { PAYMENT_METHODS } from "../../Domain/sales";
import { useSetPaymentMethod } from "../../Hooks/mutations";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSettingsStore } from "../../Stores/settingsStore";

/** Shows and corrects the method. A circle that takes only cash sees nothing. */
const PaymentMethodControl = ({ sale }) => {
    const { t } = useLocalizer();
    const setPaymentMethod = useSetPaymentMethod();
    const cashlessOn = useSettingsStore(settings => settings.cashlessOn);
    const [wasCashless] = useState(sale.paymentMethod === "cashless");
    const [unconfirmedMethod, setUnconfirmedMethod] = useState(null);
    const label = t("sales.paymentMethod");

    const closeDialog = () => setUnconfirmedMethod(null);
    const saveMethod = paymentMethod =>
        setPaymentMethod.run({ saleId: sale.id, paymentMethod }, closeDialog);
    const handleChange = paymentMethod => {
        if (sale.event.status !== "closed") {
            saveMethod(paymentMethod);
        } else if (paymentMethod !== sale.paymentMethod) {
            setUnconfirmedMethod(paymentMethod);
        }
    };

    if (!cashlessOn && !wasCashless) {
        return null;
    }
    if (sale.status === "voided") {
        return (
            <ListCard>
                <ListRow title={label} value={t(`sales.paymentMethods.${sale.paymentMethod}`)} />
            </ListCard>
        );
    }
    return (
        <>
            <SectionTitle>{label}</SectionTitle>
            <SegmentedControl
                label={label}
                options={PAYMENT_METHODS.map(value => ({
                    value,
                    label: t(`sales.paymentMethods.${value}`),
                }))}
                value={sale.paymentMethod}
                onChange={handleChange}
            />
            {unconfirmedMethod && (
                <Dialog
                    title={t("sales.changeMethodTitle", {
                        method: t(`sales.paymentMethods.${unconfirmedMethod}`),
                    })}
                    message={t("sales.changeMethodClosedEvent")}
                    confirmLabel={t("sales.changeMethodConfirm")}
                    isBusy={setPaymentMethod.isPending}
                    onConfirm={() => saveMethod(unconfirmedMethod)}
                    onClose={closeDialog}
                />
            )}
        </>
    );
};

export default PaymentMethodControl;
