import { screen } from "@testing-library/react-native";
import { voidSale } from "../../../src/Api/sales";
import { renderApp } from "../../helpers/app";
import { findHeading, listLabels, pressControl } from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createOpenEvent,
    createPlannedEvent,
    createStockedEvent,
} from "../../helpers/factories";
import { launchEvents, openEvents } from "../../helpers/navigation";
import { failNextStatement } from "../../helpers/writeFailures";

test("a fresh install is asked to create its first event", async () => {
    const { services } = await createTestDevice();

    await launchEvents(services);

    expect(await findHeading("Create your first event")).toBeOnTheScreen();
});

test("events are listed with their date and status, the latest date first", async () => {
    const { services, database } = await createTestDevice();
    await createOpenEvent(database, { name: "Spring Fair", date: "2027-05-05" });
    await createPlannedEvent(database, { name: "Winter Fair", date: "2027-12-30" });
    await createOpenEvent(database);

    await launchEvents(services);

    expect(await listLabels("radio")).toEqual([
        "Winter Fair, Dec 30, 2027, Planned",
        "Summer Fair, Aug 15, 2027, Open",
        "Spring Fair, May 5, 2027, Closed",
    ]);
    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(/^Summer Fair/);
});

test("an event's sales total leaves out voided sales", async () => {
    const { services, database } = await createTestDevice();
    const { event, product } = await createStockedEvent({ database });
    await createCompletedSale(database, { event, product, quantity: 3 });
    const voidedSale = await createCompletedSale(database, { event, product });
    await voidSale(database, { saleId: voidedSale.id });

    await launchEvents(services);

    expect(await screen.findByText("¥1,500")).toBeOnTheScreen();
    expect(screen.getByText("1 sale")).toBeOnTheScreen();
});

test("tapping a row selects the event and leaves its status as it is", async () => {
    const { services, database } = await createTestDevice();
    await createPlannedEvent(database, { name: "Winter Fair" });
    await createOpenEvent(database);
    await launchEvents(services);

    await pressControl(/^Winter Fair/, "radio");

    expect(await screen.findByLabelText("Event: Winter Fair, Planned")).toBeOnTheScreen();
});

test("a list that failed to load appears after Retry", async () => {
    const { services, database } = await createMonitoredDevice();
    await createPlannedEvent(database);
    await renderApp(services);
    failNextStatement(services, "SELECT event_id AS id");
    await openEvents();
    expect(await findHeading("Could not load")).toBeOnTheScreen();

    await pressControl("Retry");

    expect(await screen.findByRole("radio", { name: /^Summer Fair/ })).toBeOnTheScreen();
});
