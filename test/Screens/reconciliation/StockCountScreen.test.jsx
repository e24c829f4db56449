import { screen } from "@testing-library/react-native";
import { voidSale } from "../../../src/Api/sales";
import { listStockMovements } from "../../../src/Api/stock";
import { saveStockCounts } from "../../../src/Api/stockCounts";
import {
    fillField,
    findAlert,
    findButton,
    findHeading,
    pressControl,
} from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createOpenEvent,
    createPlannedEvent,
    createSetProduct,
    createSingleProduct,
    createStockedEvent,
    createStockedProduct,
} from "../../helpers/factories";
import { getRemainingCount } from "../../helpers/queries";
import { launchStep } from "./support/launch";

/** Creates an open event with 10 of "Vol.3" and 30 of "Postcard". */
const createDeviceWithStock = async () => {
    const { services, database } = await createTestDevice();
    const { event, product } = await createStockedEvent({ database, broughtCount: 10 });
    await createStockedProduct(database, { event, name: "Postcard", broughtCount: 30 });
    return { services, database, event, product };
};

const launchStockCount = services => launchStep(services, "Stock count");

describe("counting", () => {
    test("only stocked single products are listed, and none is prefilled", async () => {
        const { services, database, product } = await createDeviceWithStock();
        await createSingleProduct(database, { name: "Vol.4" });
        await createSetProduct(database, { components: [{ product }] });

        await launchStockCount(services);

        const inputs = await screen.findAllByDisplayValue("");
        expect(inputs.map(input => input.props["aria-label"])).toEqual(["Vol.3", "Postcard"]);
        expect(screen.getAllByText("Not counted")).toHaveLength(2);
    });

    test.each([
        ["0", "−10"],
        ["10", "Matching"],
        ["１１", "+1"],
    ])("a count of %s against 10 remaining reads %s", async (text, expectedDifference) => {
        const { services } = await createDeviceWithStock();
        await launchStockCount(services);

        await fillField("Vol.3", text);

        expect(screen.getByText(expectedDifference)).toBeOnTheScreen();
    });

    test("a saved count of 0 counts as counted and changes no stock", async () => {
        const { services, database, event, product } = await createDeviceWithStock();
        await launchStockCount(services);

        await fillField("Vol.3", "0");
        await pressControl("Save count");

        expect(await findButton("Stock count")).toHaveTextContent(/1 of 2 counted · 1 difference/);
        expect(await getRemainingCount(database, { event, product })).toBe(10);
    });

    test("a stored count matches once the duplicate sale is voided", async () => {
        const { services, database, event, product } = await createDeviceWithStock();
        await createCompletedSale(database, { event, product, quantity: 3 });
        const duplicateSale = await createCompletedSale(database, { event, product });
        const entries = [{ productId: product.id, quantity: 7 }];
        await saveStockCounts(database, { eventId: event.id, entries });
        await voidSale(database, { saleId: duplicateSale.id });

        await launchStockCount(services);

        expect(await screen.findByLabelText("Vol.3")).toHaveDisplayValue("7");
        expect(screen.getByText("Matching")).toBeOnTheScreen();
    });

    test("an invalid count gets a message and no Adjust to match", async () => {
        const { services } = await createDeviceWithStock();
        await launchStockCount(services);

        await fillField("Vol.3", "100000");
        await pressControl("Save count");

        expect(await findAlert("Enter a whole number from 0 to 99,999.")).toBeOnTheScreen();
        expect(screen.queryByText("Adjust to match")).not.toBeOnTheScreen();
    });

    test("an event without stock leads to its own Stock tab", async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        await createOpenEvent(database, { name: "Winter Fair" });
        await launchStockCount(services);
        expect(await findHeading("Nothing to count")).toBeOnTheScreen();

        await pressControl("Go to Stock");

        expect(await screen.findByLabelText("Event: Summer Fair, Planned")).toBeOnTheScreen();
        expect(await findHeading("Add your products")).toBeOnTheScreen();
    });
});

describe("Adjust to match", () => {
    const adjustBookToEight = async () => {
        await fillField("Vol.3", "8");
        await pressControl("Adjust to match: Vol.3");
        await screen.findByText("Remaining 8");
    };

    test("it records the difference as an adjustment", async () => {
        const { services, database, event, product } = await createDeviceWithStock();
        await launchStockCount(services);

        await adjustBookToEight();

        expect(screen.getByText("Matching")).toBeOnTheScreen();
        const stockKey = { eventId: event.id, productId: product.id };
        const [movement] = await listStockMovements(database, stockKey);
        expect(movement).toMatchObject({ kind: "adjust", quantity: -2, note: "Stock count" });
    });

    test("it stores that count, so leaving asks nothing", async () => {
        const { services } = await createDeviceWithStock();
        await launchStockCount(services);
        await adjustBookToEight();

        await pressControl("Back");

        expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen();
        expect(await findButton("Stock count")).toHaveTextContent(/1 of 2 counted · Matching/);
    });

    test("another product's typed count stays", async () => {
        const { services } = await createDeviceWithStock();
        await launchStockCount(services);
        await fillField("Postcard", "29");

        await adjustBookToEight();

        expect(screen.getByLabelText("Postcard")).toHaveDisplayValue("29");
    });

    test("leaving asks about another product's typed count", async () => {
        const { services } = await createDeviceWithStock();
        await launchStockCount(services);
        await fillField("Postcard", "29");
        await adjustBookToEight();

        await pressControl("Back");

        expect(await findHeading("Discard your changes?")).toBeOnTheScreen();
    });

    test("clearing the stored count afterwards is an unsaved edit", async () => {
        const { services } = await createDeviceWithStock();
        await launchStockCount(services);
        await adjustBookToEight();
        await fillField("Vol.3", "");

        await pressControl("Back");

        expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
    });
});
