import { useNavigation } from "@react-navigation/native";
import isEqual from "lodash/isEqual";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatLocalTime, getLocalIsoDate } from "../Domain/dates";
import { formatLineSummary } from "../Domain/formatting";
import { useLocalizer } from "../Hooks/useLocalizer";
import Badge from "./Badge";
import Icon from "./Icon";
import { layout } from "./layoutStyles";
import Note from "./Note";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

/** A sale from listSales. Its date is shown when it differs from `eventDate`. */
const SaleRow = ({ sale, eventDate }) => {
    const { t, formatAmount, formatIsoDate } = useLocalizer();
    const navigation = useNavigation();
    const isVoided = sale.status === "voided";
    const isCashless = sale.paymentMethod === "cashless";
    const isoDate = getLocalIsoDate(sale);
    const time = formatLocalTime(sale);
    const summary = formatLineSummary(sale.lines);
    const total = formatAmount(sale.total);
    const labelParts = [
        time,
        summary,
        total,
        isCashless && t("sales.paymentMethods.cashless"),
        isVoided && t("sales.status.voided"),
    ];
    const color = isVoided ? "onSurfaceVariant" : "onSurface";
    return (
        <TouchTarget
            aria-label={labelParts.filter(Boolean).join(", ")}
            onPress={() => navigation.navigate("SaleDetail", { saleId: sale.id })}
            style={[layout.row, styles.row]}
        >
            <View style={styles.time}>
                {isoDate !== eventDate && (
                    <Note variant="micro">{formatIsoDate(isoDate, "monthDay")}</Note>
                )}
                <Note>{time}</Note>
            </View>
            <Typography color={color} isStruck={isVoided} numberOfLines={1} style={layout.fill}>
                {summary}
            </Typography>
            {isVoided && <Badge tone="error" label={t("sales.status.voided")} />}
            {isCashless && <Icon name="credit-card-outline" size={16} />}
            <Typography
                color={color}
                isStruck={isVoided}
                weight={isVoided ? "regular" : "semiBold"}
            >
                {total}
            </Typography>
            <Icon name="chevron-right" size={18} />
        </TouchTarget>
    );
};

// A refetch returns new objects for the sales that a new sale has moved down the list.
export default memo(SaleRow, isEqual);

const styles = StyleSheet.create({
    row: { minHeight: 52 },
    time: { minWidth: 34 },
});
