import { screen } from "@testing-library/react-native";
import { createCashMovement } from "../../../src/Api/cash";
import { setConsignment } from "../../../src/Api/consignments";
import { createExpense } from "../../../src/Api/expenses";
import { listRecords } from "../../../src/Api/records";
import { RECORD_TYPES } from "../../../src/Api/recordTypes";
import { fillField, findAlert, findHeading, getButton, pressControl } from "../../helpers/controls";
import { createMonitoredDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createStockedEvent,
    createStockedProduct,
} from "../../helpers/factories";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";
import { launchStep } from "./support/launch";

/** Creates an open event with ¥5,000 of sales and a ¥800 travel expense. */
const createEventWithExpense = async () => {
    const { services, database } = await createMonitoredDevice();
    const { event, product } = await createStockedEvent({ database });
    await createCompletedSale(database, { event, product, quantity: 10 });
    await createExpense(database, {
        eventId: event.id,
        category: "travel",
        amount: 800,
        note: "Train",
    });
    return { services, database, event };
};

const launchExpenses = services => launchStep(services, "Expenses");

const listExpenses = database => listRecords(database, RECORD_TYPES.expenses);

test("profit is the gross total less consignment and expenses, and ignores cash out", async () => {
    const { services, database, event } = await createEventWithExpense();
    const product = await createStockedProduct(database, { event, name: "Anthology", price: 1000 });
    await setConsignment(database, {
        eventId: event.id,
        productId: product.id,
        consignorName: "Moonlit Press",
    });
    await createCompletedSale(database, { event, product });
    await createCashMovement(database, { eventId: event.id, sign: -1, amount: 300 });

    await launchExpenses(services);

    expect(await screen.findByLabelText("Profit ¥4,200")).toBeOnTheScreen();
    expect(screen.getByLabelText("Gross total ¥6,000")).toBeOnTheScreen();
    expect(screen.getByLabelText("Consignment −¥1,000")).toBeOnTheScreen();
    expect(screen.getByLabelText("Expenses −¥800")).toBeOnTheScreen();
});

test("a new expense is listed and can turn the profit into a loss", async () => {
    const { services } = await createEventWithExpense();
    await launchExpenses(services);

    await pressControl("Add expense");
    await pressControl("Printing", "radio");
    await fillField("Amount", "¥12,000");
    await fillField("Note", "50 copies");
    await pressControl("Save");

    expect(await screen.findByLabelText("Profit −¥7,800")).toBeOnTheScreen();
    expect(getButton("Printing")).toHaveTextContent(/50 copies.*¥12,000/);
});

test("an expense without an amount gets a message", async () => {
    const { services, database } = await createEventWithExpense();
    await launchExpenses(services);

    await pressControl("Add expense");
    await pressControl("Save");

    expect(await findAlert("Enter a whole number from 1 to 99,999,999.")).toBeOnTheScreen();
    expect(await listExpenses(database)).toHaveLength(1);
});

test("editing the amount keeps the category and note", async () => {
    const { services, database } = await createEventWithExpense();
    await launchExpenses(services);

    await pressControl("Travel");
    await fillField("Amount", "1600");
    await pressControl("Save");

    expect(await screen.findByLabelText("Profit ¥3,400")).toBeOnTheScreen();
    expect(await listExpenses(database)).toMatchObject([
        { category: "travel", amount: 1600, note: "Train" },
    ]);
});

describe("a failed delete", () => {
    let services, database;

    beforeEach(async () => {
        ({ services, database } = await createEventWithExpense());
        await launchExpenses(services);
        await pressControl("Travel");
        await pressControl("Delete");
        await findHeading("Delete “Travel”?");
        failNextStatement(services, "DELETE");
        await pressControl("Delete");
    });

    test("shows a message and changes nothing", async () => {
        expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
        expect(await listExpenses(database)).toHaveLength(1);
    });

    test("succeeds on the next attempt", async () => {
        await pressControl("Delete");

        expect(await findHeading("No expenses yet")).toBeOnTheScreen();
        expect(screen.getByLabelText("Profit ¥5,000")).toBeOnTheScreen();
    });
});
