import { screen } from "@testing-library/react-native";
import { closeEvent } from "../../../src/Api/events";
import { renderApp } from "../../helpers/app";
import {
    fillField,
    findHeading,
    getButton,
    pressControl,
    queryButton,
} from "../../helpers/controls";
import { createSellingDevice, createTestDevice } from "../../helpers/devices";
import {
    createOpenEvent,
    createPlannedEvent,
    createSingleProduct,
    fillCart,
} from "../../helpers/factories";
import { chooseEvent } from "../../helpers/navigation";
import { listTileNames } from "../../helpers/register";
import { getCartSummary } from "./support/controls";

test("without an event, the button opens the form for a new one", async () => {
    const { services } = await createTestDevice();
    await renderApp(services);

    await pressControl("Create event");

    expect(await findHeading("New event")).toBeOnTheScreen();
});

test("saving the new event returns to the guidance, which offers to open it", async () => {
    const { services } = await createTestDevice();
    await renderApp(services);
    await pressControl("Create event");
    await fillField("Name", "Summer Fair");

    await pressControl("Save");

    expect(await findHeading("Open an event to start selling")).toBeOnTheScreen();
    expect(getButton("Open event")).toBeOnTheScreen();
});

describe("with a planned event", () => {
    beforeEach(async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        await createSingleProduct(database);
        await renderApp(services);
    });

    test("the checklist marks the finished steps", async () => {
        expect(await findHeading("Open an event to start selling")).toBeOnTheScreen();
        expect(getButton("Add your products, Done")).toBeOnTheScreen();
        expect(getButton("Create your first event, Done")).toBeOnTheScreen();
        expect(getButton(/^Enter how many/)).toHaveAccessibleName("Enter how many you brought");
    });

    test("the last step opens Stock", async () => {
        await pressControl("Enter how many you brought");

        expect(screen.getByRole("tab", { name: "Stock" })).toBeSelected();
    });

    test("the button opens it and shows the grid", async () => {
        await pressControl("Open event");
        await screen.findByText("Completed sales appear here.");

        expect(listTileNames()).toEqual(["Vol.3"]);
    });
});

test("with another event open, the button switches to it and its cart", async () => {
    const { services, database, book } = await createSellingDevice();
    await createPlannedEvent(database, { name: "Winter Fair" });
    await fillCart(database, { product: book });
    await renderApp(services);
    await chooseEvent(/^Winter Fair/);

    await pressControl("Switch to the open event");

    expect(getButton("Event: Summer Fair, Open")).toBeOnTheScreen();
    expect(getCartSummary()).toHaveAccessibleName("Cart, 1 item, Vol.3 × 1");
});

describe("with a closed event", () => {
    beforeEach(async () => {
        const { services, database, event } = await createSellingDevice();
        await closeEvent(database, event.id);
        await renderApp(services);
    });

    test("nothing can be sold", () => {
        expect(screen.getByText("“Summer Fair” is closed.")).toBeOnTheScreen();
        expect(listTileNames()).toEqual([]);
        expect(queryButton("Complete")).toBeNull();
    });

    test("Reopen shows the grid", async () => {
        await pressControl("Reopen");
        await screen.findByText("Completed sales appear here.");

        expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
    });
});

test("with an open event and no product, the button opens the product form", async () => {
    const { services, database } = await createTestDevice();
    await createOpenEvent(database);
    await renderApp(services);

    await pressControl("Add product");

    expect(await screen.findByLabelText("Price")).toBeOnTheScreen();
});
