import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../fakes/services";
import { openTab, renderApp } from "../helpers/app";

test.each([
    ["Register", "Open an event to start selling"],
    ["Stock", "Add your products"],
    ["Stats", "Stats start with your first sale"],
])("the %s tab of a fresh install shows guidance", async (tabName, guidance) => {
    await renderApp(createFakeServices());

    await openTab(tabName);

    expect(await screen.findByRole("heading", { name: guidance })).toBeOnTheScreen();
});
