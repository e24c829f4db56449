import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"];

const findChromiumOnPath = () =>
    process.env.PATH.split(delimiter)
        .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
        .find(path => existsSync(path));

/** Returns the path of the system's Chromium, for Playwright's `executablePath`. */
export const getChromiumPath = () => {
    const path = process.env.CHROMIUM_PATH || findChromiumOnPath();
    if (!path) {
        throw new Error(
            `getChromiumPath: PATH has no ${EXECUTABLE_NAMES.join(" or ")}, and CHROMIUM_PATH is not set`,
        );
    }
    return path;
};
