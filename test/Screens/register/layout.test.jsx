import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { getButton, pressButtons, pressControl, queryButton } from "../../helpers/controls";
import { launchRegister, listTileNames, tapTiles } from "../../helpers/register";
import { getCartSummary } from "./support/controls";

describe("the cart", () => {
    test("is a bottom panel at 719 pt", async () => {
        await launchRegister({ windowSize: { width: 719, height: 1024 } });

        await tapTiles("Vol.3");

        expect(getCartSummary()).toBeOnTheScreen();
        expect(queryButton("Increase Vol.3")).toBeNull();
    });

    test("is a side pane with its lines and the keypad at 720 pt", async () => {
        await launchRegister({ windowSize: { width: 720, height: 1024 } });

        await tapTiles("Vol.3");
        await pressButtons("Increase Vol.3", "1", "2", "00", "Complete");

        expect(screen.getByText("Change ¥200")).toBeOnTheScreen();
    });

    test.each([
        { width: 320, height: 568 },
        { width: 568, height: 320 },
        { width: 1024, height: 600 },
    ])("opens its keypad in a sheet at $width × $height", async windowSize => {
        await launchRegister({ windowSize });

        await tapTiles("Vol.3");
        await pressButtons("Keypad", "7", "00", "Complete");

        expect(screen.getByText("Change ¥200")).toBeOnTheScreen();
    });
});

describe("the customer display", () => {
    beforeEach(async () => {
        await launchRegister();
        await tapTiles("Vol.3", "Vol.3", "Postcard");
        await pressControl("Total ¥1,300");
    });

    test("shows the lines and the total, rotated toward the buyer", () => {
        const [content] = getButton(/Tap anywhere to return/).findAll(
            element =>
                element.type === "View" && StyleSheet.flatten(element.props.style)?.transform,
        );

        expect(content).toHaveStyle({ transform: [{ rotate: "180deg" }] });
        expect(
            within(content)
                .getAllByRole("text")
                .map(text => text.props.children),
        ).toEqual(["Total", "¥1,300", "Vol.3", "× 2", "¥1,000", "Postcard", "× 1", "¥300"]);
        expect(listTileNames()).toEqual([]);
    });

    test("returns to the same cart on one tap", async () => {
        await pressControl(/Tap anywhere to return/);

        expect(getCartSummary()).toHaveAccessibleName("Cart, 3 items, Vol.3 × 2, Postcard × 1");
    });
});
