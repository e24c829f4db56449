/** Sends SIGKILL to the browser that owns `page`, so that no unload handler or flush runs. */
export const killBrowser = async page => {
    const context = page.context();
    const cdpSession = await context.browser().newBrowserCDPSession();
    const { processInfo } = await cdpSession.send("SystemInfo.getProcessInfo");
    const browserProcess = processInfo.find(({ type }) => type === "browser");

    const closePromise = context.waitForEvent("close");
    process.kill(browserProcess.id, "SIGKILL");
    await closePromise;
};
