import { getButton, getCenterPoint, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { fillCart, getCartSummary, getTile } from "./support/register";
import { createStockedEvent, POSTCARD, VOLUME_3 } from "./support/setup";

const START_TIME = "2027-08-15T10:00:00+09:00";
const PAUSE_TIME = "2027-08-15T11:00:00+09:00";

test("the second tap of a double tap that closes an overlay does not press the tile under it", async ({
    page,
}) => {
    await page.clock.install({ time: START_TIME });
    await page.goto("/");
    await createStockedEvent(page, [VOLUME_3, POSTCARD]);
    await fillCart(page, ["Vol.3"]);
    const { x, y } = await getCenterPoint(getTile(page, "Postcard"));
    await pressButton(page, "Total ¥500");
    const customerDisplay = getButton(page, /Tap anywhere to return/);
    await expect(customerDisplay).toBeVisible();

    // With the clock paused, the taps are a double tap on a machine of any speed.
    await page.clock.pauseAt(PAUSE_TIME);
    await page.mouse.click(x, y);
    await expect(customerDisplay).toBeHidden();
    await page.mouse.click(x, y);
    await page.clock.resume();

    // This tap is queued behind any that the double tap made.
    await getTile(page, "Vol.3").click();
    await expect(getCartSummary(page)).toHaveAccessibleName("Cart, 2 items, Vol.3 × 2");
});
