import { createExpense, deleteExpense, updateExpense } from "../../src/Api/expenses";
import { getReport } from "../../src/Api/reports";
import { createCompletedSale, createStockedEvent } from "../helpers/factories";

let database, event, product, expense;

beforeEach(async () => {
    ({ database, event, product } = await createStockedEvent({ price: 500 }));
    await createCompletedSale(database, { event, product, quantity: 4 });
    expense = await createExpense(database, {
        eventId: event.id,
        category: "tableFee",
        amount: "¥6,000",
    });
});

test("an expense lowers profit, also below 0", async () => {
    expect(await getReport(database, event.id)).toMatchObject({
        grossTotal: 2000,
        expenseAmount: 6000,
        profit: -4000,
        hasCosts: true,
    });
});

test("an expense does not change expected cash", async () => {
    expect((await getReport(database, event.id)).cashBalance.expectedAmount).toBe(2000);
});

test("updateExpense replaces the category, amount and note", async () => {
    const fields = { category: "printing", amount: 1500, note: "Reprint" };

    await updateExpense(database, { expenseId: expense.id, ...fields });

    expect((await getReport(database, event.id)).expenses).toEqual([{ ...expense, ...fields }]);
});

test("deleteExpense restores profit", async () => {
    await deleteExpense(database, expense.id);

    expect(await getReport(database, event.id)).toMatchObject({ profit: 2000, hasCosts: false });
});

test.each([
    { category: "travel", amount: 0 },
    { category: "food", amount: 800 },
])("createExpense refuses %j", async fields => {
    await expect(createExpense(database, { eventId: event.id, ...fields })).rejects.toMatchObject({
        code: "INVALID_INPUT",
    });
});
