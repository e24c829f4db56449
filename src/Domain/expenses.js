import sumBy from "lodash/sumBy";
import { object, string } from "yup";
import { MAX_LENGTH, RANGES } from "../Config/limits";
import { createIntegerSchema, createOptionalTextSchema } from "./validation";

export const EXPENSE_CATEGORIES = ["tableFee", "printing", "travel", "shipping", "other"];

export const expenseSchema = object({
    category: string().oneOf(EXPENSE_CATEGORIES).required(),
    amount: createIntegerSchema(RANGES.positiveAmount),
    note: createOptionalTextSchema(MAX_LENGTH.note),
});

/** Returns `{ category, amount }` for each category that has expenses. */
export const sumExpensesByCategory = expenses =>
    EXPENSE_CATEGORIES.map(category => ({
        category,
        amount: sumBy(expenses, expense => (expense.category === category ? expense.amount : 0)),
    })).filter(total => total.amount > 0);
