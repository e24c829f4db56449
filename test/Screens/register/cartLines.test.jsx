import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../../helpers/app";
import { getButton, pressButtons, pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { fillCart } from "../../helpers/factories";
import { listStoredSaleLines, listStoredSales } from "../../helpers/queries";
import { getTile, launchRegister, sellProducts, tapTiles } from "../../helpers/register";
import { expandCart, getCartSummary, longPressTile } from "./support/controls";

describe("undo", () => {
    test("takes back the last tile tap", async () => {
        await launchRegister();
        await tapTiles("Vol.3", "Postcard", "Vol.3");

        await pressControl("Undo last tap");

        expect(getCartSummary()).toHaveAccessibleName("Cart, 2 items, Vol.3 × 1, Postcard × 1");
    });

    test("of the only tap disables the cart's controls", async () => {
        await launchRegister();
        await tapTiles("Vol.3");

        await pressControl("Undo last tap");

        for (const name of ["Undo last tap", "Exact", "¥1,000", "Keypad", "Complete"]) {
            expect(getButton(name)).toBeDisabled();
        }
    });
});

describe("the long-press stepper", () => {
    test("sets the quantity with presets and steps", async () => {
        await launchRegister();

        await longPressTile("Vol.3");
        await pressButtons("×5", "Increase Vol.3", "Increase Vol.3", "Decrease Vol.3", "Done");

        expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 10 left, 6 in cart");
    });

    test("removes the line below 1", async () => {
        await launchRegister();
        await tapTiles("Vol.3", "Postcard");

        await longPressTile("Vol.3");
        await pressButtons("Remove Vol.3", "Done");

        expect(getCartSummary()).toHaveAccessibleName("Cart, 1 item, Postcard × 1");
    });

    test("opens from the screen reader's action", async () => {
        await launchRegister();

        fireEvent(getTile("Vol.3"), "accessibilityAction", {
            nativeEvent: { actionName: "longpress" },
        });

        expect(getButton("Increase Vol.3")).toBeEnabled();
    });
});

test("a tap on a line of 999 is refused with a message", async () => {
    const { services, database, book } = await createSellingDevice();
    await fillCart(database, { product: book, quantity: 999 });
    await renderApp(services);

    await tapTiles("Vol.3");

    expect(screen.getByText("A cart line holds at most 999.")).toBeOnTheScreen();
    expect(getCartSummary()).toHaveAccessibleName("Cart, 999 items, Vol.3 × 999");
});

test("Clear cart empties the cart and returns to the grid", async () => {
    await launchRegister();
    await tapTiles("Vol.3");
    await expandCart();

    await pressControl("Clear cart");

    expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 10 left");
});

describe("Free copy", () => {
    const launchWithFreeLine = async () => {
        const { database } = await launchRegister();
        await tapTiles("Vol.3", "Vol.3");
        await expandCart();
        await pressControl("Free copy: Vol.3", "checkbox");
        return database;
    };

    test("completes with received 0 and counts in stock", async () => {
        const database = await launchWithFreeLine();

        await pressControl("Complete");

        expect(await listStoredSales(database)).toMatchObject([{ total: 0, received: 0 }]);
        expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 8 left");
    });

    test("leaves the next tile tap as a paid line", async () => {
        const database = await launchWithFreeLine();
        await pressControl("Close");

        await sellProducts("Vol.3");

        expect(await listStoredSaleLines(database)).toMatchObject([
            { quantity: 2, unitPrice: 0, free: true },
            { quantity: 1, unitPrice: 500, free: false },
        ]);
    });

    test("pressed again returns the line to its price", async () => {
        await launchWithFreeLine();

        await pressControl("Free copy: Vol.3", "checkbox");

        expect(getButton("Total ¥1,000")).toBeOnTheScreen();
    });
});

describe("a price override", () => {
    const launchWithTypedPrice = async () => {
        const { database } = await launchRegister();
        await tapTiles("Vol.3", "Vol.3");
        await expandCart();
        await pressButtons("Change price: Vol.3, ¥1,000", "4", "00");
        return database;
    };

    test("applies to each copy, in this sale only", async () => {
        const database = await launchWithTypedPrice();

        await pressButtons("Apply price", "Exact", "Complete");
        await sellProducts("Vol.3");

        expect(await listStoredSaleLines(database)).toMatchObject([
            { quantity: 2, unitPrice: 400 },
            { quantity: 1, unitPrice: 500 },
        ]);
    });

    test("is removed by Reset", async () => {
        await launchWithTypedPrice();
        await pressControl("Apply price");

        await pressButtons("Change price: Vol.3, ¥800", "Reset");

        expect(getButton("Total ¥1,000")).toBeOnTheScreen();
    });

    test("that is typed and discarded changes nothing", async () => {
        await launchWithTypedPrice();

        await pressButtons("Close", "Discard");

        expect(getButton("Total ¥1,000")).toBeOnTheScreen();
    });
});
