import { trigger } from "react-native-haptic-feedback";

const FEEDBACK_TYPES = {
    add: "impactLight",
    complete: "notificationSuccess",
    error: "notificationError",
};

export const createHaptics = () => ({
    triggerHaptic: hapticName => trigger(FEEDBACK_TYPES[hapticName]),
});
