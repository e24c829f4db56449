import path from "node:path";
import kebabCase from "lodash/kebabCase";
import { test } from "../support/fixtures";

const BACKUP_PATH = path.resolve(__dirname, "../../../test/fixtures/backup-v1.json");
const TEXT_FILE = { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("notes") };

test.beforeEach(async ({ app }) => {
    await app.openPreview("/?sample");
    await app.openTab("settings");
});

test("setting sheets and About", async ({ app }) => {
    for (const settingName of ["quickAmounts", "currency", "lowThreshold", "language"]) {
        await app.pressButton(`settings.${settingName}`);
        await app.captureScreen(`settings-${kebabCase(settingName)}`);
        await app.closeOverlay();
    }
    await app.pressButton("common.appName");
    await app.capturePages("settings-about");
});

test("backup", { tag: "@guide" }, async ({ app }) => {
    await app.pressButton("backup.title");
    await app.captureScreen("backup");
    await app.setFault({ sqlFragment: "FROM sale_lines WHERE rowid BETWEEN" });
    await app.pressButton("export.save");
    await app.captureScreen("backup-saving");
});

test("restore", { tag: "@guide" }, async ({ app }) => {
    await app.pressButton("backup.restore");
    await app.waitForText("backup.noAutomatic");
    await app.captureScreen("restore");
    await app.chooseBackupFile(TEXT_FILE);
    await app.waitForText("backup.notRecognised");
    await app.captureScreen("restore-refused");
    await app.closeOverlay();
    await app.chooseBackupFile(BACKUP_PATH);
    await app.waitForText("backup.confirmTitle");
    await app.captureScreen("restore-dialog");
    await app.setFault({ sqlFragment: "INTO sale_lines" });
    await app.pressButton("backup.confirm");
    await app.captureScreen("restore-progress");
});

test("restoring a saved backup", async ({ app, page }) => {
    await app.pressButton("backup.title");
    const downloadPromise = page.waitForEvent("download");
    await app.pressButton("export.save");
    const download = await downloadPromise;
    await app.pressButton("backup.restore");
    await app.chooseBackupFile(await download.path());
    await app.pressButton("backup.confirm");
    await app.waitForText("backup.restored");
    await app.captureScreen("restore-done-toast");
    await page.getByRole("alert").waitFor({ state: "hidden" });
    await app.pressButton("backup.restore");
    await app.waitForText("backup.triggers.beforeRestore");
    await app.captureScreen("restore-automatic-backups");
});
