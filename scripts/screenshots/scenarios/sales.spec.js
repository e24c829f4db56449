import { test } from "../support/fixtures";

test("voiding a sale", { tag: "@guide" }, async ({ app }) => {
    await app.openPreview("/?sample");
    await app.pressButton("sales.listTitle");
    await app.captureScreen("sales");
    await app.openLatestSale();
    await app.capturePages("sale-detail");
    await app.pressButton("sales.void");
    await app.captureScreen("sale-void-dialog");
    await app.pressButton("sales.voidConfirm");
    await app.waitForText("sales.noReason");
    await app.captureScreen("sale-voided");
});

test("a sale of a closed event", async ({ app, eventNames }) => {
    await app.openPreview("/?sample");
    await app.selectEvent(eventNames.springZineDay);
    await app.captureScreen("register-other-event-open");
    await app.pressButton("sales.listTitle");
    await app.openLatestSale();
    await app.pressButton("sales.void");
    await app.captureScreen("sale-void-dialog-closed-event");
});

test("correcting a payment method in a closed event", async ({ app, eventNames }) => {
    await app.openPreview("/?sample");
    await app.selectEvent(eventNames.springZineDay);
    await app.pressButton("sales.listTitle");
    await app.openLatestSale();
    await app.chooseOption("sales.paymentMethods.cashless");
    await app.captureScreen("sale-payment-method-dialog");
});
