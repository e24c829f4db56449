import { screen } from "@testing-library/react-native";
import { flushUpdates, openTab, renderApp } from "../../helpers/app";

export const openStats = async services => {
    await renderApp(services);
    await openTab("Stats");
    await flushUpdates();
};

/** Returns the labels of the elements with `role` whose name matches `namePattern`, in order. */
export const listLabels = async (role, namePattern) => {
    const elements = await screen.findAllByRole(role, { name: namePattern });
    return elements.map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
};
