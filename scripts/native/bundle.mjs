import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { runReactNativeCli } from "./cli.mjs";

const DEVELOPMENT_DIRECTORIES = ["dev", "test"];

const HERMESC_EXECUTABLES = {
    darwin: "osx-bin/hermesc",
    linux: "linux64-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
};

/** Bundles as Gradle and Xcode do for Hermes: in production mode, without minifying. */
export const buildBundle = (platform, outputDirectory) => {
    const bundlePath = `${outputDirectory}/index.${platform}.bundle`;
    const sourceMapPath = `${bundlePath}.map`;
    runReactNativeCli([
        "bundle",
        `--platform=${platform}`,
        "--entry-file=index.js",
        "--dev=false",
        "--minify=false",
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}/${platform}-assets`,
    ]);
    return { bundlePath, sourceMapPath };
};

/** Compiles the bundle to Hermes bytecode. Throws on syntax that Hermes does not support. */
export const compileBundle = bundlePath =>
    execFileSync(
        `node_modules/hermes-compiler/hermesc/${HERMESC_EXECUTABLES[process.platform]}`,
        ["-emit-binary", "-O", "-w", "-out", `${bundlePath}.hbc`, bundlePath],
        { stdio: "inherit" },
    );

/** Returns a message for each bundled module that comes from one of DEVELOPMENT_DIRECTORIES. */
export const findBundleErrors = sourceMapPath => {
    const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
    return sources
        .map(source => path.relative(process.cwd(), source))
        .filter(modulePath => DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]))
        .map(modulePath => `${modulePath} is a development module`);
};
