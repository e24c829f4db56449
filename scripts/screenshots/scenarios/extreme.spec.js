import kebabCase from "lodash/kebabCase";
import { padName } from "../../../dev/sample/extremeValues";
import { test } from "../support/fixtures";

// An extreme name starts with the sample name, so the same prefixes find the controls.
test.beforeEach(({ app }) => app.openPreview("/?sample=extreme"));

test("selling", { tag: "@wide" }, async ({ app, productNames }) => {
    await app.findControl("button", productNames.seasideSketches).click({ clickCount: 12 });
    await app.pressControl("button", productNames.nightTrain3);
    await app.captureScreen("extreme-cart-unpaid");
    await app.showCartKeypad();
    await app.pressKeypadKeys("99999999");
    await app.captureScreen("extreme-cart-expanded");
    await app.pressButton("common.total");
    await app.captureScreen("extreme-customer-display");
    await app.pressButton("common.total");
    await app.pressButton("register.complete");
    await app.captureScreen("extreme-sale-saved");
    await app.pressButton("sales.listTitle");
    await app.captureScreen("extreme-sales");
    await app.openLatestSale();
    await app.capturePages("extreme-sale-detail");
});

test("a total over the limit", async ({ app, productNames }) => {
    await app
        .findControl("button", productNames.seasideSketches)
        .click({ clickCount: 113, timeout: 60_000 });
    await app.waitForText("register.overLimit", { amount: "¥99,999,999" });
    await app.captureScreen("extreme-cart-over-limit");
});

test("stock and catalogue", async ({ app, productNames }) => {
    await app.openTab("stock");
    await app.captureScreen("extreme-stock");
    await app.pressRecordAction("stock.setBrought", productNames.nightTrain2);
    await app.captureScreen("extreme-set-brought");
    await app.closeOverlay();
    await app.pressControl("button", productNames.nightTrain3);
    await app.captureScreen("extreme-stock-history");
    await app.closeOverlay();
    await app.pressButton("catalogue.title");
    await app.captureScreen("extreme-catalogue");
    await app.pressControl("button", productNames.nightTrain3);
    await app.captureScreen("extreme-product-edit");
});

test("reports", async ({ app }) => {
    await app.openTab("stats");
    await app.capturePages("extreme-stats");
    await app.chooseOption("reports.allEvents");
    await app.captureScreen("extreme-stats-all-events");
    await app.pressButton("export.title");
    await app.captureScreen("extreme-export");
});

test("events and close-out", async ({ app, eventNames }) => {
    await app.openEvents();
    await app.captureScreen("extreme-events");
    await app.pressRecordAction("events.open", eventNames.winterMarket);
    await app.captureScreen("extreme-event-switch-dialog");
    await app.pressButton("common.cancel");
    await app.pressButton("events.moreActions", { name: padName(eventNames.summerFair) });
    await app.captureScreen("extreme-event-menu");
    await app.pressButton("reconciliation.title");
    await app.captureScreen("extreme-close-out");
    for (const stepName of ["cashCount", "stockCount", "expenses", "consignment"]) {
        await app.pressButton(`reconciliation.${stepName}`);
        await app.captureScreen(`extreme-${kebabCase(stepName)}`);
        await app.pressButton("common.back");
    }
});
