import { calculateCountedAmount, cashCountSchema, isYen } from "../../src/Domain/cash";

test.each([
    ["¥", true],
    ["￥", true],
    ["円", true],
    ["jpy", true],
    ["$", false],
])("isYen(%j) is %p", (currency, expected) => {
    expect(isYen(currency)).toBe(expected);
});

test.each([
    [[], null],
    [[{ denomination: 1000, quantity: 0 }], 0],
    [
        [
            { denomination: 1000, quantity: 3 },
            { denomination: 50, quantity: 2 },
        ],
        3100,
    ],
])("calculateCountedAmount(%j) is %p", (entries, expected) => {
    expect(calculateCountedAmount(entries)).toBe(expected);
});

test.each([
    [{ denomination: 100, quantity: 9999 }, true],
    [{ denomination: 100, quantity: 10_000 }, false],
    [{ denomination: 1, quantity: 99_999_999 }, true],
    [{ denomination: 25, quantity: 1 }, false],
])("the validity of the cash count entry %j is %p", (entry, expected) => {
    expect(cashCountSchema.isValidSync({ entries: [entry] })).toBe(expected);
});
