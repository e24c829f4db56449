import { readdirSync, readFileSync } from "node:fs";
import { runReactNativeCli } from "./cli.mjs";

const hasNativeCode = packageName =>
    readdirSync(`node_modules/${packageName}`).some(
        entryName => entryName === "android" || entryName.endsWith(".podspec"),
    );

/** Returns a message for each platform on which a native dependency is not autolinked. */
export const findAutolinkingErrors = () => {
    const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
    const linkedDependencies = JSON.parse(runReactNativeCli(["config"])).dependencies;

    return Object.keys(dependencies)
        .filter(packageName => packageName !== "react-native" && hasNativeCode(packageName))
        .flatMap(packageName =>
            ["android", "ios"]
                .filter(platform => !linkedDependencies[packageName]?.platforms[platform])
                .map(platform => `${packageName} is not autolinked on ${platform}`),
        );
};
