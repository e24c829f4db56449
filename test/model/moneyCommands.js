import fc from "fast-check";
import pull from "lodash/pull";
import { createCashMovement, deleteCashMovement, saveCashCount } from "../../src/Api/cash";
import { createExpense, deleteExpense, updateExpense } from "../../src/Api/expenses";
import { AMOUNT, SIGN } from "./arbitraries";
import { defineCommand } from "./defineCommand";

const EVENT_TARGETS = { event: model => model.events };
const EXPENSE_TARGETS = { expense: model => model.events.flatMap(event => event.expenses) };
const EXPENSE_INPUT = {
    category: fc.constantFrom("tableFee", "printing", "travel", "shipping", "other"),
    amount: AMOUNT,
};

export const MONEY_COMMANDS = [
    defineCommand("createExpense", {
        weight: 2,
        targets: EVENT_TARGETS,
        input: EXPENSE_INPUT,
        run: async ({ database, event, category, amount }) => {
            const { id } = await createExpense(database, { eventId: event.id, category, amount });
            event.expenses.push({ id, event, amount });
        },
    }),
    defineCommand("updateExpense", {
        targets: EXPENSE_TARGETS,
        input: EXPENSE_INPUT,
        run: async ({ database, expense, category, amount }) => {
            await updateExpense(database, { expenseId: expense.id, category, amount });
            expense.amount = amount;
        },
    }),
    defineCommand("deleteExpense", {
        targets: EXPENSE_TARGETS,
        run: async ({ database, expense }) => {
            await deleteExpense(database, expense.id);
            pull(expense.event.expenses, expense);
        },
    }),
    defineCommand("createCashMovement", {
        weight: 2,
        targets: EVENT_TARGETS,
        input: { sign: SIGN, amount: AMOUNT },
        run: async ({ database, event, sign, amount }) => {
            const { id } = await createCashMovement(database, { eventId: event.id, sign, amount });
            event.cashMovements.push({ id, event, amount: sign * amount });
        },
    }),
    defineCommand("deleteCashMovement", {
        targets: { movement: model => model.events.flatMap(event => event.cashMovements) },
        run: async ({ database, movement }) => {
            await deleteCashMovement(database, movement.id);
            pull(movement.event.cashMovements, movement);
        },
    }),
    defineCommand("saveCashCount", {
        targets: EVENT_TARGETS,
        input: {
            noteCount: fc.option(fc.nat(9), { freq: 2 }),
            coinCount: fc.option(fc.nat(9), { freq: 2 }),
        },
        run: async ({ database, event, noteCount, coinCount }) => {
            await saveCashCount(database, {
                eventId: event.id,
                entries: [
                    { denomination: 1000, quantity: noteCount },
                    { denomination: 100, quantity: coinCount },
                ],
            });
            const isCounted = noteCount !== null || coinCount !== null;
            event.countedAmount = isCounted
                ? 1000 * (noteCount ?? 0) + 100 * (coinCount ?? 0)
                : null;
        },
    }),
];
