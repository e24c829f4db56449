import { test } from "../support/fixtures";

test("the four tabs", { tag: ["@guide", "@wide"] }, async ({ app }) => {
    await app.openPreview("/?sample");
    for (const tabName of ["register", "stock", "stats", "settings"]) {
        await app.openTab(tabName);
        await app.capturePages(tabName);
    }
});
