import { useState } from "react";
import ChoiceSheet from "../../Components/ChoiceSheet";
import DiscardDialog from "../../Components/DiscardDialog";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { formatEventCaption } from "../../Reports/salesDocument";

/** Another source replaces the numbers in the form, so it asks first while the form `isDirty`. */
const SourceEventPicker = ({ events, eventId, isDirty, onSelect }) => {
    const localizer = useLocalizer();
    const { t, formatIsoDate } = localizer;
    const [isPicking, setIsPicking] = useState(false);
    const [pendingEventId, setPendingEventId] = useState(null);
    const sourceEvent = events.find(event => event.id === eventId);

    const handleSelect = nextEventId => {
        setIsPicking(false);
        if (isDirty && nextEventId !== eventId) {
            setPendingEventId(nextEventId);
        } else {
            onSelect(nextEventId);
        }
    };

    return (
        <>
            <ListCard>
                <ListRow
                    icon="calendar-month-outline"
                    title={t("stock.sourceEvent")}
                    description={formatEventCaption(sourceEvent, localizer)}
                    onPress={() => setIsPicking(true)}
                />
            </ListCard>
            {isPicking && (
                <ChoiceSheet
                    title={t("stock.sourceEvent")}
                    options={events.map(({ id, name, date }) => ({
                        value: id,
                        label: name,
                        description: formatIsoDate(date),
                    }))}
                    value={eventId}
                    onSelect={handleSelect}
                    onClose={() => setIsPicking(false)}
                />
            )}
            {pendingEventId && (
                <DiscardDialog
                    onDiscard={() => onSelect(pendingEventId)}
                    onClose={() => setPendingEventId(null)}
                />
            )}
        </>
    );
};

export default SourceEventPicker;
