import EmptyState from "../../Components/EmptyState";
import HeaderBar from "../../Components/HeaderBar";
import HeaderTitle from "../../Components/HeaderTitle";
import Screen from "../../Components/Screen";
import ScrollPage from "../../Components/ScrollPage";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** Explains `recovery.<failureName>` and offers Retry, above the further options in `children`. */
const FailurePage = ({ failureName, icon, onRetry, children }) => {
    const { t } = useLocalizer();
    const header = (
        <HeaderBar>
            <HeaderTitle>{t("common.appName")}</HeaderTitle>
        </HeaderBar>
    );
    return (
        <Screen header={header}>
            <ScrollPage>
                <EmptyState
                    isInline
                    icon={icon}
                    tone="warning"
                    title={t(`recovery.${failureName}.title`)}
                    message={t(`recovery.${failureName}.message`)}
                    actionLabel={t("common.retry")}
                    onAction={onRetry}
                />
                {children}
            </ScrollPage>
        </Screen>
    );
};

export default FailurePage;
