import { screen } from "@testing-library/react-native";
import { relaunchApp, renderApp } from "../../helpers/app";
import { getButton, pressButtons, pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { createCompletedSale } from "../../helpers/factories";
import { getChangeField, launchRegister, tapTiles } from "../../helpers/register";
import { listSaleRowLabels } from "../../helpers/saleRows";
import { expandCart, getCartSummary } from "./support/controls";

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

    await pressControl("Undo last tap");

    expect(getCartSummary()).toHaveAccessibleName("Cart, 1 item, Vol.3 × 1");
});

describe("a corrupt stored cart", () => {
    const launchWithCorruptCart = async () => {
        const { services, database, event, book } = await createSellingDevice();
        await createCompletedSale(database, { event, product: book });
        await database.executeSql("UPDATE app_state SET cart = ?", ['{"lines":[{"prod']);
        await renderApp(services);
        return services;
    };

    test("is discarded with a message, and saved sales stay", async () => {
        await launchWithCorruptCart();

        expect(screen.getByRole("alert")).toHaveTextContent(
            "The unfinished cart could not be read and was cleared. Saved sales are not affected.",
        );
        expect(getButton("Total ¥0")).toBeOnTheScreen();
        expect(await listSaleRowLabels()).toEqual(["Vol.3 × 1, ¥500"]);
    });

    test("is reported at one launch only", async () => {
        const services = await launchWithCorruptCart();

        await relaunchApp(services);

        expect(screen.queryByRole("alert")).toBeNull();
    });
});
