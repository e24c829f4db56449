import { screen } from "@testing-library/react-native";
import { openTab, renderApp } from "../../helpers/app";

export const launchStock = async services => {
    await renderApp(services);
    await openTab("Stock");
};

/** Returns the accessible name of each stock row on screen. */
export const listRowLabels = async () =>
    (await screen.findAllByLabelText(/, Remaining /)).map(
        ({ props }) => props.accessibilityLabel ?? props["aria-label"],
    );

export const listRowNames = async () => (await listRowLabels()).map(label => label.split(", ")[0]);

/** Waits for the row of a single product, which is a button only while no sheet covers it. */
export const findStockRow = name => screen.findByRole("button", { name });
