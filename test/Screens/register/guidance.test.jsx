import { screen } from "@testing-library/react-native";
import { closeEvent } from "../../../src/Api/events";
import { createTestDevice, fillField, pressControl } from "../../helpers/app";
import {
    createOpenEvent,
    createPlannedEvent,
    createSingleProduct,
    fillCart,
} from "../../helpers/factories";
import {
    getButton,
    getCartSummary,
    listTileNames,
    pressButtons,
    queryButton,
    queryHeading,
} from "./support/controls";
import { createSellingDevice, renderRegister } from "./support/launch";

test("without an event, the button opens the form for a new one", async () => {
    const { services } = await createTestDevice();
    await renderRegister(services);

    await pressButtons("Create event");

    expect(queryHeading("New event")).toBeOnTheScreen();
});

test("saving the new event returns to the guidance, which offers to open it", async () => {
    const { services } = await createTestDevice();
    await renderRegister(services);
    await pressButtons("Create event");
    await fillField("Name", "Summer Fair");

    await pressButtons("Save");

    expect(queryHeading("Open an event to start selling")).toBeOnTheScreen();
    expect(getButton("Open event")).toBeOnTheScreen();
});

describe("with a planned event", () => {
    beforeEach(async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        await createSingleProduct(database);
        await renderRegister(services);
    });

    test("the checklist marks the finished steps", () => {
        expect(queryHeading("Open an event to start selling")).toBeOnTheScreen();
        expect(getButton("Add your products, Done")).toBeOnTheScreen();
        expect(getButton("Create your first event, Done")).toBeOnTheScreen();
        expect(getButton(/^Enter how many/)).toHaveAccessibleName("Enter how many you brought");
    });

    test("the last step opens Stock", async () => {
        await pressButtons("Enter how many you brought");

        expect(screen.getByRole("tab", { name: "Stock" })).toBeSelected();
    });

    test("the button opens it and shows the grid", async () => {
        await pressButtons("Open event");
        await screen.findByText("Completed sales appear here.");

        expect(listTileNames()).toEqual(["Vol.3"]);
    });
});

test("with another event open, the button switches to it and its cart", async () => {
    const { services, database, book } = await createSellingDevice();
    await createPlannedEvent(database, { name: "Winter Fair" });
    await fillCart(database, { product: book });
    await renderRegister(services);
    await pressButtons(/^Event: /);
    await pressControl(/^Winter Fair/, "radio");

    await pressButtons("Switch to the open event");

    expect(getButton("Event: Summer Fair, Open")).toBeOnTheScreen();
    expect(getCartSummary()).toHaveAccessibleName("Cart, 1 item, Vol.3 × 1");
});

describe("with a closed event", () => {
    beforeEach(async () => {
        const { services, database, event } = await createSellingDevice();
        await closeEvent(database, event.id);
        await renderRegister(services);
    });

    test("nothing can be sold", () => {
        expect(screen.getByText("“Summer Fair” is closed.")).toBeOnTheScreen();
        expect(listTileNames()).toEqual([]);
        expect(queryButton("Complete")).toBeNull();
    });

    test("Reopen shows the grid", async () => {
        await pressButtons("Reopen");
        await screen.findByText("Completed sales appear here.");

        expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
    });
});

test("with an open event and no product, the button opens the product form", async () => {
    const { services, database } = await createTestDevice();
    await createOpenEvent(database);
    await renderRegister(services);

    await pressButtons("Add product");

    expect(screen.getByLabelText("Price")).toBeOnTheScreen();
});
