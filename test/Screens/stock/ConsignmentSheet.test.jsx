import { screen } from "@testing-library/react-native";
import { setConsignment } from "../../../src/Api/consignments";
import { listRecords } from "../../../src/Api/records";
import { RECORD_TYPES } from "../../../src/Api/recordTypes";
import { fillField, findAlert, findButton, pressControl } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import { createPlannedEvent, createStockedEvent } from "../../helpers/factories";
import { launchTab } from "../../helpers/navigation";

const openConsignmentSheet = async () => {
    await pressControl("Vol.3");
    await pressControl("Consignment");
};

/** Opens the sheet for "Vol.3", which "Moonlit Press" consigned at another event. */
const launchConsignmentSheet = async () => {
    const { services, database } = await createTestDevice();
    const otherEvent = await createPlannedEvent(database, { name: "Spring Fair" });
    const { event, product } = await createStockedEvent({ database });
    await setConsignment(database, {
        eventId: otherEvent.id,
        productId: product.id,
        consignorName: "Moonlit Press",
    });
    await launchTab(services, "Stock");
    await openConsignmentSheet();
    return { database, event, otherEvent };
};

const listConsignments = database => listRecords(database, RECORD_TYPES.consignments);

test("a consignor flags the row and rewrites no other event", async () => {
    const { database, event, otherEvent } = await launchConsignmentSheet();

    await fillField("Consignor", "Studio Komorebi");
    await pressControl("Save");

    expect(await findButton("Vol.3")).toHaveAccessibleName(/, Consigned$/);
    expect(await listConsignments(database)).toMatchObject([
        { eventId: otherEvent.id, consignorName: "Moonlit Press" },
        { eventId: event.id, consignorName: "Studio Komorebi" },
    ]);
});

test("an earlier name is suggested and fills the field", async () => {
    await launchConsignmentSheet();

    await pressControl("Moonlit Press", "radio");

    expect(screen.getByLabelText("Consignor")).toHaveDisplayValue("Moonlit Press");
});

test("an empty name gets a message", async () => {
    await launchConsignmentSheet();

    await pressControl("Save");

    expect(await findAlert("Enter a name.")).toBeOnTheScreen();
});

test("Remove consignment clears the flag in this event only", async () => {
    const { database, otherEvent } = await launchConsignmentSheet();
    await pressControl("Moonlit Press", "radio");
    await pressControl("Save");
    await openConsignmentSheet();

    await pressControl("Remove consignment");

    expect(await findButton("Vol.3")).toHaveAccessibleName(/Remaining 10$/);
    expect(await listConsignments(database)).toMatchObject([{ eventId: otherEvent.id }]);
});
