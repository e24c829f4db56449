import { screen } from "@testing-library/react-native";
import { archiveProduct } from "../../../src/Api/products";
import { addStock, adjustStock, setBroughtCount } from "../../../src/Api/stock";
import {
    fillField,
    findButton,
    findHeading,
    pressControl,
    queryButton,
} from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createPlannedEvent,
    createSetProduct,
    createSingleProduct,
    createStockedEvent,
    createStockedProduct,
} from "../../helpers/factories";
import { chooseEvent, launchTab } from "../../helpers/navigation";
import { listRowLabels, listRowNames } from "./support/rows";

describe("guidance", () => {
    test("an event without products leads to the product form", async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        await launchTab(services, "Stock");

        await pressControl("Add product");

        expect(await findHeading("Add product")).toBeOnTheScreen();
    });

    test("products without an event lead to the event form", async () => {
        const { services, database } = await createTestDevice();
        await createSingleProduct(database);
        await launchTab(services, "Stock");

        await pressControl("Create event");

        expect(await findHeading("New event")).toBeOnTheScreen();
    });
});

describe("rows", () => {
    test("a row shows the adjustment total, so that its counts add up", async () => {
        const { services, database } = await createTestDevice();
        const { event, product } = await createStockedEvent({ database, broughtCount: 10 });
        const stockKey = { eventId: event.id, productId: product.id };
        await addStock(database, { ...stockKey, quantity: 5 });
        await adjustStock(database, { ...stockKey, sign: -1, quantity: 1, note: "Damaged" });
        await createCompletedSale(database, { event, product, quantity: 2 });

        await launchTab(services, "Stock");

        expect(await listRowLabels()).toEqual([
            "Vol.3, Brought 10, Added 5, Adjusted −1, Sold 2, Remaining 12",
        ]);
    });

    test("rows are flagged by their remaining count", async () => {
        const { services, database } = await createTestDevice();
        const { event } = await createStockedEvent({ database, broughtCount: 3, lowThreshold: 3 });
        await createStockedProduct(database, { event, name: "Vol.2", broughtCount: 2 });
        await createStockedProduct(database, { event, name: "Vol.1", broughtCount: 0 });
        await createSingleProduct(database, { name: "Postcard" });

        await launchTab(services, "Stock");

        expect(await listRowLabels()).toEqual([
            "Vol.3, Brought 3, Added 0, Sold 0, Remaining 3",
            "Vol.2, Brought 2, Added 0, Sold 0, Remaining 2, Low",
            "Vol.1, Brought 0, Added 0, Sold 0, Remaining 0, Sold out",
            "Postcard, Brought 0, Added 0, Sold 0, Remaining —, Not entered",
        ]);
    });

    test("a negative remaining count is red and flagged in words", async () => {
        const { services, database } = await createTestDevice();
        const { event, product } = await createStockedEvent({ database, broughtCount: 1 });
        await createCompletedSale(database, { event, product, quantity: 3 });

        await launchTab(services, "Stock");

        expect(await findButton("Vol.3")).toHaveAccessibleName(/Remaining −2, Check count$/);
        expect(screen.getByText("−2")).toHaveStyle({ color: "#C62828" });
    });

    test("a set shows its contents and derived count, and has no stock actions", async () => {
        const { services, database } = await createTestDevice();
        const { product } = await createStockedEvent({ database, broughtCount: 9 });
        await createSetProduct(database, { components: [{ product, quantity: 2 }] });

        await launchTab(services, "Stock");

        expect(await listRowLabels()).toContain("Starter set, Sold 0, Remaining 4, Set");
        expect(screen.getByText("Vol.3 × 2")).toBeOnTheScreen();
        expect(queryButton(/Starter set/)).not.toBeOnTheScreen();
    });

    test("an archived product is listed only where it has movements or sales", async () => {
        const { services, database } = await createTestDevice();
        const { product: pastProduct } = await createStockedEvent({ database, name: "Past" });
        const { event, product } = await createStockedEvent({ database, name: "Stocked" });
        const soldProduct = await createSingleProduct(database, { name: "Unstocked" });
        await createCompletedSale(database, { event, product: soldProduct });
        for (const { id } of [pastProduct, product, soldProduct]) {
            await archiveProduct(database, id);
        }

        await launchTab(services, "Stock");

        expect(await listRowLabels()).toEqual([
            "Stocked, Brought 10, Added 0, Sold 0, Remaining 10, Archived",
            "Unstocked, Brought 0, Added 0, Sold 1, Remaining −1, Check count, Archived",
        ]);
    });
});

describe("with 300 products", () => {
    beforeEach(async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        for (let index = 1; index <= 300; index += 1) {
            await createSingleProduct(database, { name: `Vol.${index}` });
        }
        await launchTab(services, "Stock");
    });

    test("only the rows near the viewport are mounted", async () => {
        const rowNames = await listRowNames();

        expect(rowNames[0]).toBe("Vol.1");
        expect(rowNames.length).toBeLessThan(30);
    });

    test("search finds a product whose row was not mounted", async () => {
        await fillField("Search products", "299");

        expect(await listRowNames()).toEqual(["Vol.299"]);
    });

    test("a search without a match gets a message", async () => {
        await fillField("Search products", "poster");

        expect(await findHeading("No matching products")).toBeOnTheScreen();
    });
});

describe("the Brought filter", () => {
    const findFilterChip = isChecked =>
        screen.findByRole("checkbox", { name: "Brought", checked: isChecked });

    /** Summer Fair has stock of "Vol.3" only, and Winter Fair of "Postcard" only. */
    const launchPartlyStockedEvents = async () => {
        const { services, database } = await createTestDevice();
        const { id: eventId } = await createPlannedEvent(database, { name: "Winter Fair" });
        await createStockedEvent({ database });
        const { id: productId } = await createSingleProduct(database, { name: "Postcard" });
        await setBroughtCount(database, { eventId, productId, quantity: 30 });
        await launchTab(services, "Stock");
    };

    test("it is not offered when the whole catalogue is stocked", async () => {
        const { services, database } = await createTestDevice();
        await createStockedEvent({ database });

        await launchTab(services, "Stock");

        expect(await listRowNames()).toEqual(["Vol.3"]);
        expect(screen.queryByRole("checkbox")).not.toBeOnTheScreen();
    });

    test("it hides unstocked products only once it is chosen", async () => {
        await launchPartlyStockedEvents();
        expect(await listRowNames()).toEqual(["Vol.3", "Postcard"]);

        await pressControl("Brought", "checkbox");

        await findFilterChip(true);
        expect(await listRowNames()).toEqual(["Vol.3"]);
    });

    test("it is remembered per event", async () => {
        await launchPartlyStockedEvents();
        await pressControl("Brought", "checkbox");

        await chooseEvent("Winter Fair");
        expect(await findFilterChip(false)).toBeOnTheScreen();

        await chooseEvent("Summer Fair");
        expect(await findFilterChip(true)).toBeOnTheScreen();
    });
});
