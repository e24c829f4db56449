import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * While `isCovered`, its content is hidden from screen readers and takes no touch. Touches return
 * only after a moment, so that a double tap on an overlay's button cannot press what lay under it.
 */
const CoverableLayer = ({ isCovered, children }) => {
    const [isBlockingTouches, setIsBlockingTouches] = useState(false);
    if (isCovered && !isBlockingTouches) {
        setIsBlockingTouches(true);
    }

    useEffect(() => {
        if (isCovered || !isBlockingTouches) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setIsBlockingTouches(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timeoutId);
    }, [isCovered, isBlockingTouches]);

    // collapsable={false} keeps a change of aria-hidden from re-creating the native views.
    return (
        <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
            {children}
            {isBlockingTouches && (
                <View testID="touch-blocker" style={[StyleSheet.absoluteFill, styles.blocker]} />
            )}
        </View>
    );
};

export default CoverableLayer;

const styles = StyleSheet.create({
    // On Android, gesture-handler passes touches through a view that has no background.
    blocker: { backgroundColor: "#00000001" },
});
