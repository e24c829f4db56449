import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../Config/theme";
import { layout } from "./layoutStyles";

/** A screen's scrolling column of cards. */
const ScrollPage = ({ children }) => {
    const insets = useSafeAreaInsets();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
                layout.page,
                styles.content,
                { paddingBottom: insets.bottom + SPACING.lg },
            ]}
        >
            {children}
        </ScrollView>
    );
};

export default ScrollPage;

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md },
});
