import {
    formatLineSummary,
    formatMoney,
    formatPercent,
    formatSignedCount,
    formatSignedMoney,
} from "../../src/Domain/formatting";

test.each([
    [0, "¥", "¥0"],
    [1500, "¥", "¥1,500"],
    [-500, "¥", "−¥500"],
    [99_999_999, "$", "$99,999,999"],
])("formatMoney(%i, %j) is %s", (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
    [300, "+¥300"],
    [0, "¥0"],
    [-300, "−¥300"],
])("formatSignedMoney(%i) is %s", (amount, expected) => {
    expect(formatSignedMoney(amount, "¥")).toBe(expected);
});

test.each([
    [1200, "+1,200"],
    [-1, "−1"],
])("formatSignedCount(%i) is %s", (count, expected) => {
    expect(formatSignedCount(count)).toBe(expected);
});

test.each([
    [null, "—"],
    [0, "0%"],
    [1 / 3, "33%"],
    [17 / 40, "43%"],
    [23 / 40, "58%"],
    [57 / 200, "29%"],
    [1.5, "150%"],
])("formatPercent(%p) is %s", (ratio, expected) => {
    expect(formatPercent(ratio)).toBe(expected);
});

test("formatLineSummary lists each name with its quantity", () => {
    const lines = [
        { name: "Vol.3", quantity: 2 },
        { name: "Postcard", quantity: 1 },
    ];

    expect(formatLineSummary(lines)).toBe("Vol.3 × 2, Postcard × 1");
});
