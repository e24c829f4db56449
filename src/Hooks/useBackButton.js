import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * Handles Android's back button while the caller is mounted. The last mounted caller comes first.
 */
export const useBackButton = onPress => {
    const handlePress = useEffectEvent(onPress);
    useEffect(() => {
        if (Platform.OS !== "android") {
            return undefined;
        }
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            handlePress();
            return true;
        });
        return () => subscription.remove();
    }, []);
};
