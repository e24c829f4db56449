import fs from "node:fs";
import path from "node:path";
import { waitUntilIdle } from "./waitUntilIdle";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../build/screenshots");
/** Consecutive pictures of a scrolling page overlap by the rest of its height. */
const SCROLL_STEP_RATIO = 0.9;

/** Resolves to a handle of the uncovered view that scrolls vertically, or else of the body. */
const findScrollView = page =>
    page.evaluateHandle(
        () =>
            [...document.querySelectorAll("div")].findLast(
                element =>
                    element.scrollHeight > element.clientHeight &&
                    getComputedStyle(element).overflowY === "auto" &&
                    !element.closest("[aria-hidden=true]"),
            ) ?? document.body,
    );

export const createCaptureFunctions = (page, variantName) => {
    const getPicturePath = name => path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`);

    /** An earlier run may have needed more pages than this one. */
    const deleteLaterPages = name => {
        for (let number = 2; fs.existsSync(getPicturePath(`${name}-${number}`)); number++) {
            fs.rmSync(getPicturePath(`${name}-${number}`));
        }
    };

    const captureScreen = async name => {
        await waitUntilIdle(page);
        await page.screenshot({ path: getPicturePath(name) });
    };

    /** Captures the scrolling content from top to bottom as `name`, `name-2` and so on. */
    const capturePages = async name => {
        await waitUntilIdle(page);
        const scrollView = await findScrollView(page);
        const scrollToPage = pageIndex =>
            scrollView.evaluate((element, heightCount) => {
                element.scrollTop = element.clientHeight * heightCount;
            }, pageIndex * SCROLL_STEP_RATIO);
        const isAtEnd = () =>
            scrollView.evaluate(
                element => element.scrollTop + element.clientHeight >= element.scrollHeight - 1,
            );

        deleteLaterPages(name);
        await scrollToPage(0);
        await captureScreen(name);
        for (let pageIndex = 1; !(await isAtEnd()); pageIndex++) {
            await scrollToPage(pageIndex);
            await captureScreen(`${name}-${pageIndex + 1}`);
        }
        await scrollToPage(0);
        await waitUntilIdle(page);
    };

    return { captureScreen, capturePages };
};
