import { StyleSheet, View } from "react-native";

/** Fills its parent, and takes the touches of the siblings before it. */
const TouchBlocker = () => (
    <View testID="touch-blocker" style={[StyleSheet.absoluteFill, styles.blocker]} />
);

export default TouchBlocker;

const styles = StyleSheet.create({
    // On Android, gesture-handler passes touches through a view that has no background.
    blocker: { backgroundColor: "#00000001" },
});
