// Each function starts and ends on a screen that shows the tab bar.

import { expect } from "@playwright/test";
import { fillField, openTab, pressButton, typeOnKeypad } from "./controls";

export const VOLUME_3 = { name: "Vol.3", price: 500, broughtCount: 7 };
export const POSTCARD = { name: "Postcard", price: 300, broughtCount: 30 };

const addProducts = async (page, products) => {
    await openTab(page, "Stock");
    await pressButton(page, "Catalogue");
    for (const { name, price } of products) {
        await pressButton(page, "Add product");
        await fillField(page, "Name", name);
        await fillField(page, "Price", price);
        await pressButton(page, "Save");
        await expect(page.getByRole("button", { name })).toBeVisible();
    }
    await pressButton(page, "Back");
};

/** Creates `products` and opens the event "Summer Fair", with no stock entered. */
export const createOpenEvent = async (page, products) => {
    await addProducts(page, products);
    await pressButton(page, "Create event");
    await fillField(page, "Name", "Summer Fair");
    await pressButton(page, "Save");
    await openTab(page, "Register");
    await pressButton(page, "Open event");
};

export const setBroughtCount = async (page, { name, broughtCount }) => {
    await openTab(page, "Stock");
    await pressButton(page, `Set brought: ${name}`);
    await typeOnKeypad(page, broughtCount);
    await pressButton(page, "Save");
};

/** Runs createOpenEvent, enters each product's `broughtCount` and shows Register. */
export const createStockedEvent = async (page, products) => {
    await createOpenEvent(page, products);
    for (const product of products) {
        await setBroughtCount(page, product);
    }
    await openTab(page, "Register");
};
