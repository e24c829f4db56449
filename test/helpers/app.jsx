import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import App from "../../src/App";
import { openDatabase } from "../../src/Database/db";
import { createFakeServices } from "../fakes/services";

const PHONE_SIZE = { width: 390, height: 844 };
// React renders when an act ends, so each step of a chain of loads needs its own. Together they
// outlast the timer with which React Navigation ends a transition.
const FLUSH_STEP_COUNT = 6;
const FLUSH_STEP_DURATION_MS = 12;

/** Returns fake services and a connection to their database, for arranging and checking data. */
export const createTestDevice = async overrides => {
    const services = createFakeServices(overrides);
    return { services, database: await openDatabase(services.sqlite) };
};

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

/** Waits for the enabled control with the accessible `name`, and presses it. */
export const pressControl = async (name, role = "button") => {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
    await flushUpdates();
};

export const openTab = name => pressControl(name, "tab");

/** Replaces the text of the field with the accessible `label`. */
export const fillField = async (label, text) => {
    const elements = await screen.findAllByLabelText(label);
    fireEvent.changeText(
        elements.find(element => element.type === "TextInput"),
        text,
    );
    await flushUpdates();
};
