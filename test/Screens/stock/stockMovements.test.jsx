import { screen } from "@testing-library/react-native";
import { addStock, adjustStock, listStockMovements, setBroughtCount } from "../../../src/Api/stock";
import {
    fillField,
    findAlert,
    findButton,
    findHeading,
    pressControl,
} from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import {
    createPlannedEvent,
    createSingleProduct,
    createStockedEvent,
} from "../../helpers/factories";
import { launchTab } from "../../helpers/navigation";

const QUANTITY_MESSAGE = "Enter a whole number from 1 to 99,999.";

/** Opens the sheet of `actionName` for 10 brought copies of "Vol.3". */
const launchSheet = async actionName => {
    const { services, database } = await createTestDevice();
    const { event, product } = await createStockedEvent({ database, broughtCount: 10 });
    await launchTab(services, "Stock");
    await pressControl(`${actionName}: Vol.3`);
    return { database, stockKey: { eventId: event.id, productId: product.id } };
};

describe("Add stock", () => {
    test("it adds exactly the typed quantity, with its note", async () => {
        const { database, stockKey } = await launchSheet("Add stock");

        await fillField("Quantity", "１２");
        await fillField("Note", "Second box");
        await pressControl("Save");

        expect(await findButton("Vol.3")).toHaveAccessibleName(
            "Vol.3, Brought 10, Added 12, Sold 0, Remaining 22",
        );
        const [movement] = await listStockMovements(database, stockKey);
        expect(movement).toMatchObject({ kind: "added", quantity: 12, note: "Second box" });
    });

    test("it needs a quantity of at least 1", async () => {
        const { database, stockKey } = await launchSheet("Add stock");

        await fillField("Quantity", "0");
        await pressControl("Save");

        expect(await findAlert(QUANTITY_MESSAGE)).toBeOnTheScreen();
        expect(await listStockMovements(database, stockKey)).toHaveLength(1);
    });
});

describe("Adjust", () => {
    test.each(["Sample copy", "Damaged", "Recount"])(
        "one tap on %s is the reason for removing one copy",
        async reason => {
            const { database, stockKey } = await launchSheet("Adjust");

            await pressControl(reason, "radio");
            await pressControl("Save");

            expect(await findButton("Vol.3")).toHaveAccessibleName(/Adjusted −1,.*Remaining 9$/);
            const [movement] = await listStockMovements(database, stockKey);
            expect(movement).toMatchObject({ kind: "adjust", quantity: -1, note: reason });
        },
    );

    test("a one-tap reason replaces the typed one", async () => {
        await launchSheet("Adjust");
        await fillField("Reason", "Torn");

        await pressControl("Damaged", "radio");

        expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Damaged");
    });

    test("the sign control makes the adjustment positive", async () => {
        await launchSheet("Adjust");

        await pressControl("+ Add", "radio");
        await fillField("Quantity", "2");
        await fillField("Reason", "Found under the table");
        await pressControl("Save");

        expect(await findButton("Vol.3")).toHaveAccessibleName(/Adjusted \+2,.*Remaining 12$/);
    });

    test("it needs a reason and a quantity other than 0", async () => {
        const { database, stockKey } = await launchSheet("Adjust");

        await fillField("Quantity", "0");
        await pressControl("Save");

        expect(await findAlert(QUANTITY_MESSAGE)).toBeOnTheScreen();
        expect(await findAlert("Choose or enter a reason.")).toBeOnTheScreen();
        expect(await listStockMovements(database, stockKey)).toHaveLength(1);
    });
});

describe("history", () => {
    test("tapping a row lists its movements, with a replaced brought count struck", async () => {
        const { services, database } = await createTestDevice();
        const { event, product } = await createStockedEvent({ database, broughtCount: 7 });
        const stockKey = { eventId: event.id, productId: product.id };
        await setBroughtCount(database, { ...stockKey, quantity: 5 });
        await addStock(database, { ...stockKey, quantity: 20, note: "Second box" });
        await adjustStock(database, { ...stockKey, sign: -1, quantity: 1, note: "Damaged" });
        await launchTab(services, "Stock");

        await pressControl("Vol.3");

        await findHeading("Stock history");
        const [adjusted, added, brought, replaced] = screen.getAllByText(/ · \d\d:\d\d/);
        expect(adjusted).toHaveTextContent(/ · Damaged$/);
        expect(added).toHaveTextContent(/ · Second box$/);
        expect(brought).toHaveTextContent(/\d$/);
        expect(replaced).toHaveTextContent(/ · Replaced$/);
        expect(screen.getByText("+20")).toBeOnTheScreen();
        expect(screen.getByText("7")).toHaveStyle({ textDecorationLine: "line-through" });
    });

    test("a product without movements says so", async () => {
        const { services, database } = await createTestDevice();
        await createPlannedEvent(database);
        await createSingleProduct(database);
        await launchTab(services, "Stock");

        await pressControl("Vol.3");

        expect(
            await screen.findByText("No stock has been entered for this event."),
        ).toBeOnTheScreen();
    });
});
