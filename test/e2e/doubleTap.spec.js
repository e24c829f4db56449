import { getButton, getCenterPoint, getDialog, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { fillCart, getCartSummary, getTile } from "./support/register";
import { createStockedEvent, POSTCARD, VOLUME_3 } from "./support/setup";

const START_TIME = "2027-08-15T10:00:00+09:00";
const PAUSE_TIME = "2027-08-15T11:00:00+09:00";

/**
 * Taps `point`, waits until that has hidden `hiddenLocator`, and taps it again. With the clock
 * paused, this is a double tap on a machine of any speed.
 */
const doubleTapPoint = async (page, { point: { x, y }, hiddenLocator }) => {
    await page.clock.pauseAt(PAUSE_TIME);
    await page.mouse.click(x, y);
    await expect(hiddenLocator).toBeHidden();
    await page.mouse.click(x, y);
    await page.clock.resume();
};

test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: START_TIME });
    await page.goto("/");
    await createStockedEvent(page, [VOLUME_3, POSTCARD]);
});

test("the second tap of a double tap that closes an overlay does not press the tile under it", async ({
    page,
}) => {
    await fillCart(page, ["Vol.3"]);
    const point = await getCenterPoint(getTile(page, "Postcard"));
    await pressButton(page, "Total ¥500");
    const customerDisplay = getButton(page, /Tap anywhere to return/);
    await expect(customerDisplay).toBeVisible();

    await doubleTapPoint(page, { point, hiddenLocator: customerDisplay });

    // This tap is queued behind any that the double tap made.
    await getTile(page, "Vol.3").click();
    await expect(getCartSummary(page)).toHaveAccessibleName("Cart, 2 items, Vol.3 × 2");
});

for (const { removedName, keptName, expectedTotal } of [
    { removedName: "Vol.3", keptName: "Postcard", expectedTotal: "Total ¥600" },
    { removedName: "Postcard", keptName: "Vol.3", expectedTotal: "Total ¥1,000" },
]) {
    test(`a double tap on the remove button of ${removedName} keeps the other cart line`, async ({
        page,
    }) => {
        await fillCart(page, ["Vol.3", "Postcard"]);
        await getCartSummary(page).click();
        const cartSheet = getDialog(page, "Cart");
        const removeButton = getButton(cartSheet, `Remove ${removedName}`);
        const point = await getCenterPoint(removeButton);

        await doubleTapPoint(page, { point, hiddenLocator: removeButton });

        // This tap is queued behind any that the double tap made.
        await pressButton(cartSheet, `Increase ${keptName}`);
        await expect(getButton(cartSheet, expectedTotal)).toBeVisible();
    });
}
