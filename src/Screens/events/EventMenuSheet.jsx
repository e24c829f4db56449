import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import ListRow from "../../Components/ListRow";
import Sheet from "../../Components/Sheet";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** `onChoose` receives "form" or "delete". */
const EventMenuSheet = ({ event, onChoose, onClose }) => {
    const { t } = useLocalizer();
    const navigation = useNavigation();

    const showScreen = routeName => {
        onClose();
        navigation.navigate(routeName, { eventId: event.id });
    };

    return (
        <Sheet title={event.name} onClose={onClose}>
            <View>
                <ListRow
                    icon="pencil-outline"
                    title={t("events.rename")}
                    description={t("events.renameDescription")}
                    onPress={() => onChoose("form")}
                />
                <ListRow
                    icon="swap-vertical"
                    title={t("reconciliation.cashMovement")}
                    onPress={() => showScreen("CashMovements")}
                />
                <ListRow
                    icon="clipboard-check-outline"
                    title={t("reconciliation.title")}
                    description={t("reconciliation.description")}
                    onPress={() => showScreen("EventReconciliation")}
                />
                <ListRow
                    icon="trash-can-outline"
                    iconTone="error"
                    title={t("events.delete")}
                    onPress={() => onChoose("delete")}
                />
            </View>
        </Sheet>
    );
};

export default EventMenuSheet;
