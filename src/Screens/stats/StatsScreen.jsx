import { useState } from "react";
import EmptyState from "../../Components/EmptyState";
import EventHeader from "../../Components/EventHeader";
import HeaderButton from "../../Components/HeaderButton";
import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import { useHasSales } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSelectedEvent } from "../../Stores/eventStore";
import StatsPage from "./StatsPage";

const StatsScreen = ({ navigation }) => {
    const { t } = useLocalizer();
    const hasSalesQuery = useHasSales(null);
    const [scope, setScope] = useState("event");
    const event = useSelectedEvent();

    const header = (
        <EventHeader>
            <HeaderButton
                icon="export-variant"
                label={t("export.title")}
                isDisabled={!hasSalesQuery.data}
                onPress={() => navigation.navigate("Export", { event, scope })}
            />
        </EventHeader>
    );

    return (
        <Screen header={header}>
            <QueryView query={hasSalesQuery}>
                {hasSales =>
                    hasSales ? (
                        <StatsPage eventId={event.id} scope={scope} onChangeScope={setScope} />
                    ) : (
                        <EmptyState
                            illustration="chart"
                            title={t("stats.emptyTitle")}
                            message={t("stats.emptyMessage")}
                            actionLabel={t("sales.goToRegister")}
                            onAction={() => navigation.navigate("Register")}
                        />
                    )
                }
            </QueryView>
        </Screen>
    );
};

export default StatsScreen;
