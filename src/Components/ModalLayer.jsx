import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../Config/theme";
import { useBackButton } from "../Hooks/useBackButton";
import { useEntranceStyle } from "../Hooks/useEntranceStyle";
import { createThemedStyles } from "../Hooks/useTheme";

const ENTRANCES = { bottom: { translateY: 64 }, center: { scale: 0.94 } };

/** The scrim and the animated surface of a sheet (`position` "bottom") or a dialog ("center"). */
const ModalLayer = ({ label, position, surfaceStyle, onClose, children }) => {
    const styles = useStyles();
    const scrimEntrance = useEntranceStyle();
    const surfaceEntrance = useEntranceStyle(ENTRANCES[position]);
    const { top, left, right } = useSafeAreaInsets();
    const safeMargins = { marginTop: top, marginLeft: left, marginRight: right };
    useBackButton(onClose);
    return (
        <>
            <Animated.View style={[StyleSheet.absoluteFill, scrimEntrance]}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={() => onClose()}
                    style={styles.scrim}
                />
            </Animated.View>
            <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
                <View style={[styles.passThrough, styles[position], safeMargins]}>
                    <Animated.View
                        role="dialog"
                        aria-modal
                        aria-label={label}
                        onAccessibilityEscape={onClose}
                        style={[styles.surface, surfaceStyle, surfaceEntrance]}
                    >
                        {children}
                    </Animated.View>
                </View>
            </KeyboardAvoidingView>
        </>
    );
};

export default ModalLayer;

const useStyles = createThemedStyles(colors => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    passThrough: { flex: 1, pointerEvents: "box-none" },
    bottom: { justifyContent: "flex-end", paddingTop: SPACING.sm },
    center: { justifyContent: "center", padding: SPACING.lg },
    surface: { flexShrink: 1, width: "100%", alignSelf: "center", backgroundColor: colors.surface },
}));
