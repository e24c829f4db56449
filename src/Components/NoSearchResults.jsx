import { useLocalizer } from "../Hooks/useLocalizer";
import EmptyState from "./EmptyState";

const NoSearchResults = () => {
    const { t } = useLocalizer();
    return (
        <EmptyState
            isInline
            icon="magnify"
            title={t("common.noMatches")}
            message={t("common.noMatchesMessage")}
        />
    );
};

export default NoSearchResults;
