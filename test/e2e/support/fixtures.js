import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as baseTest, expect } from "@playwright/test";

const FAILING_MESSAGE_TYPES = ["error", "warning"];

const recordConsoleErrors = (context, consoleErrors) => {
    context.on("console", message => {
        if (FAILING_MESSAGE_TYPES.includes(message.type())) {
            consoleErrors.push(`${message.type()}: ${message.text()}`);
        }
    });
    context.on("weberror", webError => consoleErrors.push(`uncaught: ${webError.error()}`));
};

export const test = baseTest.extend({
    /** Fails every test that logs an error or a warning, or leaves an exception uncaught. */
    consoleErrors: [
        async ({ context }, runTest) => {
            const consoleErrors = [];
            recordConsoleErrors(context, consoleErrors);
            await runTest(consoleErrors);
            expect(consoleErrors).toEqual([]);
        },
        { auto: true },
    ],

    /**
     * A function that starts a browser process with `contextOptions` and returns its blank page.
     * The calls of one test share a profile directory, so only one browser can run at a time.
     */
    launchPersistentBrowser: async ({ playwright, launchOptions, consoleErrors }, runTest) => {
        const profileDirectory = await mkdtemp(join(tmpdir(), "hanpucho-profile-"));
        let context;
        await runTest(async contextOptions => {
            context = await playwright.chromium.launchPersistentContext(profileDirectory, {
                ...launchOptions,
                ...contextOptions,
            });
            recordConsoleErrors(context, consoleErrors);
            return context.pages()[0];
        });
        await context?.close();
        await rm(profileDirectory, { recursive: true, maxRetries: 5 });
    },
});

export { expect };
