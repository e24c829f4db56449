import { useLocalizer } from "../Hooks/useLocalizer";
import Badge from "./Badge";

const STATUS_TONES = { planned: "tonal", open: "success", closed: "neutral" };

const EventStatusBadge = ({ status }) => {
    const { t } = useLocalizer();
    return <Badge tone={STATUS_TONES[status]} label={t(`events.status.${status}`)} />;
};

export default EventStatusBadge;
