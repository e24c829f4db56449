import { createFakeServices } from "../fakes/services";
import { renderApp } from "../helpers/app";
import { findHeading } from "../helpers/controls";
import { openTab } from "../helpers/navigation";

test.each([
    ["Register", "Open an event to start selling"],
    ["Stock", "Add your products"],
    ["Stats", "Stats start with your first sale"],
])("the %s tab of a fresh install shows guidance", async (tabName, guidance) => {
    await renderApp(createFakeServices());

    await openTab(tabName);

    expect(await findHeading(guidance)).toBeOnTheScreen();
});
