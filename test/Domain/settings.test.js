import { parseStoredSettings } from "../../src/Domain/settings";

test("a missing setting gets its default", () => {
    expect(parseStoredSettings('{"language":"ja"}')).toEqual({
        soundOn: true,
        currency: "¥",
        defaultLowThreshold: 3,
        language: "ja",
        hapticsOn: true,
        keepScreenOn: true,
        cashlessOn: false,
        startAtExact: false,
        quickAmounts: [1000, 5000, 10000],
    });
});

test.each([
    null,
    "{",
    "[]",
    '{"language":"fr"}',
    '{"soundOn":"true"}',
    '{"defaultLowThreshold":-1}',
    '{"quickAmounts":[500]}',
    '{"quickAmounts":[0,1,2]}',
    '{"currency":"12345"}',
    '{"currency":""}',
    '{"currency":" "}',
    '{"currency":"\\u0000"}',
])("the stored settings %s are corrupt", json => {
    expect(parseStoredSettings(json)).toBeNull();
});
