import { useState } from "react";
import CloseEventDialog from "../../Components/CloseEventDialog";
import EmptyState from "../../Components/EmptyState";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../Components/FloatingButton";
import ListPage from "../../Components/ListPage";
import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import TitleHeader from "../../Components/TitleHeader";
import { useOpenEvent, useSelectEvent } from "../../Hooks/mutations";
import { useEventSummaries } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useEventStore } from "../../Stores/eventStore";
import DeleteEventDialog from "./DeleteEventDialog";
import EventCard from "./EventCard";
import EventFormSheet from "./EventFormSheet";
import EventMenuSheet from "./EventMenuSheet";
import SwitchEventDialog from "./SwitchEventDialog";

const EventsScreen = ({ navigation, route }) => {
    const { t } = useLocalizer();
    const eventsQuery = useEventSummaries();
    const { selectedEvent, openEvent } = useEventStore();
    const selectEventAction = useSelectEvent();
    const openEventAction = useOpenEvent();
    // The open sheet or dialog, as `{ name, event }`. With `shouldCreate`, a tab's guidance asked
    // for the form, and saving it returns there for the next step.
    const [overlay, setOverlay] = useState(
        route.params?.shouldCreate ? { name: "form", onCreated: navigation.goBack } : null,
    );
    const overlayProps = { event: overlay?.event, onClose: () => setOverlay(null) };
    const showCreateForm = () => setOverlay({ name: "form" });
    const showRegister = () => navigation.popTo("Tabs", { screen: "Register" });

    const changeStatus = event => {
        if (openEvent === null) {
            openEventAction.run({ eventId: event.id }, showRegister);
        } else {
            setOverlay({
                name: event.id === openEvent.id ? "close" : "switch",
                event,
                closingEvent: openEvent,
            });
        }
    };

    const renderEvent = event => (
        <EventCard
            event={event}
            isSelected={event.id === selectedEvent?.id}
            onSelect={() => selectEventAction.run(event.id, () => navigation.popTo("Tabs"))}
            onChangeStatus={() => changeStatus(event)}
            onOpenMenu={() => setOverlay({ name: "menu", event })}
        />
    );

    return (
        <Screen header={<TitleHeader title={t("events.title")} />}>
            <QueryView query={eventsQuery}>
                {events =>
                    events.length === 0 ? (
                        <EmptyState
                            illustration="calendar"
                            title={t("events.emptyTitle")}
                            message={t("events.emptyMessage")}
                            actionLabel={t("events.new")}
                            onAction={showCreateForm}
                        />
                    ) : (
                        <>
                            <ListPage
                                items={events}
                                getKey={event => event.id}
                                renderItem={renderEvent}
                                bottomClearance={FLOATING_BUTTON_CLEARANCE}
                            />
                            <FloatingButton label={t("events.new")} onPress={showCreateForm} />
                        </>
                    )
                }
            </QueryView>
            {overlay?.name === "form" && (
                <EventFormSheet {...overlayProps} onCreated={overlay.onCreated} />
            )}
            {overlay?.name === "menu" && (
                <EventMenuSheet
                    {...overlayProps}
                    onChoose={name => setOverlay({ ...overlay, name })}
                />
            )}
            {overlay?.name === "close" && <CloseEventDialog {...overlayProps} />}
            {overlay?.name === "switch" && (
                <SwitchEventDialog
                    {...overlayProps}
                    closingEvent={overlay.closingEvent}
                    onOpened={showRegister}
                />
            )}
            {overlay?.name === "delete" && <DeleteEventDialog {...overlayProps} />}
        </Screen>
    );
};

export default EventsScreen;
