import { expect, test } from "./support/fixtures";
import { fillCart, getCartSummary, getTile } from "./support/register";
import { VOLUME_3, createOpenEvent } from "./support/setup";

test("/?sample opens the sample circle in a separate database", async ({ page }) => {
    await page.goto("/");
    await createOpenEvent(page, [VOLUME_3]);
    await expect(getTile(page, "Vol.3")).toBeVisible();

    await page.goto("/?sample");
    await expect(getTile(page, "Seaside Sketches")).toBeVisible();
    await expect(getTile(page, "Vol.3")).toBeHidden();

    await page.goto("/");
    await expect(getTile(page, "Vol.3")).toBeVisible();
    await expect(getTile(page, "Seaside Sketches")).toBeHidden();
});

test("a reload does not seed the sample circle again", async ({ page }) => {
    await page.goto("/?sample");
    await fillCart(page, ["Postcard", "Postcard"]);

    await page.reload();

    await expect(getCartSummary(page)).toHaveAccessibleName("Cart, 2 items, Postcard × 2");
});
