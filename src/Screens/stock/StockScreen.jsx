import EventHeader from "../../Components/EventHeader";
import HeaderButton from "../../Components/HeaderButton";
import Screen from "../../Components/Screen";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSelectedEvent } from "../../Stores/eventStore";
import EventStock from "./EventStock";
import StockGuidance from "./StockGuidance";

const StockScreen = ({ navigation }) => {
    const { t } = useLocalizer();
    const event = useSelectedEvent();
    const header = (
        <EventHeader>
            <HeaderButton
                icon="bookmark-box-multiple-outline"
                label={t("catalogue.title")}
                onPress={() => navigation.navigate("Catalogue")}
            />
        </EventHeader>
    );
    return (
        <Screen header={header}>
            {event ? <EventStock key={event.id} event={event} /> : <StockGuidance />}
        </Screen>
    );
};

export default StockScreen;
