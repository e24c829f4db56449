import { useState } from "react";
import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import TitleHeader from "../../Components/TitleHeader";
import { getDefaultSourceEvent, listCarryOverEntries } from "../../Domain/carryOver";
import { useStockLevels } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSelectedEvent } from "../../Stores/eventStore";
import CarryOverForm from "./CarryOverForm";

const CarryOverScreen = ({ navigation, route }) => {
    const { t } = useLocalizer();
    const { sourceEvents } = route.params;
    const event = useSelectedEvent();
    const [sourceEventId, setSourceEventId] = useState(
        getDefaultSourceEvent(sourceEvents, event).id,
    );
    const sourceLevelsQuery = useStockLevels(sourceEventId);
    return (
        <Screen header={<TitleHeader backIcon="close" title={t("stock.carryOverTitle")} />}>
            <QueryView query={sourceLevelsQuery}>
                {sourceLevels => (
                    <CarryOverForm
                        key={sourceEventId}
                        eventId={event.id}
                        entries={listCarryOverEntries(sourceLevels)}
                        sourceEvents={sourceEvents}
                        sourceEventId={sourceEventId}
                        onSelectSource={setSourceEventId}
                        onFinish={navigation.goBack}
                    />
                )}
            </QueryView>
        </Screen>
    );
};

export default CarryOverScreen;
