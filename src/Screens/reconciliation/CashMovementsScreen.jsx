import { useState } from "react";
import BottomBar from "../../Components/BottomBar";
import Button from "../../Components/Button";
import DeleteDialog from "../../Components/DeleteDialog";
import EmptyState from "../../Components/EmptyState";
import IconButton from "../../Components/IconButton";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import PageNote from "../../Components/PageNote";
import ScrollPage from "../../Components/ScrollPage";
import { useDeleteCashMovement } from "../../Hooks/mutations";
import { useLocalizer } from "../../Hooks/useLocalizer";
import CashMovementSheet from "./CashMovementSheet";
import EventReportScreen from "./EventReportScreen";

const CashMovementsScreen = ({ route }) => {
    const { t, formatSignedAmount, formatDateTime } = useLocalizer();
    const deleteCashMovement = useDeleteCashMovement();
    const [isAdding, setIsAdding] = useState(false);
    const [movementToDelete, setMovementToDelete] = useState(null);
    const getName = ({ note, amount }) =>
        note ?? t(amount > 0 ? "reconciliation.cashIn" : "reconciliation.cashOut");

    const renderMovement = movement => (
        <ListRow
            key={movement.id}
            icon={movement.amount > 0 ? "tray-arrow-down" : "tray-arrow-up"}
            iconTone={movement.amount > 0 ? "success" : "warning"}
            title={getName(movement)}
            description={formatDateTime(movement, "monthDay")}
            value={formatSignedAmount(movement.amount)}
            trailing={
                <IconButton
                    icon="trash-can-outline"
                    label={t("common.removeItem", { name: getName(movement) })}
                    onPress={() => setMovementToDelete(movement)}
                />
            }
        />
    );

    const renderReport = ({ cashBalance: { cashMovements } }) => (
        <>
            {cashMovements.length === 0 ? (
                <EmptyState
                    icon="swap-vertical"
                    title={t("reconciliation.noCashMovements")}
                    message={t("reconciliation.cashMovementHint")}
                />
            ) : (
                <ScrollPage>
                    <ListCard>{cashMovements.map(renderMovement)}</ListCard>
                    <PageNote>{t("reconciliation.cashMovementHint")}</PageNote>
                </ScrollPage>
            )}
            <BottomBar>
                <Button
                    icon="plus"
                    label={t("reconciliation.addCashMovement")}
                    onPress={() => setIsAdding(true)}
                />
            </BottomBar>
            {isAdding && (
                <CashMovementSheet
                    eventId={route.params.eventId}
                    onClose={() => setIsAdding(false)}
                />
            )}
            {movementToDelete && (
                <DeleteDialog
                    name={getName(movementToDelete)}
                    action={deleteCashMovement}
                    recordId={movementToDelete.id}
                    onClose={() => setMovementToDelete(null)}
                />
            )}
        </>
    );

    return (
        <EventReportScreen title={t("reconciliation.cashMovement")}>
            {renderReport}
        </EventReportScreen>
    );
};

export default CashMovementsScreen;
