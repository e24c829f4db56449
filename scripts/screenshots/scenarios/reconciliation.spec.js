import { test } from "../support/fixtures";

test.beforeEach(({ app }) => app.openPreview("/?sample"));

test("counting cash and stock", { tag: "@guide" }, async ({ app, eventNames, productNames }) => {
    await app.openReconciliation(eventNames.summerFair);
    await app.capturePages("close-out");
    await app.pressButton("reconciliation.cashCount");
    await app.captureScreen("cash-count-empty");
    await app.fillCount("¥10,000", 2);
    await app.fillCount("¥1,000", 59);
    await app.fillCount("¥500", 42);
    await app.capturePages("cash-count");
    await app.pressButton("events.openingCash");
    await app.captureScreen("cash-count-starting-change");
    await app.closeOverlay();
    await app.pressButton("reconciliation.saveCount");
    await app.pressButton("reconciliation.stockCount");
    await app.fillCount(productNames.nightTrain3, 31);
    await app.fillCount(productNames.nightTrain2, 2);
    await app.captureScreen("stock-count");
    await app.pressButton("reconciliation.saveCount");
    await app.captureScreen("close-out-counted");
});

test("expenses and consignment", { tag: "@guide" }, async ({ app, eventNames }) => {
    await app.openReconciliation(eventNames.summerFair);
    await app.pressButton("reconciliation.consignment");
    await app.captureScreen("consignment");
    await app.pressButton("common.back");
    await app.pressButton("reconciliation.expenses");
    await app.captureScreen("expenses");
    await app.pressButton("reconciliation.addExpense");
    await app.pressSave();
    await app.captureScreen("expense-errors");
    await app.closeOverlay();
    await app.pressButton("reconciliation.expenseCategories.printing");
    await app.captureScreen("expense-edit");
    await app.pressButton("common.delete");
    await app.captureScreen("expense-delete-dialog");
});

test("a cash count in another currency", async ({ app, eventNames }) => {
    await app.openTab("settings");
    await app.pressButton("settings.currency");
    await app.pressControl("radio", "€");
    await app.pressSave();
    await app.openTab("register");
    await app.openReconciliation(eventNames.summerFair);
    await app.pressButton("reconciliation.cashCount");
    await app.captureScreen("cash-count-total");
});

test("cash in and out", async ({ app, eventNames }) => {
    await app.openEvents();
    await app.pressButton("events.moreActions", { name: eventNames.winterMarket });
    await app.pressButton("reconciliation.cashMovement");
    await app.captureScreen("cash-movements-empty");
    await app.pressButton("reconciliation.addCashMovement");
    await app.fillField("common.amount", "1200");
    await app.captureScreen("cash-movement-new");
    await app.pressSave();
    await app.captureScreen("cash-movements");
    await app.pressButton("common.removeItem", { name: app.t("reconciliation.cashOut") });
    await app.captureScreen("cash-movement-delete-dialog");
});

test("an event without records", async ({ app, eventNames }) => {
    await app.openReconciliation(eventNames.winterMarket);
    await app.captureScreen("close-out-empty");
    await app.pressButton("reconciliation.stockCount");
    await app.captureScreen("stock-count-empty");
    await app.pressButton("common.back");
    await app.pressButton("reconciliation.expenses");
    await app.captureScreen("expenses-empty");
    await app.pressButton("common.back");
    await app.pressButton("reconciliation.consignment");
    await app.captureScreen("consignment-empty");
});
