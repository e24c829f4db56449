import { Pressable, StyleSheet } from "react-native";
import { PRESSED_OPACITY } from "../Config/theme";

/** A Pressable with the button role and pressed feedback. `onPress` receives no event. */
const TouchTarget = ({ style, onPress, ...pressableProps }) => (
    <Pressable
        role="button"
        {...pressableProps}
        onPress={() => onPress()}
        style={({ pressed }) => [style, pressed && styles.pressed]}
    />
);

export default TouchTarget;

const styles = StyleSheet.create({
    pressed: { opacity: PRESSED_OPACITY },
});
