import { StyleSheet, View } from "react-native";
import { useTouchBlock } from "../Hooks/useTouchBlock";
import TouchBlocker from "./TouchBlocker";

/**
 * While `isCovered`, its content is hidden from screen readers and takes no touch. Touches return
 * only after a moment, so that a double tap on an overlay's button cannot press what lay under it.
 */
const CoverableLayer = ({ isCovered, children }) => {
    const { isBlocking } = useTouchBlock({ isHeld: isCovered });
    // collapsable={false} keeps a change of aria-hidden from re-creating the native views.
    return (
        <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
            {children}
            {isBlocking && <TouchBlocker />}
        </View>
    );
};

export default CoverableLayer;
