/**
 * Returns `value` after the key "0" to "9", "00" or "backspace". A key that exceeds `max` is
 * ignored.
 */
export const applyKeypadKey = (value, key, max) => {
    if (key === "backspace") {
        return Math.floor(value / 10);
    }
    const nextValue = Number(`${value}${key}`);
    return nextValue > max ? value : nextValue;
};
