import { join } from "node:path";
import expectedReports from "../fixtures/backup-v1.expected.json";
import {
    getButton,
    getFigure,
    getRadio,
    openTab,
    pressButton,
    selectRadio,
} from "./support/controls";
import { chooseFile, downloadFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { getSaleRows, getTile, sellProducts } from "./support/register";
import { VOLUME_3, createStockedEvent } from "./support/setup";

const VERSION_1_BACKUP_PATH = join(__dirname, "../fixtures/backup-v1.json");

const formatYen = amount => `¥${amount.toLocaleString("en-US")}`;

const downloadBackup = async page => {
    await openTab(page, "Settings");
    await pressButton(page, /^Back up data/);
    return { ...(await downloadFile(page, "Save to files")), mimeType: "application/json" };
};

const restoreBackup = async (page, file) => {
    await openTab(page, "Settings");
    await pressButton(page, "Restore");
    await chooseFile(page, /^Choose a backup file/, file);
    await pressButton(page, "Replace data");
    await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
};

const expectStats = async (page, { grossTotal, saleCount, unitCount, revenueByHour, items }) => {
    await expect(getFigure(page, `Gross total ${formatYen(grossTotal)}`)).toBeVisible();
    await expect(getFigure(page, `Sales ${saleCount}`)).toBeVisible();
    await expect(getFigure(page, new RegExp(`^Units handed over ${unitCount}\\b`))).toBeVisible();
    for (const [hour, revenue] of Object.entries(revenueByHour)) {
        await expect(
            getRadio(page, new RegExp(`^${hour}:00, ${formatYen(revenue)}, `)),
        ).toBeVisible();
    }
    for (const item of items) {
        const sellThroughPercent = Math.round((100 * item.unitCount) / item.stockedCount);
        const figures = `Units ${item.unitCount}, Revenue ${formatYen(item.revenue)}, .+, Sell-through ${sellThroughPercent}%`;
        await expect(getButton(page, new RegExp(`^${item.name}, ${figures}$`))).toBeVisible();
    }
};

test("restoring a downloaded backup removes the sales made after it", async ({ page }) => {
    await page.goto("/");
    await createStockedEvent(page, [VOLUME_3]);
    await sellProducts(page, ["Vol.3"]);
    const backupFile = await downloadBackup(page);
    await openTab(page, "Register");
    await sellProducts(page, ["Vol.3", "Vol.3"]);

    await restoreBackup(page, backupFile);

    await openTab(page, "Register");
    await expect(getTile(page, "Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 6 left");
    await expect(getSaleRows(page)).toHaveCount(1);
    await openTab(page, "Stats");
    await expect(getFigure(page, "Gross total ¥500")).toBeVisible();
});

test("a backup restored on a fresh install backs up to the same records", async ({ page }) => {
    await page.goto("/?sample");
    const sourceFile = await downloadBackup(page);

    await page.goto("/");
    await restoreBackup(page, sourceFile);

    const restoredFile = await downloadBackup(page);
    const sourceBackup = JSON.parse(sourceFile.buffer);
    expect(sourceBackup.sales).not.toHaveLength(0);
    expect(JSON.parse(restoredFile.buffer)).toEqual({
        ...sourceBackup,
        exportedAt: expect.any(Number),
    });
});

test.describe("backup-v1.json", () => {
    test.beforeEach(async ({ page }) => {
        await page.goto("/");
        await restoreBackup(page, VERSION_1_BACKUP_PATH);
        await openTab(page, "Stats");
    });

    test("restores to the expected Stats of all events", async ({ page }) => {
        await selectRadio(page, "All events");

        await expectStats(page, expectedReports.allEvents);
    });

    for (const [eventName, expectedReport] of Object.entries(expectedReports.events)) {
        test(`restores to the expected Stats of ${eventName}`, async ({ page }) => {
            await pressButton(page, /^Event: /);
            await selectRadio(page, new RegExp(`^${eventName}, `));

            await expectStats(page, expectedReport);
        });
    }
});
