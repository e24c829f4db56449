import { spawnSync } from "node:child_process";

/** Returns the command's stdout. Throws with that output when the exit status is not 0. */
export const runReactNativeCli = cliArguments => {
    const { status, stdout } = spawnSync(
        process.execPath,
        ["node_modules/react-native/cli.js", ...cliArguments],
        { encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] },
    );
    if (status !== 0) {
        throw new Error(`react-native ${cliArguments[0]} exited with status ${status}\n${stdout}`);
    }
    return stdout;
};
