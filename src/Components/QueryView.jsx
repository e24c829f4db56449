import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../Config/theme";
import { useLocalizer } from "../Hooks/useLocalizer";
import EmptyState from "./EmptyState";
import { layout } from "./layoutStyles";
import LoadingIndicator from "./LoadingIndicator";

/**
 * Renders `children(query.data)`, or the query's loading or error state. While the query reloads
 * after a reset, the previous content stays mounted but hidden: it keeps its size and scroll
 * offset, and paints no outdated figure. It fills its parent unless `isInline`.
 */
const QueryView = ({ query, isInline = false, children }) => {
    const { t } = useLocalizer();
    const { isSuccess, data } = query;
    const content = useMemo(() => isSuccess && children(data), [isSuccess, children, data]);
    const lastContentRef = useRef(null);

    if (query.isError) {
        return (
            <EmptyState
                isInline={isInline}
                icon="alert-circle-outline"
                tone="error"
                title={t("common.loadFailed")}
                message={t("common.loadFailedMessage")}
                actionLabel={t("common.retry")}
                onAction={query.refetch}
            />
        );
    }
    if (isSuccess) {
        lastContentRef.current = content;
    }
    return (
        <View style={isInline ? layout.grow : layout.fill}>
            <View
                aria-hidden={query.isPending}
                collapsable={false}
                style={[isInline ? styles.inline : layout.fill, query.isPending && styles.hidden]}
            >
                {lastContentRef.current}
            </View>
            {query.isLoading && <LoadingIndicator />}
        </View>
    );
};

export default QueryView;

const styles = StyleSheet.create({
    inline: { flexGrow: 1, gap: SPACING.md },
    hidden: { opacity: 0, pointerEvents: "none" },
});
