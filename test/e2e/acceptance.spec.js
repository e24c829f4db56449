import { killBrowser } from "./support/browserProcess";
import {
    fillField,
    getButton,
    getDialog,
    getFigure,
    getRadio,
    getText,
    openTab,
    pressButton,
    typeOnKeypad,
} from "./support/controls";
import { openExport } from "./support/export";
import { downloadFile, extractPdfText, parseCsv } from "./support/files";
import { expect, test } from "./support/fixtures";
import {
    completeSale,
    fillCart,
    getCartSummary,
    getSaleRows,
    getTile,
    sellProducts,
} from "./support/register";
import {
    POSTCARD,
    VOLUME_3,
    createOpenEvent,
    createStockedEvent,
    setBroughtCount,
} from "./support/setup";

const openProductForm = async (page, productName) => {
    await openTab(page, "Stock");
    await pressButton(page, "Catalogue");
    await expect(page.getByRole("heading", { name: "Catalogue" })).toBeVisible();
    await page.getByRole("button", { name: productName }).click();
};

/** The sales have four lines and five units, and total ¥2,100. */
const createEventWithThreeSales = async page => {
    await createStockedEvent(page, [
        { name: "新刊①", price: 500, broughtCount: 10 },
        { name: "ねこアクキー", price: 300, broughtCount: 10 },
    ]);
    await sellProducts(page, ["新刊①", "新刊①"]);
    await sellProducts(page, ["新刊①", "ねこアクキー"]);
    await sellProducts(page, ["ねこアクキー"]);
};

test("acceptance check 1: a new event and a new product appear in their lists", async ({
    page,
}) => {
    await page.goto("/");

    await pressButton(page, "Create event");
    await fillField(page, "Name", "Summer Fair");
    await pressButton(page, "Save");
    await pressButton(page, "Event: Summer Fair, Planned");
    await expect(getRadio(page, /^Summer Fair, .+, Planned$/)).toBeVisible();

    await pressButton(page, "Back");
    await pressButton(page, "Add your products");
    await pressButton(page, "Add product");
    await fillField(page, "Name", "Vol.3");
    await fillField(page, "Price", 500);
    await pressButton(page, "Save");
    await expect(getButton(page, /^Vol\.3 .*¥500$/)).toBeVisible();
});

test("acceptance check 2: setting brought to 7 shows brought 7 and remaining 7", async ({
    page,
}) => {
    await page.goto("/");
    await createOpenEvent(page, [VOLUME_3]);

    await setBroughtCount(page, { name: "Vol.3", broughtCount: 7 });

    await expect(getButton(page, "Vol.3, Brought 7, Added 0, Sold 0, Remaining 7")).toBeVisible();
});

test("acceptance check 3: a sale updates the change, the stock and Stats", async ({ page }) => {
    await page.goto("/");
    await createStockedEvent(page, [VOLUME_3]);

    await fillCart(page, ["Vol.3", "Vol.3"]);
    await pressButton(page, "¥1,000");
    await completeSale(page);

    await expect(getText(page, "Change ¥0")).toBeVisible();
    await expect(getTile(page, "Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 5 left");
    await openTab(page, "Stock");
    await expect(getButton(page, "Vol.3, Brought 7, Added 0, Sold 2, Remaining 5")).toBeVisible();
    await openTab(page, "Stats");
    await expect(getFigure(page, "Gross total ¥1,000")).toBeVisible();
    await expect(getFigure(page, "Units handed over 2")).toBeVisible();
});

test("acceptance check 4: voiding the sale restores the stock and Stats", async ({ page }) => {
    await page.goto("/");
    await createStockedEvent(page, [VOLUME_3]);
    await sellProducts(page, ["Vol.3", "Vol.3"]);
    await openTab(page, "Stats");
    await expect(getFigure(page, "Gross total ¥1,000")).toBeVisible();

    await openTab(page, "Register");
    await getSaleRows(page).click();
    await pressButton(page, "Void");
    await pressButton(page, "Void sale");
    await pressButton(page, "Back");

    await expect(getTile(page, "Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 7 left");
    await openTab(page, "Stats");
    await expect(getFigure(page, "Gross total ¥0")).toBeVisible();
    await expect(getFigure(page, "Units handed over 0")).toBeVisible();
});

test("acceptance check 5: a sold product is archived instead of deleted", async ({ page }) => {
    await page.goto("/");
    await createStockedEvent(page, [VOLUME_3, POSTCARD]);
    await sellProducts(page, ["Vol.3"]);

    await openProductForm(page, "Vol.3");
    await pressButton(page, "Delete product");
    await pressButton(getDialog(page, "This product cannot be deleted"), "Archive");

    await expect(getButton(page, "Vol.3 Archived ¥500")).toBeVisible();
    await pressButton(page, "Back");
    await openTab(page, "Register");
    await expect(getTile(page, "Postcard")).toBeVisible();
    await expect(getTile(page, "Vol.3")).toBeHidden();
    await openTab(page, "Stats");
    await expect(getButton(page, /^Vol\.3, Units 1, Revenue ¥500, /)).toBeVisible();
});

test("acceptance check 6: a deleted product leaves the catalogue and Stock", async ({ page }) => {
    await page.goto("/");
    await createStockedEvent(page, [VOLUME_3, POSTCARD]);

    await openProductForm(page, "Vol.3");
    await pressButton(page, "Delete product");
    await pressButton(getDialog(page, "Delete “Vol.3”?"), "Delete");

    await expect(getButton(page, /^Postcard .*¥300$/)).toBeVisible();
    await expect(getButton(page, /Vol\.3/)).toHaveCount(0);
    await pressButton(page, "Back");
    await expect(getButton(page, /^Postcard, Brought 30, /)).toBeVisible();
    await expect(getButton(page, /Vol\.3/)).toHaveCount(0);
});

test("acceptance check 7: Complete stays disabled with ¥500 received for ¥800", async ({
    page,
}) => {
    await page.goto("/");
    await createStockedEvent(page, [VOLUME_3, POSTCARD]);
    await fillCart(page, ["Vol.3", "Postcard"]);

    await pressButton(page, "Keypad");
    await typeOnKeypad(page, 500);

    await expect(getButton(page, "Total ¥800")).toBeVisible();
    await expect(getButton(page, "Received ¥500")).toBeVisible();
    await expect(page.getByRole("status", { name: "Change ¥300 short" })).toBeVisible();
    await expect(getButton(page, "Complete")).toBeDisabled();
});

test("acceptance check 8: a price edit changes neither a past sale nor Stats", async ({ page }) => {
    await page.goto("/");
    await createStockedEvent(page, [VOLUME_3]);
    await sellProducts(page, ["Vol.3"]);

    await openProductForm(page, "Vol.3");
    await fillField(page, "Price", 600);
    await pressButton(page, "Save");

    await expect(getButton(page, /^Vol\.3 .*¥600$/)).toBeVisible();
    await pressButton(page, "Back");
    await openTab(page, "Stats");
    await expect(getFigure(page, "Gross total ¥500")).toBeVisible();
    await expect(getButton(page, /^Vol\.3, Units 1, Revenue ¥500, /)).toBeVisible();
    await openTab(page, "Register");
    await getSaleRows(page).click();
    await expect(getText(page, "¥500 × 1")).toBeVisible();
});

test("acceptance check 9: the CSV has a BOM, Japanese names and one row per line", async ({
    page,
}) => {
    await page.goto("/");
    await createEventWithThreeSales(page);

    await openExport(page, "CSV");
    const { buffer } = await downloadFile(page, "Share");

    const rows = parseCsv(buffer);
    expect([...buffer.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(Object.keys(rows[0]).join()).toBe(
        "event,date,time,saleId,item,unitPrice,quantity,free,lineTotal,status",
    );
    expect(rows).toMatchObject([
        { item: "新刊①", unitPrice: "500", quantity: "2", lineTotal: "1000" },
        { item: "新刊①", unitPrice: "500", quantity: "1", lineTotal: "500" },
        { item: "ねこアクキー", unitPrice: "300", quantity: "1", lineTotal: "300" },
        { item: "ねこアクキー", unitPrice: "300", quantity: "1", lineTotal: "300" },
    ]);
    expect(new Set(rows.map(row => row.saleId)).size).toBe(3);
});

test("acceptance check 10: the totals of the shared PDF match Stats", async ({ page }) => {
    const expectedFigures = [
        "Gross total ¥2,100",
        "Sales 3",
        "Units handed over 5",
        "Per sale ¥700",
    ];
    await page.goto("/");
    await createEventWithThreeSales(page);

    await openExport(page, "PDF");
    const { buffer } = await downloadFile(page, "Share");

    const pdfText = await extractPdfText(buffer);
    await pressButton(page, "Back");
    for (const expectedFigure of expectedFigures) {
        await expect(getFigure(page, expectedFigure)).toBeVisible();
        expect(pdfText).toContain(`${expectedFigure} `);
    }
    await expect(
        getButton(page, "新刊①, Units 3, Revenue ¥1,500, Share 71%, Sell-through 30%"),
    ).toBeVisible();
    expect(pdfText).toContain(" 3 ¥1,500 71% 30% ");
});

test("acceptance check 11: a sale and an export succeed offline, with no request", async ({
    page,
    context,
}) => {
    // The preview downloads the app itself, which a phone has installed.
    await page.goto("/");
    await expect(getButton(page, "Create event")).toBeVisible();
    const requestUrls = [];
    context.on("request", request => requestUrls.push(request.url()));
    page.on("websocket", socket => requestUrls.push(socket.url()));
    await context.setOffline(true);
    await page.waitForFunction(() => !navigator.onLine);

    await createStockedEvent(page, [VOLUME_3]);
    await sellProducts(page, ["Vol.3"]);
    await openExport(page, "CSV");
    const { buffer } = await downloadFile(page, "Share");

    expect(parseCsv(buffer)).toMatchObject([
        { item: "Vol.3", lineTotal: "500", status: "completed" },
    ]);
    expect(requestUrls).toEqual([]);
});

test("acceptance check 12: the cart and the sales survive a force-quit", async ({
    launchPersistentBrowser,
}) => {
    const firstPage = await launchPersistentBrowser();
    await firstPage.goto("/");
    await createStockedEvent(firstPage, [VOLUME_3, POSTCARD]);
    await sellProducts(firstPage, ["Vol.3", "Vol.3"]);
    await fillCart(firstPage, ["Vol.3", "Postcard", "Postcard"]);

    await killBrowser(firstPage);
    const page = await launchPersistentBrowser();
    await page.goto("/");

    await expect(getButton(page, "Vol.3, ¥500, 5 left, 1 in cart")).toBeVisible();
    await expect(getButton(page, "Postcard, ¥300, 30 left, 2 in cart")).toBeVisible();
    await expect(getCartSummary(page)).toHaveAccessibleName(/^Cart, 3 items, /);
    await expect(getButton(page, "Total ¥1,100")).toBeVisible();
    await expect(getSaleRows(page)).toHaveAccessibleName(/, Vol\.3 × 2, ¥1,000$/);
    await openTab(page, "Stats");
    await expect(getFigure(page, "Gross total ¥1,000")).toBeVisible();
});
