import { screen } from "@testing-library/react-native";
import { getEvent } from "../../../src/Api/events";
import { pressButtons, queryHeading } from "./support/controls";
import { launchRegister } from "./support/launch";

test("Finish selling closes the event and opens its close-out", async () => {
    const { database, event } = await launchRegister();

    await pressButtons("Finish selling", "Close event");

    expect(queryHeading("Close-out")).toBeOnTheScreen();
    expect(await getEvent(database, event.id)).toMatchObject({ status: "closed" });
});

test("Done in the close-out of a just closed event shows Stats", async () => {
    await launchRegister();
    await pressButtons("Finish selling", "Close event");

    await pressButtons("Done");

    expect(screen.getByRole("tab", { name: "Stats" })).toBeSelected();
});
