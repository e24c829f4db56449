import { renderApp } from "./app";
import { pressButtons, pressControl } from "./controls";

export const openTab = name => pressControl(name, "tab");

export const openEvents = () => pressControl(/^Event: /);

/** Selects the event `name` from a tab, and returns to that tab. */
export const chooseEvent = async name => {
    await openEvents();
    await pressControl(name, "radio");
};

export const chooseEventAction = (eventName, actionName) =>
    pressButtons(`More actions: ${eventName}`, actionName);

export const launchTab = async (services, tabName) => {
    await renderApp(services);
    await openTab(tabName);
};

export const launchEvents = async services => {
    await renderApp(services);
    await openEvents();
};
