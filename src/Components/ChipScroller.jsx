import { ScrollView, StyleSheet } from "react-native";
import { layout } from "./layoutStyles";

/** One horizontally scrolling row of chips. */
const ChipScroller = ({ contentStyle, children }) => (
    <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[layout.row, contentStyle]}
    >
        {children}
    </ScrollView>
);

export default ChipScroller;

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
});
