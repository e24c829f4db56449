import { fireEvent, screen } from "@testing-library/react-native";
import escapeRegExp from "lodash/escapeRegExp";
import { flushUpdates, openTab, pressControl } from "../../../helpers/app";

/** A tile's label starts with the product's name and price. Other labels with a price have a colon. */
const TILE_LABEL = /^[^,:]+, [¥$]/;

const createTilePattern = productName => new RegExp(`^${escapeRegExp(productName)}, [¥$]`);

export const getButton = name => screen.getByRole("button", { name });

export const queryButton = name => screen.queryByRole("button", { name });

export const queryHeading = name => screen.queryByRole("heading", { name });

export const getTile = productName => getButton(createTilePattern(productName));

export const listTileNames = () =>
    screen
        .queryAllByRole("button", { name: TILE_LABEL })
        .map(tile => tile.props.accessibilityLabel.split(", ")[0]);

export const getCartSummary = () => getButton(/^Cart, /);

export const getChangeField = () => screen.getByRole("status", { name: /^Change / });

/** Presses each of `names`, and lets the screen that the press mounts load its data. */
export const pressButtons = async (...names) => {
    for (const name of names) {
        await pressControl(name);
        await flushUpdates();
    }
};

/** Opens the tab `name`, and lets its transition end and its data load. */
export const switchTab = async name => {
    await openTab(name);
    await flushUpdates();
};

export const tapTiles = (...productNames) => pressButtons(...productNames.map(createTilePattern));

/** Finds each key by its label, since a role query also matches the text inside Total or Received. */
export const pressQuickAmounts = async (...labels) => {
    for (const label of labels) {
        fireEvent.press(screen.getByLabelText(label));
        await flushUpdates();
    }
};

export const longPressTile = async productName => {
    fireEvent(getTile(productName), "longPress");
    await flushUpdates();
};

export const expandCart = () => pressControl(/^Cart, /);

/** Sells one copy of each of `productNames` for the exact amount. */
export const sellProducts = async (...productNames) => {
    await tapTiles(...productNames);
    await pressButtons("Exact", "Complete");
};
