// Runs the steps of a native release build that need no SDK, and checks both native projects.

import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";
import { findAndroidAssetErrors, findIosAssetErrors } from "./native/assets.mjs";
import { findAutolinkingErrors } from "./native/autolinking.mjs";
import { buildBundle, compileBundle, findBundleErrors } from "./native/bundle.mjs";
import { runReactNativeCli } from "./native/cli.mjs";

const OUTPUT_DIRECTORY = "build/native";

const reportResult = (checkName, errors) => {
    console.log(`${errors.length === 0 ? "PASS" : "FAIL"} ${checkName}`);
    for (const error of errors) {
        console.log(`     ${error}`);
        process.exitCode = 1;
    }
};

// Every path in these checks is relative to the project root.
process.chdir(path.resolve(import.meta.dirname, ".."));
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

reportResult("autolinking", findAutolinkingErrors());
reportResult("android fonts and sounds", findAndroidAssetErrors());
reportResult("ios fonts and sounds", findIosAssetErrors());

runReactNativeCli(["codegen", "--platform=all", `--outputPath=${OUTPUT_DIRECTORY}/codegen`]);
console.log("PASS codegen");

for (const platform of ["android", "ios"]) {
    const { bundlePath, sourceMapPath } = buildBundle(platform, OUTPUT_DIRECTORY);
    reportResult(`${platform} release bundle`, findBundleErrors(sourceMapPath));
    compileBundle(bundlePath);
    console.log(`PASS ${platform} hermesc`);
}
