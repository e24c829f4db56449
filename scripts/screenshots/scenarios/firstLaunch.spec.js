import { test } from "../support/fixtures";

test("empty screens", { tag: ["@guide", "@wide"] }, async ({ app }) => {
    await app.openPreview("/");
    await app.captureScreen("first-launch");
    await app.openTab("stats");
    await app.captureScreen("stats-empty");
    await app.openTab("stock");
    await app.captureScreen("stock-empty");
    await app.pressButton("catalogue.title");
    await app.captureScreen("catalogue-empty");
    await app.pressButton("common.back");
    await app.openEvents();
    await app.captureScreen("events-empty");
});

test("a product without an event", async ({ app, productNames }) => {
    await app.openPreview("/");
    await app.openTab("stock");
    await app.pressButton("catalogue.addProduct");
    await app.captureScreen("product-new");
    await app.fillField("catalogue.name", productNames.nightTrain3);
    await app.fillField("catalogue.price", "500");
    await app.pressButton("catalogue.moreOptions");
    await app.toggleSwitch("catalogue.isSet");
    await app.pressButton("catalogue.addComponent");
    await app.captureScreen("product-set-picker-empty");
    await app.closeOverlay();
    await app.toggleSwitch("catalogue.isSet");
    await app.pressSave();
    await app.waitForText("stock.noEventMessage");
    await app.captureScreen("stock-no-event");
    await app.openTab("register");
    await app.captureScreen("first-launch-product-added");
});

test("an event without products", async ({ app, eventNames }) => {
    await app.openPreview("/");
    await app.pressButton("events.create");
    await app.fillField("events.name", eventNames.summerFair);
    await app.pressSave();
    await app.waitForText("events.open");
    await app.captureScreen("first-launch-event-created");
    await app.pressButton("events.open");
    await app.captureScreen("register-no-products");
    await app.pressButton("sales.listTitle");
    await app.captureScreen("sales-empty");
});
