import { fireEvent, screen } from "@testing-library/react-native";
import escapeRegExp from "lodash/escapeRegExp";
import { flushUpdates, renderApp } from "./app";
import { getButton, getLabel, pressButtons } from "./controls";
import { createSellingDevice } from "./devices";

/** A tile's label starts with the product's name and price. Other labels with a price have a colon. */
const TILE_LABEL = /^[^,:]+, [¥$]/;

const createTilePattern = productName => new RegExp(`^${escapeRegExp(productName)}, [¥$]`);

/** Launches the app on createSellingDevice(options), and returns the device. */
export const launchRegister = async ({ windowSize, ...options } = {}) => {
    const device = await createSellingDevice(options);
    await renderApp(device.services, { windowSize });
    return device;
};

export const getTile = productName => getButton(createTilePattern(productName));

export const listTileNames = () =>
    screen
        .queryAllByRole("button", { name: TILE_LABEL })
        .map(tile => getLabel(tile).split(", ")[0]);

export const getChangeField = () => screen.getByRole("status", { name: /^Change / });

export const tapTiles = (...productNames) => pressButtons(...productNames.map(createTilePattern));

/** Finds each key by its label, since a role query also matches the text inside Total or Received. */
export const pressQuickAmounts = async (...labels) => {
    for (const label of labels) {
        fireEvent.press(screen.getByLabelText(label));
        await flushUpdates();
    }
};

/** Sells one copy of each of `productNames` for the exact amount. */
export const sellProducts = async (...productNames) => {
    await tapTiles(...productNames);
    await pressButtons("Exact", "Complete");
};
