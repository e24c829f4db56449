import { View } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import EventStatusBadge from "../../Components/EventStatusBadge";
import IconButton from "../../Components/IconButton";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import TouchTarget from "../../Components/TouchTarget";
import Typography from "../../Components/Typography";
import { RADII, SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createThemedStyles } from "../../Hooks/useTheme";

const STATUS_ACTION_KEYS = {
    planned: "events.open",
    open: "events.close",
    closed: "events.reopen",
};

const EventCard = ({ event, isSelected, onSelect, onChangeStatus, onOpenMenu }) => {
    const styles = useStyles();
    const { t, formatAmount, formatIsoDate } = useLocalizer();
    const { name, date, status, grossTotal, saleCount } = event;
    const actionLabel = t(STATUS_ACTION_KEYS[status]);
    return (
        <Card style={[styles.card, isSelected && styles.selected]}>
            <View style={styles.top}>
                <TouchTarget
                    role="radio"
                    aria-checked={isSelected}
                    aria-label={`${name}, ${formatIsoDate(date)}, ${t(`events.status.${status}`)}`}
                    onPress={onSelect}
                    style={[layout.wideRow, layout.fill]}
                >
                    <View style={styles.date}>
                        <Typography variant="tile" color="onPrimaryContainer">
                            {formatIsoDate(date, "month")}
                        </Typography>
                        <Typography variant="title" color="onPrimaryContainer" style={styles.day}>
                            {formatIsoDate(date, "day")}
                        </Typography>
                    </View>
                    <View style={layout.fill}>
                        <Typography variant="heading" numberOfLines={3}>
                            {name}
                        </Typography>
                        <View style={layout.row}>
                            <EventStatusBadge status={status} />
                            <Note>{formatIsoDate(date, "year")}</Note>
                        </View>
                    </View>
                </TouchTarget>
                <IconButton
                    icon="dots-vertical"
                    label={t("events.moreActions", { name })}
                    onPress={onOpenMenu}
                />
            </View>
            <View style={layout.row}>
                <View accessible style={[layout.wrap, layout.fill]}>
                    <Typography variant="title" weight="bold" maxDisplayWidth={11}>
                        {formatAmount(grossTotal)}
                    </Typography>
                    <Note>{t("common.saleCount", { count: saleCount })}</Note>
                </View>
                <Button
                    size="small"
                    tone="tonal"
                    label={actionLabel}
                    aria-label={`${actionLabel}: ${name}`}
                    onPress={onChangeStatus}
                    style={styles.action}
                />
            </View>
        </Card>
    );
};

export default EventCard;

const useStyles = createThemedStyles(colors => ({
    card: {
        gap: SPACING.sm,
        marginBottom: 10,
        padding: SPACING.md,
        borderWidth: 2,
        borderColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
    top: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
    date: {
        minWidth: 52,
        alignItems: "center",
        paddingTop: 7,
        paddingBottom: 3,
        borderRadius: RADII.control,
        backgroundColor: colors.primaryContainer,
    },
    day: { lineHeight: 26 },
    action: { minWidth: 116 },
}));
