import { test } from "../support/fixtures";

test.beforeEach(async ({ app }) => {
    await app.openPreview("/?sample");
    await app.openTab("stock");
    await app.pressButton("catalogue.title");
});

test("the catalogue", { tag: "@guide" }, async ({ app }) => {
    await app.capturePages("catalogue");
    await app.searchProducts("xyz");
    await app.captureScreen("catalogue-search-empty");
    await app.pressButton("catalogue.reorder");
    await app.captureScreen("catalogue-reorder");
});

test("the product form", { tag: "@guide" }, async ({ app, productNames }) => {
    await app.pressControl("button", productNames.nightTrain3);
    await app.captureScreen("product-edit");
    await app.pressButton("catalogue.deleteProduct");
    await app.captureScreen("product-delete-refused");
    await app.pressButton("common.cancel");
    await app.pressButton("catalogue.moreOptions");
    await app.chooseOption("catalogue.newCategory");
    await app.fillField("catalogue.name", "");
    await app.fillField("catalogue.price", "5000000");
    await app.pressSave();
    await app.capturePages("product-errors");
});

test("a set", async ({ app, productNames }) => {
    const setName = `${productNames.newReleaseSet} B`;
    await app.pressButton("catalogue.addProduct");
    await app.fillField("catalogue.name", setName);
    await app.fillField("catalogue.price", "900");
    await app.pressButton("catalogue.moreOptions");
    await app.toggleSwitch("catalogue.isSet");
    await app.pressButton("catalogue.addComponent");
    await app.captureScreen("product-set-picker");
    await app.pressControl("button", productNames.nightTrain3);
    await app.capturePages("product-set");
    await app.pressSave();
    await app.captureScreen("catalogue-after-saving");
    await app.searchProducts(setName);
    await app.pressControl("button", setName);
    await app.pressButton("catalogue.deleteProduct");
    await app.captureScreen("product-delete-dialog");
});
