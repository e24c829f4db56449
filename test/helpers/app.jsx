import { act, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import App from "../../src/App";
import { useCartStore } from "../../src/Stores/cartStore";
import { useEventStore } from "../../src/Stores/eventStore";
import { useSettingsStore } from "../../src/Stores/settingsStore";

const PHONE_SIZE = { width: 390, height: 844 };
// React renders when an act ends, so each step of a chain of loads needs its own. Together they
// outlast the timer with which React Navigation ends a transition.
const FLUSH_STEP_COUNT = 6;
const FLUSH_STEP_DURATION_MS = 12;

/** Lets the writes, refetches and renders that are already under way finish. */
export const flushUpdates = async () => {
    for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
        await act(() => new Promise(resolve => setTimeout(resolve, FLUSH_STEP_DURATION_MS)));
    }
};

/** Launches the app on `services` and waits for its tabs. */
export const renderApp = async (services, { windowSize = PHONE_SIZE } = {}) => {
    Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
    render(<App services={services} />);
    await screen.findAllByRole("tab");
    await flushUpdates();
};

export const relaunchApp = async services => {
    screen.unmount();
    // The stores outlive an unmount, but not the process that a force-quit ends.
    for (const store of [useCartStore, useEventStore, useSettingsStore]) {
        store.setState(store.getInitialState(), true);
    }
    await renderApp(services);
};
