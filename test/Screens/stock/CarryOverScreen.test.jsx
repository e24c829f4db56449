import { screen } from "@testing-library/react-native";
import { setConsignment } from "../../../src/Api/consignments";
import { archiveProduct } from "../../../src/Api/products";
import { setBroughtCount } from "../../../src/Api/stock";
import { fillField, findAlert, findButton, pressControl } from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createOpenEvent,
    createPlannedEvent,
    createSetProduct,
    createSingleProduct,
    createStockedProduct,
} from "../../helpers/factories";
import { launchTab } from "../../helpers/navigation";
import { dumpTables } from "../../helpers/queries";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";
import { listRowLabels } from "./support/rows";

const OFFER_NAME = "Start from last event’s remaining";

/** Winter Fair has 25 of "Vol.3" left. The later Spring Fair has 6, and "Postcard" sold out. */
const createSourceEvents = async () => {
    const { services, database } = await createMonitoredDevice();
    const winterFair = await createOpenEvent(database, { name: "Winter Fair", date: "2026-12-30" });
    const book = await createStockedProduct(database, { event: winterFair, broughtCount: 25 });
    const event = await createOpenEvent(database, { name: "Spring Fair", date: "2027-05-05" });
    await setBroughtCount(database, { eventId: event.id, productId: book.id, quantity: 10 });
    const postcard = await createStockedProduct(database, { event, name: "Postcard" });
    await createCompletedSale(database, { event, product: book, quantity: 4 });
    await createCompletedSale(database, { event, product: postcard, quantity: 10 });
    return { services, database, springFair: event, book };
};

const launchCarryOver = async ({ services, database }) => {
    await createOpenEvent(database);
    await launchTab(services, "Stock");
    await pressControl(OFFER_NAME);
    await screen.findByLabelText("Vol.3");
};

const chooseSourceEvent = async name => {
    await pressControl("Remaining from");
    await pressControl(name, "radio");
};

test("it is not offered when no other event has stock", async () => {
    const { services, database } = await createTestDevice();
    await createPlannedEvent(database, { name: "Spring Fair" });
    await createPlannedEvent(database);
    await createSingleProduct(database);

    await launchTab(services, "Stock");

    expect(await findButton("Vol.3")).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_NAME)).not.toBeOnTheScreen();
});

test("only the circle's own positive counts of unarchived single products are prefilled", async () => {
    const { services, database, springFair: event, book } = await createSourceEvents();
    const { id: productId } = await createStockedProduct(database, {
        event,
        name: "Anthology",
    });
    await setConsignment(database, {
        eventId: event.id,
        productId,
        consignorName: "Moonlit Press",
    });
    const oldBook = await createStockedProduct(database, { event, name: "Vol.1" });
    await archiveProduct(database, oldBook.id);
    await createSetProduct(database, { components: [{ product: book }] });

    await launchCarryOver({ services, database });

    expect(screen.getByLabelText("Vol.3")).toHaveDisplayValue("6");
    expect(screen.getByLabelText("Postcard")).toHaveDisplayValue("");
    expect(screen.getByLabelText("Anthology")).toHaveDisplayValue("");
    expect(screen.queryByLabelText("Vol.1")).not.toBeOnTheScreen();
    expect(screen.queryByLabelText("Starter set")).not.toBeOnTheScreen();
});

test("saving sets brought, leaves an empty product not entered and ends the offer", async () => {
    await launchCarryOver(await createSourceEvents());

    await pressControl("Save as brought");

    expect(await listRowLabels()).toEqual([
        "Vol.3, Brought 6, Added 0, Sold 0, Remaining 6",
        "Postcard, Brought 0, Added 0, Sold 0, Remaining —, Not entered",
    ]);
    expect(screen.queryByText(OFFER_NAME)).not.toBeOnTheScreen();
});

test("another source event replaces the numbers", async () => {
    await launchCarryOver(await createSourceEvents());

    await chooseSourceEvent("Winter Fair");

    expect(await screen.findByLabelText("Vol.3")).toHaveDisplayValue("25");
});

test.each([
    ["Keep editing", "8"],
    ["Discard", "25"],
])("changing the source after an edit asks, and %s leaves %s", async (answer, expectedText) => {
    await launchCarryOver(await createSourceEvents());
    await fillField("Vol.3", "8");

    await chooseSourceEvent("Winter Fair");
    await pressControl(answer);

    expect(await screen.findByLabelText("Vol.3")).toHaveDisplayValue(expectedText);
});

test("an invalid number gets a message", async () => {
    await launchCarryOver(await createSourceEvents());

    await fillField("Postcard", "-3");
    await pressControl("Save as brought");

    expect(await findAlert("Enter a whole number from 0 to 99,999.")).toBeOnTheScreen();
});

describe("a failed save", () => {
    let services, database, originalTables;

    beforeEach(async () => {
        ({ services, database } = await createSourceEvents());
        await launchCarryOver({ services, database });
        await fillField("Postcard", "５０");
        originalTables = await dumpTables(database);
        failNextStatement(services, "COMMIT");
        await pressControl("Save as brought");
    });

    test("shows a message and changes nothing", async () => {
        expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
        expect(await dumpTables(database)).toEqual(originalTables);
    });

    test("keeps the input for the next attempt", async () => {
        await pressControl("Save as brought");

        expect(await findButton("Postcard")).toHaveAccessibleName(/Brought 50,/);
    });
});
