import { sumExpensesByCategory } from "../../src/Domain/expenses";

test("sumExpensesByCategory totals the categories in use, in their fixed order", () => {
    const expenses = [
        { category: "travel", amount: 800 },
        { category: "tableFee", amount: 6000 },
        { category: "travel", amount: 700 },
    ];

    expect(sumExpensesByCategory(expenses)).toEqual([
        { category: "tableFee", amount: 6000 },
        { category: "travel", amount: 1500 },
    ]);
});
