import { applyKeypadKey } from "../../src/Domain/keypad";

test.each([
    [0, "7", 7],
    [7, "0", 70],
    [7, "00", 700],
    [0, "00", 0],
    [99, "9", 999],
    [100, "0", 100],
    [75, "backspace", 7],
    [0, "backspace", 0],
])("with a maximum of 999, %i and the key %j give %i", (value, key, expected) => {
    expect(applyKeypadKey(value, key, 999)).toBe(expected);
});
