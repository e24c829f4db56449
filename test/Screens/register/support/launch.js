import { screen } from "@testing-library/react-native";
import { updateSettings } from "../../../../src/Api/settings";
import { useCartStore } from "../../../../src/Stores/cartStore";
import { useEventStore } from "../../../../src/Stores/eventStore";
import { useSettingsStore } from "../../../../src/Stores/settingsStore";
import { createTestDevice, flushUpdates, renderApp } from "../../../helpers/app";
import { createOpenEvent, createStockedProduct } from "../../../helpers/factories";
import { createMonitoredSqlite } from "../../../helpers/monitoredSqlite";

/**
 * Returns a device whose open event "Summer Fair" has 10 copies each of `book` ("Vol.3", ¥500) and
 * `postcard` ("Postcard", ¥300).
 */
export const createSellingDevice = async ({ settings, sqlite = createMonitoredSqlite() } = {}) => {
    const { services, database } = await createTestDevice({ sqlite });
    await updateSettings(database, settings);
    const event = await createOpenEvent(database);
    const book = await createStockedProduct(database, { event, category: "Books" });
    const postcard = await createStockedProduct(database, {
        event,
        name: "Postcard",
        price: 300,
        category: "Goods",
    });
    return { services, database, event, book, postcard };
};

/** Launches the app on `services`, and lets the grid and then its recent sales load. */
export const renderRegister = async (services, options) => {
    await renderApp(services, options);
    await flushUpdates();
    await flushUpdates();
};

/** Launches the app on createSellingDevice(options), and returns the device. */
export const launchRegister = async ({ windowSize, ...options } = {}) => {
    const device = await createSellingDevice(options);
    await renderRegister(device.services, { windowSize });
    return device;
};

export const relaunchApp = async services => {
    screen.unmount();
    // The stores outlive an unmount, but not the process that a force-quit ends.
    for (const store of [useCartStore, useEventStore, useSettingsStore]) {
        store.setState(store.getInitialState(), true);
    }
    await renderRegister(services);
};
