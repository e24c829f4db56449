import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useLocalizer } from "../Hooks/useLocalizer";
import { useColors } from "../Hooks/useTheme";

/** Most reads finish sooner than this, and a spinner would only flicker. */
const APPEARANCE_DELAY_MS = 300;

/** A spinner centred over its parent. It takes no space, so nothing jumps when it disappears. */
const LoadingIndicator = () => {
    const colors = useColors();
    const { t } = useLocalizer();
    const [isVisible, setIsVisible] = useState(false);

    useEffect(() => {
        const timeoutId = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    return (
        isVisible && (
            <ActivityIndicator
                aria-label={t("common.loading")}
                size="large"
                color={colors.primary}
                style={StyleSheet.absoluteFill}
            />
        )
    );
};

export default LoadingIndicator;
