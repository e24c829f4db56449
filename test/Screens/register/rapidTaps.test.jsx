import { fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates } from "../../helpers/app";
import { getButton, pressControl } from "../../helpers/controls";
import { createPausableSqlite } from "../../helpers/pausableSqlite";
import { getStoredCart, listStoredSales } from "../../helpers/queries";
import { getTile, launchRegister, tapTiles } from "../../helpers/register";
import { getCartSummary } from "./support/controls";

const launchPausableRegister = () => launchRegister({ sqlite: createPausableSqlite() });

/** Presses every one of `controls` before SQLite has answered the first press. */
const pressBeforeCommit = async ({ sqlite }, controls) => {
    sqlite.pauseStatements();
    for (const control of controls) {
        fireEvent.press(control);
    }
    sqlite.resumeStatements();
    await flushUpdates();
};

test("a tap reaches the screen only after its commit", async () => {
    const { services } = await launchPausableRegister();
    services.sqlite.pauseStatements();

    await tapTiles("Vol.3");

    expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 10 left");
    expect(services.soundPlayer.playSound).not.toHaveBeenCalled();
});

test("twenty tile taps add twenty", async () => {
    const { services, database } = await launchPausableRegister();

    await pressBeforeCommit(services, Array(20).fill(getTile("Vol.3")));

    expect(getCartSummary()).toHaveAccessibleName("Cart, 20 items, Vol.3 × 20");
    expect((await getStoredCart(database)).lines).toMatchObject([{ quantity: 20 }]);
});

test("tile taps and undo apply in the order of the presses", async () => {
    const { services } = await launchPausableRegister();
    await tapTiles("Vol.3");

    await pressBeforeCommit(services, [
        getTile("Postcard"),
        getButton("Undo last tap"),
        getTile("Vol.3"),
    ]);

    expect(getCartSummary()).toHaveAccessibleName("Cart, 2 items, Vol.3 × 2");
});

test("Complete pressed twice saves one sale and keeps its change on screen", async () => {
    const { services, database } = await launchPausableRegister();
    await tapTiles("Postcard");
    await pressControl("¥1,000");

    await pressBeforeCommit(services, Array(2).fill(getButton("Complete")));

    expect(await listStoredSales(database)).toMatchObject([{ total: 300 }]);
    expect(screen.getByText("Change ¥700")).toBeOnTheScreen();
    expect(services.soundPlayer.playSound.mock.calls).toEqual([["add"], ["complete"]]);
});

test("a tile tap queued after Complete starts the next cart", async () => {
    const { services, database } = await launchPausableRegister();
    await tapTiles("Vol.3");
    await pressControl("Exact");

    await pressBeforeCommit(services, [getButton("Complete"), getTile("Postcard")]);

    expect(await listStoredSales(database)).toMatchObject([{ total: 500 }]);
    expect(getCartSummary()).toHaveAccessibleName("Cart, 1 item, Postcard × 1");
});

test("Complete queued after a tile tap refuses the total that was never displayed", async () => {
    const { services, database } = await launchPausableRegister();
    await tapTiles("Vol.3");
    await pressControl("Exact");

    await pressBeforeCommit(services, [getTile("Postcard"), getButton("Complete")]);

    expect(screen.getByText(/^The total has changed. Nothing was saved./)).toBeOnTheScreen();
    expect(await listStoredSales(database)).toEqual([]);
    expect(getCartSummary()).toHaveAccessibleName("Cart, 2 items, Vol.3 × 1, Postcard × 1");
});
