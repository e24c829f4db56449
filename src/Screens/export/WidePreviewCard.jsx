import { ScrollView, StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import { RADII, SPACING } from "../../Config/theme";

/** A card whose content keeps its own width and scrolls sideways. */
const WidePreviewCard = ({ children }) => (
    <Card style={styles.card}>
        <ScrollView horizontal persistentScrollbar>
            <View style={styles.content}>{children}</View>
        </ScrollView>
    </Card>
);

export default WidePreviewCard;

const styles = StyleSheet.create({
    card: { padding: 0, borderRadius: RADII.small },
    content: { padding: SPACING.md },
});
