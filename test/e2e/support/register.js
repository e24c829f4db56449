import { expect } from "@playwright/test";
import escapeRegExp from "lodash/escapeRegExp";
import { getButton, pressButton } from "./controls";

export const getTile = (page, productName) =>
    getButton(page, new RegExp(`^${escapeRegExp(productName)}, ¥`));

export const getCartSummary = page => getButton(page, /^Cart, /);

export const getSaleRows = page => getButton(page, /^\d+:\d+, /);

/** Taps the tile of each entry in `productNames`. The cart must be empty. */
export const fillCart = async (page, productNames) => {
    for (const productName of productNames) {
        await getTile(page, productName).click();
    }
    await expect(getCartSummary(page)).toHaveAccessibleName(
        new RegExp(`^Cart, ${productNames.length} item`),
    );
};

export const completeSale = async page => {
    await pressButton(page, "Complete");
    await expect(getButton(page, "Fix sale")).toBeVisible();
};

/** Sells one unit per entry in `productNames`, paid exactly. */
export const sellProducts = async (page, productNames) => {
    await fillCart(page, productNames);
    await pressButton(page, "Exact");
    await completeSale(page);
};
