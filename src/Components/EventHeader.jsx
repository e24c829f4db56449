import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { RADII, SIZES, SPACING } from "../Config/theme";
import { useLocalizer } from "../Hooks/useLocalizer";
import { createThemedStyles } from "../Hooks/useTheme";
import { useSelectedEvent } from "../Stores/eventStore";
import EventStatusBadge from "./EventStatusBadge";
import HeaderBar from "./HeaderBar";
import Icon from "./Icon";
import { layout } from "./layoutStyles";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

/** The header of a tab: the event picker, then the actions in `children`. */
const EventHeader = ({ children }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const event = useSelectedEvent();
    const description = event
        ? `${event.name}, ${t(`events.status.${event.status}`)}`
        : t("events.noEvent");
    return (
        <HeaderBar>
            <View style={styles.pickerArea}>
                <TouchTarget
                    aria-label={t("events.pickerLabel", { description })}
                    onPress={() => navigation.navigate("Events")}
                    style={styles.picker}
                >
                    <Typography
                        variant="heading"
                        color="onHeader"
                        numberOfLines={1}
                        style={layout.shrink}
                    >
                        {event?.name ?? t("events.noEvent")}
                    </Typography>
                    {event && <EventStatusBadge status={event.status} />}
                    <Icon name="chevron-down" color="onHeader" />
                </TouchTarget>
            </View>
            {children}
        </HeaderBar>
    );
};

export default EventHeader;

const useStyles = createThemedStyles(colors => ({
    pickerArea: { flex: 1, flexDirection: "row", paddingLeft: SPACING.xs },
    picker: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        height: SIZES.touchTarget,
        paddingLeft: 14,
        paddingRight: SPACING.sm,
        borderRadius: RADII.pill,
        backgroundColor: colors.headerControl,
    },
}));
