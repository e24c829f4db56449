import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS, SIZES, SPACING } from "../Config/theme";
import { useAnnouncement } from "../Hooks/useAnnouncement";
import { useEntranceStyle } from "../Hooks/useEntranceStyle";
import { useLocalizer } from "../Hooks/useLocalizer";
import { hideToast } from "../Stores/toastStore";
import Notice from "./Notice";

const TOAST_TYPES = {
    success: { icon: "check-circle", durationMs: 2500 },
    tonal: { icon: "information", durationMs: 3000 },
    error: { icon: "alert-circle", durationMs: 6000 },
};

/**
 * It appears below the header, clear of the keyboard and the cart panel, and lets touches through.
 */
const Toast = ({ toast: { messageKey, values, tone } }) => {
    const { t } = useLocalizer();
    const insets = useSafeAreaInsets();
    const entranceStyle = useEntranceStyle({ translateY: -16 });
    const { icon, durationMs } = TOAST_TYPES[tone];
    const message = t(messageKey, values);
    useAnnouncement(message);

    useEffect(() => {
        const timeoutId = setTimeout(hideToast, durationMs);
        return () => clearTimeout(timeoutId);
    }, [durationMs]);

    return (
        <Animated.View
            style={[styles.layer, { top: insets.top + SIZES.header + SPACING.xs }, entranceStyle]}
        >
            <Notice
                role="alert"
                variant="body"
                tone={tone}
                icon={icon}
                message={message}
                style={styles.toast}
            />
        </Animated.View>
    );
};

export default Toast;

const styles = StyleSheet.create({
    layer: {
        position: "absolute",
        left: SPACING.sm,
        right: SPACING.sm,
        alignItems: "center",
        pointerEvents: "none",
    },
    toast: {
        width: "100%",
        maxWidth: SIZES.maxSheetWidth,
        paddingVertical: SPACING.md,
        boxShadow: SHADOWS.floating,
    },
});
