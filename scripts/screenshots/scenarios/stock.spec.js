import { test } from "../support/fixtures";

test.beforeEach(async ({ app }) => {
    await app.openPreview("/?sample");
    await app.openTab("stock");
});

test("stock sheets", { tag: "@guide" }, async ({ app, productNames }) => {
    await app.pressRecordAction("stock.setBrought", productNames.nightTrain3);
    await app.captureScreen("stock-set-brought");
    await app.pressButton("stock.skip");
    await app.pressKeypadKeys("40");
    await app.captureScreen("stock-set-brought-past-results");
    await app.pressSave();
    await app.pressControl("button", productNames.nightTrain3);
    await app.captureScreen("stock-history");
    await app.pressButton("reconciliation.consignment");
    await app.captureScreen("stock-consignment");
    await app.closeOverlay();
    await app.pressRecordAction("stock.addStock", productNames.nightTrain3);
    await app.captureScreen("stock-add");
    await app.closeOverlay();
    await app.pressRecordAction("stock.adjust", productNames.nightTrain3);
    await app.captureScreen("stock-adjust");
    await app.pressSave();
    await app.captureScreen("stock-adjust-errors");
});

test("stocking a planned event", async ({ app, eventNames }) => {
    await app.selectEvent(eventNames.winterMarket);
    await app.captureScreen("stock-not-entered");
    await app.pressButton("stock.carryOver");
    await app.captureScreen("stock-carry-over");
    await app.pressButton("stock.sourceEvent");
    await app.captureScreen("stock-carry-over-source");
    await app.pressControl("radio", eventNames.springZineDay);
    await app.pressButton("stock.saveAsBrought");
    await app.pressControl("checkbox", app.t("stock.broughtFilter"));
    await app.captureScreen("stock-brought-filter");
    await app.openEvents();
    await app.pressButton("events.moreActions", { name: eventNames.winterMarket });
    await app.pressButton("events.delete");
    await app.captureScreen("event-delete-dialog-with-records");
});
