import { getSettings, updateSettings } from "../../src/Api/settings";
import { createTestDatabase } from "../helpers/database";

let database;

beforeEach(async () => {
    database = await createTestDatabase();
});

test("two updates at once both apply", async () => {
    await Promise.all([
        updateSettings(database, { soundOn: false }),
        updateSettings(database, { currency: "NT$" }),
    ]);

    expect(await getSettings(database)).toMatchObject({ soundOn: false, currency: "NT$" });
});

test("quick amounts are stored as numbers", async () => {
    await updateSettings(database, { quickAmounts: ["５００", "1,000", "¥5000"] });

    expect((await getSettings(database)).quickAmounts).toEqual([500, 1000, 5000]);
});

test.each([
    { currency: "" },
    { currency: "12345" },
    { language: "fr" },
    { defaultLowThreshold: "1.5" },
    { quickAmounts: [0, 1000, 5000] },
])("%j is refused", async changes => {
    await expect(updateSettings(database, changes)).rejects.toMatchObject({
        code: "INVALID_INPUT",
    });
});
