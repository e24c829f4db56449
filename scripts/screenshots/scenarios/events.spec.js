import { test } from "../support/fixtures";

test("the event form", { tag: "@guide" }, async ({ app, eventNames }) => {
    await app.openPreview("/?sample");
    await app.openEvents();
    await app.capturePages("events");
    await app.pressButton("events.moreActions", { name: eventNames.summerFair });
    await app.captureScreen("event-menu");
    await app.pressButton("events.rename");
    await app.captureScreen("event-edit");
    await app.closeOverlay();
    await app.pressButton("events.new");
    await app.captureScreen("event-new");
    await app.fillField("events.openingCash", "1.5");
    await app.pressSave();
    await app.captureScreen("event-errors");
    await app.closeOverlay();
    await app.captureScreen("event-discard-dialog");
});

test("deleting an event", async ({ app, eventNames }) => {
    await app.openPreview("/?sample");
    await app.openEvents();
    await app.pressButton("events.moreActions", { name: eventNames.summerFair });
    await app.pressButton("events.delete");
    await app.captureScreen("event-delete-refused");
    await app.closeOverlay();
    await app.pressButton("events.moreActions", { name: eventNames.winterMarket });
    await app.pressButton("events.delete");
    await app.captureScreen("event-delete-dialog");
});

test("closing an event", async ({ app, eventNames, productNames }) => {
    await app.openPreview("/?sample");
    await app.pressControl("button", productNames.nightTrain3);
    await app.openEvents();
    await app.pressRecordAction("events.open", eventNames.winterMarket);
    await app.captureScreen("event-switch-dialog");
    await app.pressButton("common.cancel");
    await app.pressRecordAction("events.close", eventNames.summerFair);
    await app.captureScreen("event-close-dialog");
    await app.pressButton("events.close");
    await app.waitForText("reconciliation.justClosed");
    await app.captureScreen("close-out-after-closing");
    await app.pressButton("common.done");
    await app.openTab("register");
    await app.captureScreen("register-event-closed");
});
