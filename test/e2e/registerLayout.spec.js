import { getButton, getText, openTab, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { completeSale, fillCart, getSaleRows, getTile } from "./support/register";
import {
    POSTCARD,
    VOLUME_3,
    createOpenEvent,
    createStockedEvent,
    setBroughtCount,
} from "./support/setup";

const SMALLEST_VIEWPORT = { width: 320, height: 568 };

/** The panel has no role. It is the innermost element that contains both of its key rows. */
const getCartPanel = page =>
    page
        .locator("div")
        .filter({ has: getButton(page, "Exact") })
        .filter({ has: getButton(page, "Complete") })
        .last();

const measureLayout = async page => ({
    firstTile: await getTile(page, "Vol.3").boundingBox(),
    secondTile: await getTile(page, "Postcard").boundingBox(),
    cartPanel: await getCartPanel(page).boundingBox(),
    exactKey: await getButton(page, "Exact").boundingBox(),
    completeButton: await getButton(page, "Complete").boundingBox(),
});

const expectTilesAboveCartPanel = async (page, productNames) => {
    const panelBox = await getCartPanel(page).boundingBox();
    for (const productName of productNames) {
        const tile = getTile(page, productName);
        await expect(tile).toBeInViewport({ ratio: 1 });
        const tileBox = await tile.boundingBox();
        expect(tileBox.y + tileBox.height).toBeLessThanOrEqual(panelBox.y);
    }
};

for (const viewport of [{ width: 390, height: 844 }, SMALLEST_VIEWPORT]) {
    test(`the tiles and the cart panel do not move during a sale at ${viewport.width}×${viewport.height}`, async ({
        page,
    }) => {
        await page.setViewportSize(viewport);
        await page.goto("/");
        await createStockedEvent(page, [{ ...VOLUME_3, broughtCount: 1 }, POSTCARD]);
        await expect(getButton(page, "Postcard, ¥300, 30 left")).toBeVisible();
        const expectedLayout = await measureLayout(page);

        await fillCart(page, ["Postcard", "Vol.3", "Vol.3"]);
        await expect(getText(page, "Stock will go negative: Vol.3")).toBeVisible();
        expect(await measureLayout(page), "layout with a notice").toEqual(expectedLayout);

        await pressButton(page, "Undo last tap");
        await pressButton(page, "¥10,000");
        await expect(page.getByRole("status", { name: "Change ¥9,200" })).toBeVisible();
        expect(await measureLayout(page), "layout with change due").toEqual(expectedLayout);

        await completeSale(page);
        await expect(getTile(page, "Vol.3")).toHaveAccessibleName(/Sold out$/);
        await expect(getSaleRows(page)).toHaveCount(1);
        expect(await measureLayout(page), "layout after Complete").toEqual(expectedLayout);
    });
}

test("the tiles do not move after the first sale of a product with no stock entered", async ({
    page,
}) => {
    await page.goto("/");
    await createOpenEvent(page, [VOLUME_3, POSTCARD]);
    await setBroughtCount(page, POSTCARD);
    await openTab(page, "Register");
    await fillCart(page, ["Vol.3"]);
    await pressButton(page, "Exact");
    const expectedLayout = await measureLayout(page);

    await pressButton(page, "Complete");
    await pressButton(page, "Complete anyway");

    await expect(getTile(page, "Vol.3")).toHaveAccessibleName(/Check count$/);
    expect(await measureLayout(page)).toEqual(expectedLayout);
});

test.describe("at 320×568", () => {
    test.use({ viewport: SMALLEST_VIEWPORT });

    test("a full row of two large tiles stays visible", async ({ page }) => {
        await page.goto("/");
        await createStockedEvent(page, [VOLUME_3, POSTCARD]);

        await fillCart(page, ["Vol.3"]);

        await expectTilesAboveCartPanel(page, ["Vol.3", "Postcard"]);
    });

    test("a full row of three tiles stays visible", async ({ page }) => {
        await page.goto("/?sample");

        await fillCart(page, ["Night Train Vol.3"]);

        await expectTilesAboveCartPanel(page, [
            "Night Train Vol.3",
            "Night Train Vol.2",
            "Seaside Sketches",
        ]);
    });
});
