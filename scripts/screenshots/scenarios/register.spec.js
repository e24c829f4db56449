import { test } from "../support/fixtures";

const LONG_PRESS_DURATION_MS = 800;

test("a sale", { tag: ["@guide", "@wide"] }, async ({ app, productNames }) => {
    await app.openPreview("/?sample");
    await app.pressControl("button", productNames.nightTrain3);
    await app.pressControl("button", productNames.catKeychain);
    await app.pressControl("button", productNames.nightTrain3);
    await app.captureScreen("cart-unpaid");
    await app.pressButton("register.exact");
    await app.captureScreen("cart-exact");
    await app.pressButton("sales.paymentMethods.cashless");
    await app.captureScreen("cart-cashless");
    await app.pressControl("button", "¥1,000");
    await app.pressControl("button", "¥1,000");
    await app.captureScreen("cart-change");
    await app.pressButton("common.total");
    await app.captureScreen("cart-customer-display");
    await app.pressButton("common.total");
    await app.pressButton("register.complete");
    await app.captureScreen("cart-sale-saved");
    await app.pressButton("sales.fix");
    await app.captureScreen("cart-fix-dialog");
});

test("the expanded cart", { tag: ["@guide", "@wide"] }, async ({ app, productNames }) => {
    await app.openPreview("/?sample");
    await app.pressControl("button", productNames.nightTrain3);
    await app.pressControl("button", productNames.catKeychain);
    await app.pressControl("button", productNames.postcard);
    await app.pressControl("button", productNames.nightTrain3);
    await app.showCartKeypad();
    await app.pressControl("checkbox", `${app.t("register.freeCopy")}: ${productNames.postcard}`);
    await app.pressKeypadKeys("2000");
    await app.captureScreen("cart-expanded");
    await app.pressButton("register.changePriceOf", { name: productNames.nightTrain3, amount: "" });
    await app.pressKeypadKeys("400");
    await app.captureScreen("cart-price-sheet");
    await app.pressButton("register.applyPrice");
    await app.captureScreen("cart-repriced");
});

test("cart notices", { tag: "@wide" }, async ({ app, productNames }) => {
    await app.openPreview("/?sample");
    await app.pressControl("button", productNames.afterHours);
    await app.pressControl("button", productNames.seasideSketches);
    await app.pressButton("register.exact");
    await app.captureScreen("cart-notices");
    await app.pressButton("register.complete");
    await app.captureScreen("cart-negative-stock-dialog");
    await app.pressButton("register.completeAnyway");
    await app.captureScreen("register-negative-stock");
    await app.openTab("stock");
    await app.searchProducts(productNames.seasideSketches);
    await app.captureScreen("stock-negative");
});

test("quantity and search", async ({ app, productNames }) => {
    await app.openPreview("/?sample");
    await app
        .findControl("button", productNames.nightTrain3)
        .click({ delay: LONG_PRESS_DURATION_MS });
    await app.pressControl("button", "×5");
    await app.captureScreen("register-quantity-sheet");
    await app.pressButton("common.done");
    await app.pressButton("common.search");
    await app.searchProducts(productNames.nightTrain3.slice(0, 4));
    await app.captureScreen("register-search");
    await app.searchProducts("xyz");
    await app.captureScreen("register-search-empty");
});

test("two products", { tag: ["@guide", "@wide"] }, async ({ app, productNames }) => {
    await app.openPreview("/?sample=twoProducts");
    await app.pressControl("button", productNames.afterHours);
    await app.pressControl("button", productNames.forestNotes);
    await app.pressControl("button", "¥5,000");
    await app.captureScreen("register-two-products");
});
