import { StyleSheet, View } from "react-native";
import { SPACING } from "../Config/theme";
import { useLocalizer } from "../Hooks/useLocalizer";
import EmptyState from "./EmptyState";

const NoSearchResults = () => {
    const { t } = useLocalizer();
    return (
        <View style={styles.container}>
            <EmptyState
                isInline
                icon="magnify"
                title={t("common.noMatches")}
                message={t("common.noMatchesMessage")}
            />
        </View>
    );
};

export default NoSearchResults;

const styles = StyleSheet.create({
    container: { paddingTop: SPACING.lg },
});
