import { screen } from "@testing-library/react-native";
import { archiveProduct } from "../../../src/Api/products";
import { relaunchApp, renderApp } from "../../helpers/app";
import {
    fillField,
    getButton,
    getLabel,
    pressButtons,
    pressControl,
    queryHeading,
} from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import {
    createSetProduct,
    createSingleProduct,
    createStockedProduct,
    fillCart,
} from "../../helpers/factories";
import {
    getTile,
    launchRegister,
    listTileNames,
    sellProducts,
    tapTiles,
} from "../../helpers/register";

describe("tiles", () => {
    test("state the price, remaining count and flags of each unarchived product", async () => {
        const { services, database, event, book, postcard } = await createSellingDevice();
        await createStockedProduct(database, { event, name: "Vol.2", broughtCount: 2 });
        await createStockedProduct(database, { event, name: "Vol.1", broughtCount: 0 });
        await createSingleProduct(database, { name: "Novel", ageRestricted: true });
        await createSetProduct(database, { components: [{ product: book, quantity: 3 }] });
        await archiveProduct(database, postcard.id);

        await renderApp(services);

        expect(listTileNames().map(name => getLabel(getTile(name)))).toEqual([
            "Vol.3, ¥500, 10 left",
            "Vol.2, ¥500, 2 left, Low",
            "Vol.1, ¥500, 0 left, Sold out",
            "Novel, ¥500, Not entered, 18+",
            "Starter set, ¥700, 3 left, Set",
        ]);
    });

    test("keep their order when one sells out", async () => {
        const { services, database, book } = await createSellingDevice();
        await fillCart(database, { product: book, quantity: 10 });
        await renderApp(services);

        await pressControl("Complete");

        expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 0 left, Sold out");
        expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
    });
});

describe("category chips", () => {
    test("a category shows only its products", async () => {
        await launchRegister();

        await pressControl("Goods", "radio");

        expect(listTileNames()).toEqual(["Postcard"]);
        expect(screen.getByRole("radio", { name: "Goods" })).toBeChecked();
    });

    test("All shows every product again", async () => {
        await launchRegister();
        await pressControl("Books", "radio");

        await pressControl("All", "radio");

        expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
    });

    test("a product that a chip hides stays in the total", async () => {
        await launchRegister();
        await tapTiles("Vol.3", "Postcard");

        await pressControl("Goods", "radio");

        expect(getButton("Total ¥800")).toBeOnTheScreen();
    });
});

describe("search", () => {
    test("finds a product outside the selected category", async () => {
        await launchRegister();
        await pressControl("Goods", "radio");

        await pressControl("Search");
        await fillField("Search products", "ｖｏｌ");

        expect(listTileNames()).toEqual(["Vol.3"]);
    });

    test("says when nothing matches", async () => {
        await launchRegister();

        await pressControl("Search");
        await fillField("Search products", "poster");

        expect(queryHeading("No matching products")).toBeOnTheScreen();
    });

    test("shows every product again when it is closed", async () => {
        await launchRegister();
        await pressControl("Search");
        await fillField("Search products", "vol");

        await pressControl("Close search");

        expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
    });
});

describe("the Brought chip", () => {
    const launchWithUnstockedProduct = async () => {
        const { services, database } = await createSellingDevice();
        await createSingleProduct(database, { name: "Vol.1" });
        await renderApp(services);
        return services;
    };

    const queryChip = () => screen.queryByRole("checkbox", { name: "Brought" });

    test("is absent when every product is stocked", async () => {
        await launchRegister();

        expect(queryChip()).toBeNull();
    });

    test("hides nothing until it is chosen", async () => {
        await launchWithUnstockedProduct();

        expect(queryChip()).not.toBeChecked();
        expect(listTileNames()).toEqual(["Vol.3", "Postcard", "Vol.1"]);
    });

    test("hides unstocked products, also after a relaunch", async () => {
        const services = await launchWithUnstockedProduct();

        await pressControl("Brought", "checkbox");
        await relaunchApp(services);

        expect(queryChip()).toBeChecked();
        expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
    });

    test("stays above the grid when the last unstocked product is sold", async () => {
        await launchWithUnstockedProduct();

        await sellProducts("Vol.1");
        await pressControl("Complete anyway");

        expect(queryChip()).toBeOnTheScreen();
    });

    test("keeps the same tiles when an unstocked product is sold from a search", async () => {
        await launchWithUnstockedProduct();
        await pressControl("Brought", "checkbox");
        await pressControl("Search");

        await sellProducts("Vol.1");
        await pressButtons("Complete anyway", "Close search");

        expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
    });
});
