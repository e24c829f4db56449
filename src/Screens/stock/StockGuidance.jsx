import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../Components/EmptyState";
import NoProductsState from "../../Components/NoProductsState";
import QueryView from "../../Components/QueryView";
import { useSetupProgress } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** What Stock shows before the first event exists. */
const StockGuidance = () => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const progressQuery = useSetupProgress(null);
    return (
        <QueryView query={progressQuery}>
            {({ hasProducts }) =>
                hasProducts ? (
                    <EmptyState
                        illustration="calendar"
                        title={t("events.emptyTitle")}
                        message={t("stock.noEventMessage")}
                        actionLabel={t("events.create")}
                        onAction={() => navigation.navigate("Events", { shouldCreate: true })}
                    />
                ) : (
                    <NoProductsState />
                )
            }
        </QueryView>
    );
};

export default StockGuidance;
