import { calculateCountDifference, getCountStatus } from "../../src/Domain/counts";

test.each([
    [null, 5, null],
    [0, 5, -5],
    [7, 5, 2],
])("calculateCountDifference(%p, %p) is %p", (countedValue, expectedValue, expected) => {
    expect(calculateCountDifference(countedValue, expectedValue)).toBe(expected);
});

test.each([
    [null, "notCounted"],
    [0, "matching"],
    [1, "over"],
    [-1, "short"],
])("a difference of %p is %s", (difference, expected) => {
    expect(getCountStatus(difference)).toBe(expected);
});
