import { useLocalizer } from "../Hooks/useLocalizer";
import Button from "./Button";

/** The button for a useRowLimit result. It renders nothing once every row is shown. */
const ShowMoreButton = ({ rowLimit: { hiddenCount, showMore } }) => {
    const { t } = useLocalizer();
    return (
        hiddenCount > 0 && (
            <Button
                size="small"
                tone="plain"
                label={t("common.showMore", { count: hiddenCount })}
                onPress={showMore}
            />
        )
    );
};

export default ShowMoreButton;
