import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../Components/EmptyState";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import { useOpenEvent, useSelectEvent } from "../../Hooks/mutations";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useEventStore } from "../../Stores/eventStore";
import SetupChecklist from "./SetupChecklist";

/** What Register shows while the selected event is not open: one button for the next step. */
const RegisterGuidance = () => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const { selectedEvent, openEvent } = useEventStore();
    const selectEventAction = useSelectEvent();
    const openEventAction = useOpenEvent();
    const commonProps = { illustration: "table", title: t("register.openEventTitle") };
    const eventId = selectedEvent?.id;
    const openSelectedEvent = () => openEventAction.run({ eventId });

    if (openEvent !== null) {
        return (
            <EmptyState
                {...commonProps}
                message={t("register.otherEventOpen", { name: openEvent.name })}
                actionLabel={t("register.switchToOpenEvent")}
                onAction={() => selectEventAction.run(openEvent.id)}
            />
        );
    }
    if (selectedEvent?.status === "planned") {
        return (
            <EmptyState
                {...commonProps}
                message={t("register.setupMessage")}
                actionLabel={t("events.open")}
                onAction={openSelectedEvent}
            >
                <SetupChecklist event={selectedEvent} />
            </EmptyState>
        );
    }

    const createProps = {
        actionLabel: t("events.create"),
        onAction: () => navigation.navigate("Events", { shouldCreate: true }),
    };
    if (selectedEvent === null) {
        return (
            <EmptyState {...commonProps} {...createProps} message={t("register.setupMessage")}>
                <SetupChecklist event={null} />
            </EmptyState>
        );
    }
    // Reopen is not the main button: at the next event it would add new sales to the old one.
    return (
        <EmptyState
            {...commonProps}
            {...createProps}
            message={t("register.eventClosed", { name: selectedEvent.name })}
        >
            <ListCard>
                <ListRow
                    icon="clipboard-check-outline"
                    title={t("reconciliation.title")}
                    onPress={() => navigation.navigate("EventReconciliation", { eventId })}
                />
                <ListRow
                    icon="store-outline"
                    title={t("events.reopen")}
                    onPress={openSelectedEvent}
                />
            </ListCard>
        </EmptyState>
    );
};

export default RegisterGuidance;
