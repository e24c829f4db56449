import { fillField, getButton, getRadio, getText, openTab, pressButton } from "./support/controls";
import { openExport } from "./support/export";
import { downloadFile, parseCsv } from "./support/files";
import { expect, test } from "./support/fixtures";
import { getSaleRows, sellProducts } from "./support/register";
import { VOLUME_3, createStockedEvent } from "./support/setup";

/** In UTC and in Los Angeles it is still August 14. */
const MORNING_IN_JAPAN = new Date("2027-08-15T08:30:00+09:00");

test("a sale at 08:30 in Japan keeps its date and hour in Los Angeles", async ({
    launchPersistentBrowser,
}) => {
    const tokyoPage = await launchPersistentBrowser({ timezoneId: "Asia/Tokyo" });
    await tokyoPage.clock.setFixedTime(MORNING_IN_JAPAN);
    await tokyoPage.goto("/");
    await createStockedEvent(tokyoPage, [VOLUME_3]);
    await sellProducts(tokyoPage, ["Vol.3"]);
    await tokyoPage.context().close();

    const page = await launchPersistentBrowser({ timezoneId: "America/Los_Angeles" });
    await page.goto("/");

    expect(await page.evaluate(date => date.getHours(), MORNING_IN_JAPAN)).toBe(16);
    await getSaleRows(page).click();
    await expect(getText(page, "Summer Fair · Aug 15, 2027 · 08:30")).toBeVisible();
    await pressButton(page, "Back");
    await openTab(page, "Stats");
    await expect(getRadio(page, "8:00, ¥500, 1 sale")).toBeVisible();
    await openExport(page, "CSV");
    const { buffer } = await downloadFile(page, "Share");
    expect(parseCsv(buffer)).toMatchObject([{ date: "2027-08-15", time: "08:30:00" }]);
});

test.describe("the event form", () => {
    test.beforeEach(async ({ page }) => {
        await page.clock.setFixedTime(MORNING_IN_JAPAN);
        await page.goto("/");
        await pressButton(page, "Create event");
    });

    test("starts at the device's local date", async ({ page }) => {
        await expect(getButton(page, "Date: Aug 15, 2027")).toBeVisible();
    });

    test("saves the date chosen in the date picker", async ({ page }) => {
        await fillField(page, "Name", "Winter Market");

        await pressButton(page, /^Date: /);
        await fillField(page, "Date", "2027-12-30");
        await pressButton(page, "Save");
        await pressButton(page, "Event: Winter Market, Planned");

        await expect(getRadio(page, "Winter Market, Dec 30, 2027, Planned")).toBeVisible();
    });
});
