import { StyleSheet } from "react-native";
import Badge from "../../Components/Badge";
import Card from "../../Components/Card";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import ProductRow from "../../Components/ProductRow";
import ScrollPage from "../../Components/ScrollPage";
import Typography from "../../Components/Typography";
import { SPACING } from "../../Config/theme";
import { calculateLineTotal } from "../../Domain/sales";
import { useLocalizer } from "../../Hooks/useLocalizer";
import PaymentMethodControl from "./PaymentMethodControl";

const SaleReceipt = ({ sale }) => {
    const { t, formatAmount, formatDateTime } = useLocalizer();
    const isVoided = sale.status === "voided";
    return (
        <ScrollPage>
            <Card style={styles.summary}>
                <Badge
                    tone={isVoided ? "error" : "success"}
                    label={t(`sales.status.${sale.status}`)}
                />
                <Typography
                    variant="display"
                    color={isVoided ? "onSurfaceVariant" : "onSurface"}
                    isStruck={isVoided}
                    maxDisplayWidth={11}
                >
                    {formatAmount(sale.total)}
                </Typography>
                <Typography color="onSurfaceVariant" align="center">
                    {`${sale.event.name} · ${formatDateTime(sale)}`}
                </Typography>
            </Card>
            {isVoided && (
                <ListCard>
                    <ListRow
                        icon="cancel"
                        iconTone="error"
                        title={sale.voidReason ?? t("sales.noReason")}
                        description={
                            sale.voidedAt !== null &&
                            t("sales.voidedAt", {
                                time: formatDateTime({ ...sale, at: sale.voidedAt }),
                            })
                        }
                    />
                </ListCard>
            )}
            <ListCard>
                {sale.lines.map(line => (
                    <ProductRow
                        key={line.id}
                        product={line.product}
                        title={line.nameSnapshot}
                        numberOfLines={0}
                        description={`${line.free ? t("sales.freeLine") : formatAmount(line.unitPrice)} × ${line.quantity}`}
                        value={formatAmount(calculateLineTotal(line))}
                    />
                ))}
            </ListCard>
            <ListCard>
                <ListRow isTitleMuted title={t("common.total")} value={formatAmount(sale.total)} />
                <ListRow
                    isTitleMuted
                    title={t("sales.received")}
                    value={formatAmount(sale.received)}
                />
                <ListRow isTitleMuted title={t("sales.change")} value={formatAmount(sale.change)} />
            </ListCard>
            <PaymentMethodControl sale={sale} />
        </ScrollPage>
    );
};

export default SaleReceipt;

const styles = StyleSheet.create({
    summary: { alignItems: "center", gap: 2, paddingVertical: SPACING.xl },
});
