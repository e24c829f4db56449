import { screen } from "@testing-library/react-native";
import { getSettings } from "../../../src/Api/settings";
import { DEFAULT_SETTINGS } from "../../../src/Config/defaults";
import { relaunchApp, renderApp } from "../../helpers/app";
import { fillField, listLabels, pressButtons, pressControl } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import { createOpenEvent } from "../../helpers/factories";
import { openTab } from "../../helpers/navigation";
import {
    getChangeField,
    getTile,
    launchRegister,
    pressQuickAmounts,
    tapTiles,
} from "../../helpers/register";
import { failNextStatement, WRITE_FAILURES } from "../../helpers/writeFailures";

const launchSettings = async () => {
    const device = await launchRegister();
    await openTab("Settings");
    return device;
};

test.each([
    { label: "Sound", settingName: "soundOn", expectedValue: false },
    { label: "Vibration", settingName: "hapticsOn", expectedValue: false },
    { label: "Keep screen on", settingName: "keepScreenOn", expectedValue: false },
    { label: "Cashless payments", settingName: "cashlessOn", expectedValue: true },
    { label: "Start each sale at Exact", settingName: "startAtExact", expectedValue: true },
])(
    "the first press on $label stores $expectedValue",
    async ({ label, settingName, expectedValue }) => {
        const { database } = await launchSettings();

        await pressControl(label, "switch");

        expect(
            screen.getByRole("switch", { name: label, checked: expectedValue }),
        ).toBeOnTheScreen();
        expect(await getSettings(database)).toEqual({
            ...DEFAULT_SETTINGS,
            [settingName]: expectedValue,
        });
    },
);

describe("the currency symbol", () => {
    test("changes the symbol on Register and no amount", async () => {
        await launchSettings();
        await pressControl("Currency symbol");

        await fillField("Symbol", " $ ");
        await pressControl("Save");
        await openTab("Register");

        expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, $500, 10 left");
    });

    test("can be chosen from the suggestions", async () => {
        const { database } = await launchSettings();
        await pressControl("Currency symbol");

        await pressControl("NT$", "radio");
        await pressControl("Save");

        expect((await getSettings(database)).currency).toBe("NT$");
    });

    test("stays when an edit is discarded", async () => {
        const { database } = await launchSettings();
        await pressControl("Currency symbol");
        await fillField("Symbol", "$");

        await pressButtons("Close", "Discard");

        expect((await getSettings(database)).currency).toBe("¥");
    });
});

test("an edited quick amount is a key on Register", async () => {
    await launchSettings();
    await pressControl("Quick amounts");

    await fillField("Key 1", "５００円");
    await pressControl("Save");
    await openTab("Register");
    await tapTiles("Postcard");
    await pressQuickAmounts("¥500");

    expect(getChangeField()).toHaveAccessibleName("Change ¥200");
});

describe("the low-stock threshold", () => {
    const saveThreshold = async text => {
        await openTab("Settings");
        await pressControl("Low-stock threshold");
        await fillField("Default for new products", text);
        await pressControl("Save");
        await openTab("Register");
    };

    test("is the default in the form for a new product", async () => {
        const { services, database } = await createTestDevice();
        await createOpenEvent(database);
        await renderApp(services);

        await saveThreshold("20");
        await pressButtons("Add product", "More options");

        expect(await screen.findByLabelText("Low-stock threshold")).toHaveDisplayValue("20");
    });

    test("does not apply to existing products", async () => {
        await launchRegister();

        await saveThreshold("20");

        expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 10 left");
    });
});

test.each([
    ["Currency symbol", "Symbol", " ", "Enter a value."],
    ["Currency symbol", "Symbol", "euros", "Use 4 characters or fewer."],
    [
        "Low-stock threshold",
        "Default for new products",
        "5.5",
        "Enter a whole number from 0 to 99,999.",
    ],
    [
        "Low-stock threshold",
        "Default for new products",
        "",
        "Enter a whole number from 0 to 99,999.",
    ],
    ["Quick amounts", "Key 2", "0", "Enter a whole number from 1 to 999,999."],
    ["Quick amounts", "Key 3", "1,000,000", "Enter a whole number from 1 to 999,999."],
])("%s: the field %s refuses “%s”", async (rowTitle, fieldLabel, text, expectedMessage) => {
    const { database } = await launchSettings();
    await pressControl(rowTitle);

    await fillField(fieldLabel, text);
    await pressControl("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(await getSettings(database)).toEqual(DEFAULT_SETTINGS);
});

describe("the language", () => {
    const selectJapanese = async () => {
        await pressControl("Language");
        await pressControl("日本語", "radio");
    };

    test("follows the device at the first launch", async () => {
        const { services } = await createTestDevice({ locale: { getLanguage: () => "ja" } });

        await renderApp(services);

        expect(await listLabels("tab")).toEqual(["レジ", "在庫", "集計", "設定"]);
    });

    test("changes the screens that are already mounted", async () => {
        await launchSettings();

        await selectJapanese();
        await openTab("レジ");

        expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 残10");
    });

    test("overrides the device's after a relaunch", async () => {
        const { services } = await launchSettings();
        await selectJapanese();

        await relaunchApp(services);

        expect(await listLabels("tab")).toEqual(["レジ", "在庫", "集計", "設定"]);
    });
});

test("About credits the sounds", async () => {
    await launchSettings();

    await pressControl(/^Hanpucho /);

    expect(
        screen.getByText(
            "The three sound effects are original, synthesised by the Hanpucho project.",
        ),
    ).toBeOnTheScreen();
});

describe.each(WRITE_FAILURES)("on “$sqliteMessage”", ({ sqliteMessage, expectedMessage }) => {
    const launchWithFault = async () => {
        const device = await launchSettings();
        failNextStatement(device.services, "UPDATE app_state", sqliteMessage);
        return device;
    };

    test("a failed switch is reported and changes nothing", async () => {
        const { services, database } = await launchWithFault();

        await pressControl("Sound", "switch");

        expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
        expect(services.soundPlayer.playSound.mock.calls).toEqual([["error"]]);
        expect(screen.getByRole("switch", { name: "Sound" })).toBeChecked();
        expect(await getSettings(database)).toEqual(DEFAULT_SETTINGS);
    });

    test("the Save after a failed one stores the same input", async () => {
        const { database } = await launchWithFault();
        await pressControl("Currency symbol");
        await fillField("Symbol", "$");

        await pressButtons("Save", "Save");

        expect((await getSettings(database)).currency).toBe("$");
    });
});
