import { screen } from "@testing-library/react-native";
import { renderApp } from "../../helpers/app";
import { pressButtons, pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { createCashPayment, fillCart } from "../../helpers/factories";
import { dumpTables, listStoredSales } from "../../helpers/queries";
import { getChangeField, tapTiles } from "../../helpers/register";
import { WRITE_FAILURES } from "../../helpers/writeFailures";
import { getCartSummary } from "./support/controls";

describe.each(WRITE_FAILURES)("on “$sqliteMessage”", ({ sqliteMessage, expectedMessage }) => {
    const launchWithFault = async isTarget => {
        const { services, database, book } = await createSellingDevice();
        await fillCart(database, { product: book, payment: createCashPayment(2000) });
        await renderApp(services);
        services.sqlite.failOnce(isTarget, sqliteMessage);
        return { services, database, originalTables: await dumpTables(database) };
    };

    const isCartUpdate = sql => sql.startsWith("UPDATE app_state");
    const isCommit = sql => sql === "COMMIT";

    test.each([
        { actionName: "tile tap", isTarget: isCartUpdate, runAction: () => tapTiles("Postcard") },
        { actionName: "Complete", isTarget: isCommit, runAction: () => pressControl("Complete") },
    ])("a failed $actionName is reported and changes nothing", async ({ isTarget, runAction }) => {
        const { services, database, originalTables } = await launchWithFault(isTarget);

        await runAction();

        expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
        expect(services.soundPlayer.playSound.mock.calls).toEqual([["error"]]);
        expect(getCartSummary()).toHaveAccessibleName("Cart, 1 item, Vol.3 × 1");
        expect(getChangeField()).toHaveAccessibleName("Change ¥1,500");
        expect(await dumpTables(database)).toEqual(originalTables);
    });

    test("the tile tap after a failed one adds one", async () => {
        await launchWithFault(isCartUpdate);

        await tapTiles("Postcard", "Postcard");

        expect(getCartSummary()).toHaveAccessibleName("Cart, 2 items, Vol.3 × 1, Postcard × 1");
    });

    test("the Complete after a failed one saves one sale", async () => {
        const { database } = await launchWithFault(isCommit);

        await pressButtons("Complete", "Complete");

        expect(await listStoredSales(database)).toMatchObject([{ total: 500, received: 2000 }]);
    });
});
