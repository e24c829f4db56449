import { useCallback } from "react";
import { useSettingsStore } from "../Stores/settingsStore";
import { showToast } from "../Stores/toastStore";
import { useServices } from "./useServices";

/** Returns a function that plays the sound and haptic of "add", "complete" or "error". */
export const usePlayFeedback = () => {
    const { soundPlayer, haptics } = useServices();
    return useCallback(
        feedbackName => {
            const { soundOn, hapticsOn } = useSettingsStore.getState();
            if (soundOn) {
                soundPlayer.playSound(feedbackName);
            }
            if (hapticsOn) {
                haptics.triggerHaptic(feedbackName);
            }
        },
        [soundPlayer, haptics],
    );
};

/** Returns a function that shows the message of `error.code`, or else that of `fallbackCode`. */
export const useReportError = () => {
    const playFeedback = usePlayFeedback();
    return useCallback(
        (error, fallbackCode = "WRITE_FAILED") => {
            playFeedback("error");
            showToast({
                messageKey: [`errors.${error.code}`, `errors.${fallbackCode}`],
                values: error.details,
                tone: "error",
            });
        },
        [playFeedback],
    );
};
