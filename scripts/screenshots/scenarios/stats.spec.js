import { test } from "../support/fixtures";

test.beforeEach(async ({ app }) => {
    await app.openPreview("/?sample");
    await app.openTab("stats");
});

test("all events", { tag: "@guide" }, async ({ app, productNames }) => {
    await app.chooseOption("reports.allEvents");
    await app.capturePages("stats-all-events");
    await app.pressControl("button", productNames.seasideSketches);
    await app.captureScreen("stats-product-history");
});

test("other events", async ({ app, eventNames }) => {
    await app.selectEvent(eventNames.originalWorks12);
    await app.captureScreen("stats-two-days");
    await app.selectEvent(eventNames.winterMarket);
    await app.captureScreen("stats-no-event-sales");
    await app.pressButton("export.title");
    await app.captureScreen("export-empty");
});

test("export", { tag: "@guide" }, async ({ app }) => {
    await app.pressButton("export.title");
    await app.capturePages("export-pdf");
    await app.chooseOption("export.formats.text");
    await app.captureScreen("export-text");
    await app.chooseOption("export.formats.csv");
    await app.captureScreen("export-csv");
    await app.pressButton("export.save");
    await app.waitForText("export.outcomes.save.completed");
    await app.captureScreen("export-saved-toast");
});
