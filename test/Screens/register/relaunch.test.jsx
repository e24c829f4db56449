import { screen } from "@testing-library/react-native";
import { pressControl } from "../../helpers/app";
import { createCompletedSale } from "../../helpers/factories";
import {
    expandCart,
    getButton,
    getCartSummary,
    getChangeField,
    pressButtons,
    tapTiles,
} from "./support/controls";
import { createSellingDevice, launchRegister, relaunchApp, renderRegister } from "./support/launch";
import { listSaleRowLabels } from "./support/sales";

test("a relaunch restores the cart's lines, prices and received amount", async () => {
    const { services } = await launchRegister();
    await tapTiles("Vol.3", "Postcard");
    await expandCart();
    await pressControl("Free copy: Postcard", "checkbox");
    await pressButtons("Change price: Vol.3, ¥500", "4", "00", "Apply price", "¥1,000");

    await relaunchApp(services);

    expect(getCartSummary()).toHaveAccessibleName("Cart, 2 items, Vol.3 × 1, Postcard × 1");
    expect(getButton("Total ¥400")).toBeOnTheScreen();
    expect(getChangeField()).toHaveAccessibleName("Change ¥600");
});

test("undo takes back a tap from before a relaunch", async () => {
    const { services } = await launchRegister();
    await tapTiles("Vol.3", "Postcard");
    await relaunchApp(services);

    await pressButtons("Undo last tap");

    expect(getCartSummary()).toHaveAccessibleName("Cart, 1 item, Vol.3 × 1");
});

describe("a corrupt stored cart", () => {
    const launchWithCorruptCart = async () => {
        const { services, database, event, book } = await createSellingDevice();
        await createCompletedSale(database, { event, product: book });
        await database.executeSql("UPDATE app_state SET cart = ?", ['{"lines":[{"prod']);
        await renderRegister(services);
        return services;
    };

    test("is discarded with a message, and saved sales stay", async () => {
        await launchWithCorruptCart();

        expect(screen.getByRole("alert")).toHaveTextContent(
            "The unfinished cart could not be read and was cleared. Saved sales are not affected.",
        );
        expect(getButton("Total ¥0")).toBeOnTheScreen();
        expect(listSaleRowLabels()).toEqual(["Vol.3 × 1, ¥500"]);
    });

    test("is reported at one launch only", async () => {
        const services = await launchWithCorruptCart();

        await relaunchApp(services);

        expect(screen.queryByRole("alert")).toBeNull();
    });
});
