import { useEffect } from "react";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { ANIMATION_DURATION_MS } from "../Config/theme";

const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Animates a view on mount from the given values. Reanimated skips it under reduced motion. */
export const useEntranceStyle = ({ opacity = 0, scale = 1, translateY = 0 } = {}) => {
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.set(withTiming(1, TIMING));
    }, [progress]);

    return useAnimatedStyle(() => ({
        opacity: opacity + (1 - opacity) * progress.get(),
        transform: [
            { translateY: translateY * (1 - progress.get()) },
            { scale: scale + (1 - scale) * progress.get() },
        ],
    }));
};
