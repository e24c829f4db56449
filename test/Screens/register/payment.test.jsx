import { screen } from "@testing-library/react-native";
import { getButton, pressButtons, pressControl, queryButton } from "../../helpers/controls";
import { listStoredSales } from "../../helpers/queries";
import { getChangeField, launchRegister, tapTiles } from "../../helpers/register";

/** Launches with an unpaid cart of ¥800. */
const launchWithCart = async settings => {
    const device = await launchRegister({ settings });
    await tapTiles("Vol.3", "Postcard");
    return device;
};

const getReceivedField = () => getButton(/^Received /);

describe("the received amount", () => {
    test.each([
        { keys: ["1", "2", "00"], received: "¥1,200", change: "¥400" },
        { keys: ["9", "00", "5", "Delete last digit"], received: "¥900", change: "¥100" },
        { keys: ["¥10,000", "¥5,000", "¥1,000"], received: "¥16,000", change: "¥15,200" },
        { keys: ["Exact", "¥1,000"], received: "¥1,000", change: "¥200" },
        { keys: ["¥5,000", "9", "00"], received: "¥900", change: "¥100" },
    ])("is $received after $keys", async ({ keys, received, change }) => {
        await launchWithCart();

        await pressButtons("Keypad", ...keys);

        expect(getReceivedField()).toHaveAccessibleName(`Received ${received}`);
        expect(getChangeField()).toHaveAccessibleName(`Change ${change}`);
    });

    test("below the total shows the shortfall and disables Complete", async () => {
        await launchWithCart();

        await pressButtons("Keypad", "5", "00");

        expect(getChangeField()).toHaveAccessibleName("Change ¥300 short");
        expect(getButton("Complete")).toBeDisabled();
    });

    test("follows the total after Exact", async () => {
        await launchWithCart();
        await pressControl("Exact");

        await tapTiles("Vol.3");

        expect(getReceivedField()).toHaveAccessibleName("Received ¥1,300");
        expect(getButton("Exact")).toBeSelected();
    });

    test("is cleared by a tap on it, also with “Start each sale at Exact”", async () => {
        await launchWithCart({ startAtExact: true });

        await pressControl("Received ¥800");

        expect(getReceivedField()).toHaveAccessibleName("Received ¥0");
    });

    test("resets when the cart empties", async () => {
        await launchWithCart();
        await pressButtons("¥1,000", "Undo last tap", "Undo last tap");

        await tapTiles("Vol.3");

        expect(getReceivedField()).toHaveAccessibleName("Received ¥0");
    });
});

describe("the Cashless key", () => {
    test("is absent by default", async () => {
        await launchWithCart();

        expect(queryButton("Cashless")).toBeNull();
    });

    test("follows the total and records the method", async () => {
        const { database } = await launchWithCart({ cashlessOn: true });

        await pressControl("Cashless");
        await tapTiles("Vol.3");
        await pressControl("Complete");

        expect(await listStoredSales(database)).toMatchObject([
            { total: 1300, received: 1300, change: 0, paymentMethod: "cashless" },
        ]);
        expect(screen.getByText("Sold ¥1,300 · Cashless")).toBeOnTheScreen();
    });

    test.each(["Exact", "¥1,000"])("returns to cash on %s", async keyName => {
        const { database } = await launchWithCart({ cashlessOn: true });

        await pressButtons("Cashless", keyName, "Complete");

        expect(await listStoredSales(database)).toMatchObject([{ paymentMethod: "cash" }]);
    });

    test("returns to cash when the cart empties", async () => {
        await launchWithCart({ cashlessOn: true });
        await pressButtons("Cashless", "Undo last tap", "Undo last tap");

        await tapTiles("Vol.3");

        expect(getButton("Cashless")).not.toBeSelected();
    });
});
