import kebabCase from "lodash/kebabCase";
import { CRASH_MESSAGE, test } from "../support/fixtures";

const DISK_FULL_MESSAGE = "database or disk is full";
const VERSION_QUERY = "PRAGMA user_version";

/** The fault at launch that leads to each `recovery.<name>` screen. */
const LAUNCH_FAULTS = {
    unreadable: { sqlFragment: VERSION_QUERY, errorMessage: "file is not a database" },
    diskFull: { sqlFragment: VERSION_QUERY, errorMessage: DISK_FULL_MESSAGE },
    newerVersion: { sqlFragment: VERSION_QUERY, rows: [{ user_version: 999 }] },
};

test.beforeEach(({ app }) => app.openPreview("/?sample"));

for (const [failureName, fault] of Object.entries(LAUNCH_FAULTS)) {
    test(`recovery: ${failureName}`, async ({ app }) => {
        await app.relaunchWithFault(fault);
        await app.waitForText(`recovery.${failureName}.title`);
        await app.capturePages(`recovery-${kebabCase(failureName)}`);
    });
}

test("recovery: crash", async ({ app, eventNames }) => {
    await app.openEvents();
    await app.setFault({ sqlFragment: "FROM app_state", errorMessage: CRASH_MESSAGE });
    await app.pressControl("radio", eventNames.winterMarket);
    await app.waitForText("recovery.crash.title");
    await app.captureScreen("recovery-crash");
});

test("a failed write", async ({ app, productNames }) => {
    await app.pressControl("button", productNames.nightTrain3);
    await app.pressButton("register.exact");
    await app.setFault({ sqlFragment: "INTO sales", errorMessage: DISK_FULL_MESSAGE });
    await app.pressButton("register.complete");
    await app.waitForText("errors.DISK_FULL");
    await app.captureScreen("failed-write-toast");
});

test("a failed read", async ({ app, productNames }) => {
    await app.openTab("stock");
    await app.waitForText("stock.setBrought");
    await app.setFault({ sqlFragment: "SELECT", errorMessage: "disk I/O error" });
    await app.pressControl("button", productNames.nightTrain3);
    await app.waitForText("common.loadFailed");
    await app.captureScreen("failed-read-dialog");
    await app.pressButton("common.cancel");
    await app.openTab("stats");
    await app.waitForText("common.loadFailed");
    await app.captureScreen("failed-read");
});

test("loading", async ({ app }) => {
    const spinner = app.findControl("progressbar", app.t("common.loading"));
    await app.setFault({ sqlFragment: "SELECT" });
    await app.openTab("stats");
    await spinner.waitFor();
    await app.captureScreen("loading");
    await app.relaunchWithFault({ sqlFragment: VERSION_QUERY });
    await spinner.waitFor();
    await app.captureScreen("loading-launch");
});
