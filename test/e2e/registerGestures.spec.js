import {
    getButton,
    getCenterPoint,
    getDialog,
    getFigure,
    openTab,
    pressButton,
} from "./support/controls";
import { expect, test } from "./support/fixtures";
import { fillCart, getCartSummary, getSaleRows, getTile } from "./support/register";
import { POSTCARD, createStockedEvent } from "./support/setup";

/** Holds the tile until its stepper opens. */
const longPressTile = async (page, productName) => {
    await getTile(page, productName).hover();
    await page.mouse.down();
    await expect(getDialog(page, productName)).toBeVisible();
    await page.mouse.up();
};

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await createStockedEvent(page, [POSTCARD]);
});

test("a long press opens the stepper and adds nothing", async ({ page }) => {
    await longPressTile(page, "Postcard");
    await pressButton(page, "Done");

    await expect(getCartSummary(page)).toHaveAccessibleName(/^Cart, 0 items, /);
});

test("the stepper of a long press counts from 0", async ({ page }) => {
    await longPressTile(page, "Postcard");
    await pressButton(page, "Increase Postcard");
    await pressButton(page, "Increase Postcard");
    await pressButton(page, "Done");

    await expect(getCartSummary(page)).toHaveAccessibleName("Cart, 2 items, Postcard × 2");
});

test("twenty rapid taps add twenty", async ({ page }) => {
    const { x, y } = await getCenterPoint(getTile(page, "Postcard"));

    // Unlike locator.tap, touchscreen.tap does not wait for the tile between taps.
    for (let tapCount = 0; tapCount < 20; tapCount++) {
        await page.touchscreen.tap(x, y);
    }

    // Exact is queued behind every tap, so its amount is the final total.
    await pressButton(page, "Exact");
    await expect(getButton(page, "Received ¥6,000")).toBeVisible();
    await expect(getCartSummary(page)).toHaveAccessibleName("Cart, 20 items, Postcard × 20");
});

test("a double click on Complete saves one sale", async ({ page }) => {
    await fillCart(page, ["Postcard"]);
    await pressButton(page, "Exact");

    await getButton(page, "Complete").dblclick();

    await expect(getSaleRows(page)).toHaveCount(1);
    await openTab(page, "Stats");
    await expect(getFigure(page, "Sales 1")).toBeVisible();
    await expect(getFigure(page, "Gross total ¥300")).toBeVisible();
});
