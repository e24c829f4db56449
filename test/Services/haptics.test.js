import { installNativeModules } from "./support/nativeModules";

test.each([
    ["add", "impactLight"],
    ["complete", "notificationSuccess"],
    ["error", "notificationError"],
])("%s triggers %s, subject to the system setting", (hapticName, expectedType) => {
    const trigger = jest.fn();
    installNativeModules("android", { RNHapticFeedback: { trigger } });
    const { createHaptics } = require("../../src/Services/haptics");

    createHaptics().triggerHaptic(hapticName);

    expect(trigger).toHaveBeenCalledWith(expectedType, {
        enableVibrateFallback: false,
        ignoreAndroidSystemSettings: false,
    });
});
