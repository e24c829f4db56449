import { join } from "node:path";
import sortBy from "lodash/sortBy";
import { fillField, getButton, getCenterPoint, openTab, pressButton } from "./support/controls";
import { chooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { getTile } from "./support/register";
import { POSTCARD, VOLUME_3, createOpenEvent } from "./support/setup";

const PICTURE_PATH = join(__dirname, "../../assets/images/icon.png");
const PRODUCTS = [VOLUME_3, POSTCARD, { name: "Sticker", price: 200 }];
/** The distance from a row's right edge to a point on its drag handle, which has no role. */
const HANDLE_INSET = 24;

const dragRow = async (page, { sourceName, targetName }) => {
    const sourceRow = page.getByRole("listitem", { name: sourceName });
    const targetRow = page.getByRole("listitem", { name: targetName });
    const sourcePoint = await getCenterPoint(sourceRow);
    const targetBox = await targetRow.boundingBox();
    const handleX = targetBox.x + targetBox.width - HANDLE_INSET;

    await page.mouse.move(handleX, sourcePoint.y);
    // The grid ignores a press until it has measured its rows. An active row is scaled up.
    await expect(async () => {
        await page.mouse.up();
        await page.mouse.down();
        await expect
            .poll(async () => (await sourceRow.boundingBox()).width, { timeout: 3000 })
            .toBeGreaterThan(targetBox.width);
    }).toPass();
    await page.mouse.move(handleX, targetBox.y + targetBox.height / 2, { steps: 20 });
    await expect.poll(async () => (await targetRow.boundingBox()).y).not.toBe(targetBox.y);
    await page.mouse.up();
};

/** Sorts by position, because the virtualised grid recycles its elements in any DOM order. */
const listTileNames = async page => {
    const tiles = await Promise.all(
        PRODUCTS.map(async ({ name }) => ({ name, ...(await getTile(page, name).boundingBox()) })),
    );
    return sortBy(tiles, ["y", "x"]).map(tile => tile.name);
};

test.beforeEach(({ page }) => page.goto("/"));

test("dragging a product reorders the register, also after a reload", async ({ page }) => {
    const expectedNames = ["Postcard", "Sticker", "Vol.3"];
    await createOpenEvent(page, PRODUCTS);
    await openTab(page, "Stock");
    await pressButton(page, "Catalogue");
    await pressButton(page, "Reorder");

    await dragRow(page, { sourceName: "Vol.3", targetName: "Sticker" });

    await pressButton(page, "Done");
    await expect(getButton(page, "Reorder")).toBeVisible();
    await pressButton(page, "Back");
    await openTab(page, "Register");
    await expect.poll(() => listTileNames(page)).toEqual(expectedNames);
    await page.reload();
    await expect.poll(() => listTileNames(page)).toEqual(expectedNames);
});

test("a picture is scaled down and stored as the tile's cover", async ({ page }) => {
    await createOpenEvent(page, [POSTCARD]);
    await openTab(page, "Stock");
    await pressButton(page, "Catalogue");
    await pressButton(page, "Add product");
    await fillField(page, "Name", "Vol.3");
    await fillField(page, "Price", 500);

    await chooseFile(page, "Choose cover", PICTURE_PATH);
    await expect(getButton(page, "Remove cover")).toBeVisible();
    await pressButton(page, "Save");

    await expect(getButton(page, /^Vol\.3 .*¥500$/)).toBeVisible();
    await page.reload();
    await expect(getTile(page, "Vol.3").locator("img")).toHaveJSProperty("naturalWidth", 360);
});

test("a file that is not a picture is refused as a cover", async ({ page }) => {
    await pressButton(page, "Add your products");
    await pressButton(page, "Add product");

    await chooseFile(page, "Choose cover", {
        name: "cover.png",
        mimeType: "image/png",
        buffer: Buffer.from("plain text"),
    });

    await expect(page.getByRole("alert")).toContainText("This picture cannot be used.");
    await expect(getButton(page, "Choose cover")).toBeEnabled();
});
