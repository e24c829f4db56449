import { installNativeModules } from "./support/nativeModules";

/** As on Android, the fake ignores play() until the sound has been stopped. */
const loadAdapter = (platform, { unreadableFile } = {}) => {
    const players = new Map();
    const playedFiles = [];
    const nativeModule = {
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        setCategory: jest.fn(),
        getDirectories: () => ({ MainBundlePath: "/Hanpucho.app" }),
        prepare: (file, key, _options, onLoad) => {
            if (file === unreadableFile) {
                onLoad({ code: -1, message: "resource not found" }, null);
                return;
            }
            players.set(key, { file, isPlaying: false });
            onLoad(null, { duration: 0.12 });
        },
        stop: (key, onStop) => {
            players.get(key).isPlaying = false;
            onStop();
        },
        play: key => {
            const player = players.get(key);
            if (!player.isPlaying) {
                player.isPlaying = true;
                playedFiles.push(player.file);
            }
        },
    };
    installNativeModules(platform, { RNSound: nativeModule });
    const { createSoundPlayer } = require("../../src/Services/soundPlayer");
    return { soundPlayer: createSoundPlayer(), nativeModule, playedFiles };
};

test.each([
    ["android", true],
    ["ios", false],
])("%s uses the category that silent mode mutes", (platform, expectedMixWithOthers) => {
    const { nativeModule } = loadAdapter(platform);

    expect(nativeModule.setCategory).toHaveBeenCalledWith("Ambient", expectedMixWithOthers);
});

test.each([
    ["android", "add", "add"],
    ["android", "complete", "complete"],
    ["android", "error", "error"],
    ["ios", "add", "/Hanpucho.app/add.wav"],
    ["ios", "complete", "/Hanpucho.app/complete.wav"],
    ["ios", "error", "/Hanpucho.app/error.wav"],
])("%s plays %s from its bundled file", (platform, soundName, expectedFile) => {
    const { soundPlayer, playedFiles } = loadAdapter(platform);

    soundPlayer.playSound(soundName);

    expect(playedFiles).toEqual([expectedFile]);
});

test("a sound that is still playing restarts", () => {
    const { soundPlayer, playedFiles } = loadAdapter("android");

    soundPlayer.playSound("add");
    soundPlayer.playSound("add");

    expect(playedFiles).toEqual(["add", "add"]);
});

test("a sound that fails to load is silent while the others play", () => {
    const { soundPlayer, playedFiles } = loadAdapter("android", { unreadableFile: "add" });

    soundPlayer.playSound("add");
    soundPlayer.playSound("complete");

    expect(playedFiles).toEqual(["complete"]);
});
