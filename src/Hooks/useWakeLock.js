import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "./useServices";

/** Keeps the display on while the screen is in focus and `isEnabled`. */
export const useWakeLock = isEnabled => {
    const { wakeLock } = useServices();
    useFocusEffect(
        useCallback(() => {
            if (!isEnabled) {
                return undefined;
            }
            wakeLock.acquireLock();
            return () => wakeLock.releaseLock();
        }, [isEnabled, wakeLock]),
    );
};
