import { screen } from "@testing-library/react-native";
import { getEvent } from "../../../src/Api/events";
import { findHeading, pressButtons, pressControl } from "../../helpers/controls";
import { launchRegister } from "../../helpers/register";

test("Finish selling closes the event and opens its close-out", async () => {
    const { database, event } = await launchRegister();

    await pressButtons("Finish selling", "Close event");

    expect(await findHeading("Close-out")).toBeOnTheScreen();
    expect(await getEvent(database, event.id)).toMatchObject({ status: "closed" });
});

test("Done in the close-out of a just closed event shows Stats", async () => {
    await launchRegister();
    await pressButtons("Finish selling", "Close event");

    await pressControl("Done");

    expect(screen.getByRole("tab", { name: "Stats" })).toBeSelected();
});
