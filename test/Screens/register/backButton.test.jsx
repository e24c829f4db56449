import { act } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { flushUpdates } from "../../helpers/app";
import { pressButtons, pressControl, queryHeading } from "../../helpers/controls";
import { launchRegister, tapTiles } from "../../helpers/register";
import { expandCart, getCartSummary } from "./support/controls";

const backHandlers = new Set();

/** Android calls the handlers from the last added to the first, until one returns true. */
const pressBackButton = async () => {
    act(() => {
        [...backHandlers].reverse().some(handler => handler());
    });
    await flushUpdates();
};

beforeEach(async () => {
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
        backHandlers.add(handler);
        return { remove: () => backHandlers.delete(handler) };
    });
    await launchRegister();
    // Jest loads the iOS implementations of the libraries, so only the launched app sees Android.
    jest.replaceProperty(Platform, "OS", "android");
    await tapTiles("Vol.3");
});

afterEach(() => jest.restoreAllMocks());

test("the back button closes only the top sheet", async () => {
    await expandCart();
    await pressControl("Change price: Vol.3, ¥500");

    await pressBackButton();

    expect(queryHeading("Price for this sale")).toBeNull();
    expect(queryHeading("Cart")).toBeOnTheScreen();
});

test("the back button asks before it discards a typed price", async () => {
    await expandCart();
    await pressButtons("Change price: Vol.3, ¥500", "4");

    await pressBackButton();

    expect(queryHeading("Discard your changes?")).toBeOnTheScreen();
});

test.each([
    ["cart sheet", "Keypad"],
    ["customer display", "Total ¥500"],
])("the back button closes the %s and keeps the cart", async (_overlayName, buttonName) => {
    await pressControl(buttonName);

    await pressBackButton();

    expect(getCartSummary()).toHaveAccessibleName("Cart, 1 item, Vol.3 × 1");
});
