import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AmountField from "../../Components/AmountField";
import Card from "../../Components/Card";
import FormBody from "../../Components/FormBody";
import { layout } from "../../Components/layoutStyles";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import ScrollPage from "../../Components/ScrollPage";
import { SPACING } from "../../Config/theme";
import {
    calculateCountedAmount,
    cashCountSchema,
    isYen,
    UNIT_DENOMINATION,
    YEN_DENOMINATIONS,
} from "../../Domain/cash";
import { parseInteger } from "../../Domain/parsing";
import { useSaveCashCount } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLayout } from "../../Hooks/useLayout";
import { useLocalizer } from "../../Hooks/useLocalizer";
import CashBalanceCard from "./CashBalanceCard";
import DenominationRow from "./DenominationRow";
import OpeningCashSheet from "./OpeningCashSheet";

const listInitialEntries = ({ cashCounts, countedAmount }, currency) => {
    if (!isYen(currency)) {
        return [{ denomination: UNIT_DENOMINATION, quantity: String(countedAmount ?? "") }];
    }
    return YEN_DENOMINATIONS.map(denomination => ({
        denomination,
        quantity: String(
            cashCounts.find(count => count.denomination === denomination)?.quantity ?? "",
        ),
    }));
};

const CashCountForm = ({ eventId, cashBalance, onFinish }) => {
    const { t, currency, formatAmount, formatSignedAmount } = useLocalizer();
    const navigation = useNavigation();
    const { isLandscapePhone } = useLayout();
    const saveCashCount = useSaveCashCount();
    const [isEditingOpeningCash, setIsEditingOpeningCash] = useState(false);
    const form = useForm({
        schema: cashCountSchema,
        initialValues: { entries: listInitialEntries(cashBalance, currency) },
        onSave: (input, finish) => saveCashCount.run({ ...input, eventId }, finish),
        onFinish,
    });
    const entries = form.values.entries.map(({ denomination, quantity }) => ({
        denomination,
        quantity: parseInteger(quantity, currency),
    }));
    const getQuantityField = index => form.getField(`entries[${index}].quantity`);

    // The balance stays in view while counting, where the keyboard leaves room for it.
    const balanceCard = (
        <CashBalanceCard
            cashBalance={cashBalance}
            countedAmount={calculateCountedAmount(entries.filter(entry => entry.quantity !== null))}
        />
    );

    return (
        <FormBody form={form} submitLabel={t("reconciliation.saveCount")}>
            {!isLandscapePhone && <View style={[layout.page, styles.pinned]}>{balanceCard}</View>}
            <ScrollPage>
                {isLandscapePhone && balanceCard}
                <ListCard>
                    <ListRow
                        icon="wallet-outline"
                        title={t("events.openingCash")}
                        value={formatAmount(cashBalance.openingCashAmount)}
                        onPress={() => setIsEditingOpeningCash(true)}
                    />
                    <ListRow
                        icon="swap-vertical"
                        title={t("reconciliation.cashMovement")}
                        value={formatSignedAmount(cashBalance.movementAmount)}
                        onPress={() => navigation.navigate("CashMovements", { eventId })}
                    />
                </ListCard>
                {isYen(currency) ? (
                    <ListCard>
                        {entries.map((entry, index) => (
                            <DenominationRow
                                key={entry.denomination}
                                {...entry}
                                field={getQuantityField(index)}
                            />
                        ))}
                    </ListCard>
                ) : (
                    <Card>
                        <AmountField
                            label={t("reconciliation.cashInBox")}
                            {...getQuantityField(0)}
                        />
                    </Card>
                )}
            </ScrollPage>
            {isEditingOpeningCash && (
                <OpeningCashSheet
                    eventId={eventId}
                    openingCashAmount={cashBalance.openingCashAmount}
                    onClose={() => setIsEditingOpeningCash(false)}
                />
            )}
        </FormBody>
    );
};

export default CashCountForm;

const styles = StyleSheet.create({
    pinned: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, zIndex: 1 },
});
