import { useNavigation } from "@react-navigation/native";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import { useCarryOverSources } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";

const CarryOverOffer = ({ eventId }) => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const { data: sourceEvents = [] } = useCarryOverSources(eventId);
    return (
        sourceEvents.length > 0 && (
            <ListCard>
                <ListRow
                    icon="tray-arrow-down"
                    title={t("stock.carryOver")}
                    description={t("stock.carryOverDescription")}
                    onPress={() => navigation.navigate("CarryOver", { sourceEvents })}
                />
            </ListCard>
        )
    );
};

export default CarryOverOffer;
