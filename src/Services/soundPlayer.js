import { Platform } from "react-native";
import Sound from "react-native-sound";

export const createSoundPlayer = () => {
    // Silent mode mutes the "Ambient" category. Android needs mixWithOthers to leave other apps'
    // audio playing; on iOS it adds a Bluetooth option that is invalid for this category.
    const mixWithOthers = Platform.OS === "android";
    Sound.setCategory("Ambient", mixWithOthers);

    const sounds = {
        add: new Sound("add.wav", Sound.MAIN_BUNDLE),
        complete: new Sound("complete.wav", Sound.MAIN_BUNDLE),
        error: new Sound("error.wav", Sound.MAIN_BUNDLE),
    };

    return {
        playSound: soundName => {
            const sound = sounds[soundName];
            // Android ignores play() during playback. stop() never calls back if loading failed.
            sound.stop(() => sound.play());
        },
    };
};
