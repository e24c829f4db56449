import { execFileSync } from "node:child_process";

/** Returns the command's stdout. Throws, with its output, when the exit status is not 0. */
export const runReactNativeCli = cliArguments =>
    execFileSync(process.execPath, ["node_modules/react-native/cli.js", ...cliArguments], {
        encoding: "utf8",
        stdio: "pipe",
    });
