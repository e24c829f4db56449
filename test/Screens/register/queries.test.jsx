import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../helpers/app";
import {
    findButton,
    findHeading,
    getButton,
    pressButtons,
    pressControl,
} from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { COVER_DATA_URI, createStockedProduct } from "../../helpers/factories";
import { openTab } from "../../helpers/navigation";
import { createPausableSqlite } from "../../helpers/pausableSqlite";
import {
    getTile,
    launchRegister,
    listTileNames,
    sellProducts,
    tapTiles,
} from "../../helpers/register";
import { listSaleRowLabels } from "../../helpers/saleRows";

const listSaleStatements = async ({ sqlite }, productName) => {
    sqlite.clearStatements();
    await sellProducts(productName);
    return [...sqlite.statements];
};

test("a sale sends no statement for the screens out of focus", async () => {
    const { services } = await launchRegister();
    const baselineStatements = await listSaleStatements(services, "Vol.3");
    for (const tabName of ["Stock", "Stats", "Settings", "Register"]) {
        await openTab(tabName);
    }

    const statements = await listSaleStatements(services, "Vol.3");

    expect(statements).toEqual(baselineStatements);
});

test.each([
    {
        tabName: "Stock",
        outdatedLabel: /^Vol\.3, .*Remaining 9/,
        currentLabel: /^Vol\.3, .*Remaining 8/,
    },
    { tabName: "Stats", outdatedLabel: "Gross total ¥500", currentLabel: "Gross total ¥1,000" },
])(
    "$tabName shows no figure from before a sale while it reloads",
    async ({ tabName, outdatedLabel, currentLabel }) => {
        const { services } = await launchRegister({ sqlite: createPausableSqlite() });
        await sellProducts("Vol.3");
        await openTab(tabName);
        await screen.findByLabelText(outdatedLabel);
        await openTab("Register");
        await sellProducts("Vol.3");
        services.sqlite.pauseStatements();

        await openTab(tabName);

        expect(screen.queryByLabelText(outdatedLabel)).toBeNull();
        services.sqlite.resumeStatements();
        expect(await screen.findByLabelText(currentLabel)).toBeVisible();
    },
);

test("a sale reads no cover data", async () => {
    const { services, database, event } = await createSellingDevice();
    await createStockedProduct(database, { event, name: "Art book", coverDataUri: COVER_DATA_URI });
    await renderApp(services);
    await waitFor(() => getTile("Art book").findByType("Image"));

    const statements = await listSaleStatements(services, "Art book");

    expect(statements.filter(sql => sql.includes("data_uri"))).toEqual([]);
    expect(getTile("Art book").findByType("Image")).toHaveProp("source", { uri: COVER_DATA_URI });
});

test("a failed read of the grid shows Retry, which loads it", async () => {
    const { services } = await createSellingDevice();
    services.sqlite.failOnce(sql => sql.includes("stock_movements"));
    await renderApp(services);
    expect(await findHeading("Could not load")).toBeOnTheScreen();

    await pressControl("Retry");

    expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
});

test("a failed read of the recent sales leaves the register able to sell", async () => {
    const { services } = await createSellingDevice();
    services.sqlite.failOnce(sql => sql.includes("name_snapshot AS name"));
    await renderApp(services);
    await findButton("Retry");

    await sellProducts("Vol.3");

    expect(await listSaleRowLabels()).toEqual(["Vol.3 × 1, ¥500"]);
});

test("a failed read after Complete leaves the saved sale and its change on screen", async () => {
    const { services } = await launchRegister();
    await tapTiles("Postcard");
    services.sqlite.failOnce(sql => sql.includes("stock_movements"));

    await pressButtons("¥1,000", "Complete");

    expect(getButton("Retry")).toBeOnTheScreen();
    expect(screen.getByText("Change ¥700")).toBeOnTheScreen();
});
