import { createTestLocalizer } from "../helpers/reports";

test.each([
    ["en", 500, "500"],
    ["en", 1500, "1.5k"],
    ["en", 2_000_000, "2M"],
    ["ja", 5000, "5,000"],
    ["ja", 15_000, "1.5万"],
    ["ja", 100_000_000, "1億"],
])("formatCompactNumber in %s formats %d as %s", (language, value, expectedText) => {
    expect(createTestLocalizer({ language }).formatCompactNumber(value)).toBe(expectedText);
});

test("formatDateTime uses the record's own UTC offset", () => {
    const record = { at: Date.parse("2027-08-15T01:30Z"), utcOffsetMinutes: -420 };

    expect(createTestLocalizer().formatDateTime(record)).toBe("Aug 14, 2027 · 18:30");
});
