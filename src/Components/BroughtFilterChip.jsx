import { useSetBroughtFilter } from "../Hooks/mutations";
import { useLocalizer } from "../Hooks/useLocalizer";
import Chip from "./Chip";

const BroughtFilterChip = ({ event }) => {
    const { t } = useLocalizer();
    const setBroughtFilter = useSetBroughtFilter();
    return (
        <Chip
            role="checkbox"
            icon={event.broughtFilterOn ? "check" : "filter-variant"}
            label={t("stock.broughtFilter")}
            isSelected={event.broughtFilterOn}
            onPress={() =>
                setBroughtFilter.run({ eventId: event.id, broughtFilterOn: !event.broughtFilterOn })
            }
        />
    );
};

export default BroughtFilterChip;
