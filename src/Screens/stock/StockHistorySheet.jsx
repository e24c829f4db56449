import { View } from "react-native";
import Divider from "../../Components/Divider";
import ListRow from "../../Components/ListRow";
import Note from "../../Components/Note";
import QueryErrorDialog from "../../Components/QueryErrorDialog";
import Sheet from "../../Components/Sheet";
import Typography from "../../Components/Typography";
import { formatCount, formatSignedCount } from "../../Domain/formatting";
import { useStockMovements } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import StockSummary from "./StockSummary";

const MOVEMENT_KINDS = {
    brought: { icon: "package-variant-closed", labelKey: "stock.brought", format: formatCount },
    added: { icon: "plus", labelKey: "stock.added", format: formatSignedCount },
    adjust: { icon: "plus-minus-variant", labelKey: "stock.adjusted", format: formatSignedCount },
};

const StockHistorySheet = ({ eventId, stockLevel, onEditConsignment, onClose }) => {
    const { t, formatDateTime } = useLocalizer();
    const movementsQuery = useStockMovements({ eventId, productId: stockLevel.product.id });

    if (!movementsQuery.isSuccess) {
        return <QueryErrorDialog query={movementsQuery} onClose={onClose} />;
    }
    const movements = movementsQuery.data;
    const latestBrought = movements.find(movement => movement.kind === "brought");

    const renderMovement = movement => {
        const { icon, labelKey, format } = MOVEMENT_KINDS[movement.kind];
        const isReplaced = movement.kind === "brought" && movement !== latestBrought;
        const notes = [
            formatDateTime(movement, "monthDay"),
            isReplaced && t("stock.replaced"),
            movement.note,
        ];
        return (
            <ListRow
                key={movement.id}
                icon={icon}
                iconTone="neutral"
                title={t(labelKey)}
                description={notes.filter(Boolean).join(" · ")}
                trailing={
                    <Typography
                        variant="heading"
                        color={isReplaced ? "onSurfaceVariant" : "onSurface"}
                        isStruck={isReplaced}
                    >
                        {format(movement.quantity)}
                    </Typography>
                }
            />
        );
    };

    return (
        <Sheet title={t("stock.history")} onClose={onClose}>
            <StockSummary stockLevel={stockLevel} />
            <View>
                <Divider />
                <ListRow
                    icon="handshake-outline"
                    title={t("reconciliation.consignment")}
                    description={stockLevel.consignorName ?? t("stock.markConsigned")}
                    onPress={onEditConsignment}
                />
                <Divider />
                {movements.map(renderMovement)}
            </View>
            {movements.length === 0 && <Note align="center">{t("stock.noMovements")}</Note>}
        </Sheet>
    );
};

export default StockHistorySheet;
