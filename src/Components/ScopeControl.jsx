import { useLocalizer } from "../Hooks/useLocalizer";
import SegmentedControl from "./SegmentedControl";

/** Chooses between the scopes "event" and "all" of a report. */
const ScopeControl = ({ value, onChange }) => {
    const { t } = useLocalizer();
    const options = [
        { value: "event", label: t("reports.thisEvent") },
        { value: "all", label: t("reports.allEvents") },
    ];
    return (
        <SegmentedControl
            label={t("reports.scope")}
            options={options}
            value={value}
            onChange={onChange}
        />
    );
};

export default ScopeControl;
