import { v4 as createUuid } from "uuid";
import { expenseSchema } from "../Domain/expenses";
import { validateInput } from "../Domain/validation";
import { insertRecords, updateRecord } from "./records";
import { RECORD_TYPES } from "./recordTypes";

const EXPENSES = RECORD_TYPES.expenses;

export const createExpense = async (database, { eventId, ...input }) => {
    const expense = {
        ...validateInput(expenseSchema, input),
        id: createUuid(),
        eventId,
        at: Date.now(),
    };
    await insertRecords(database, EXPENSES, [expense]);
    return expense;
};

export const updateExpense = async (database, { expenseId, ...input }) =>
    updateRecord(database, EXPENSES, expenseId, validateInput(expenseSchema, input));

export const deleteExpense = async (database, expenseId) => {
    await database.executeSql("DELETE FROM expenses WHERE id = ?", [expenseId]);
};
