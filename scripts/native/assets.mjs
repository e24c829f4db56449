import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import plist from "plist";
import { listBundleResources } from "./xcodeProject.mjs";

const ANDROID_FONT_DIRECTORY = "android/app/src/main/assets/fonts";
const ANDROID_SOUND_DIRECTORY = "android/app/src/main/res/raw";

// Once autolinked, this package copies its font into both apps. iOS still needs it in UIAppFonts.
const ICON_FONT_DIRECTORY = "node_modules/@react-native-vector-icons/material-design-icons/fonts";

const listFiles = (directory, extension) =>
    readdirSync(directory)
        .filter(fileName => fileName.endsWith(extension))
        .map(fileName => path.join(directory, fileName));

const listFonts = () => listFiles("assets/fonts", ".ttf");
const listSounds = () => listFiles("assets/sounds", ".wav");

const findCopyErrors = (sourcePaths, targetDirectory) =>
    sourcePaths.flatMap(sourcePath => {
        const copyPath = path.join(targetDirectory, path.basename(sourcePath));
        if (!existsSync(copyPath)) {
            return [`${copyPath} is missing`];
        }
        const isIdentical = readFileSync(copyPath).equals(readFileSync(sourcePath));
        return isIdentical ? [] : [`${copyPath} differs from ${sourcePath}`];
    });

export const findAndroidAssetErrors = () => [
    ...findCopyErrors(listFonts(), ANDROID_FONT_DIRECTORY),
    ...findCopyErrors(listSounds(), ANDROID_SOUND_DIRECTORY),
];

export const findIosAssetErrors = () => {
    const resourcePaths = listBundleResources();
    const { UIAppFonts = [] } = plist.parse(readFileSync("ios/Hanpucho/Info.plist", "utf8"));

    return [
        ...[...listFonts(), ...listSounds()]
            .filter(assetPath => !resourcePaths.includes(assetPath))
            .map(assetPath => `${assetPath} is not in Copy Bundle Resources`),
        ...resourcePaths
            .filter(resourcePath => !existsSync(resourcePath))
            .map(resourcePath => `${resourcePath} is in Copy Bundle Resources but does not exist`),
        ...[...listFonts(), ...listFiles(ICON_FONT_DIRECTORY, ".ttf")]
            .map(fontPath => path.basename(fontPath))
            .filter(fileName => !UIAppFonts.includes(fileName))
            .map(fileName => `${fileName} is not in UIAppFonts`),
    ];
};
