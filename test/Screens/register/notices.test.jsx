import { screen } from "@testing-library/react-native";
import { renderApp } from "../../helpers/app";
import { setCurrentTime } from "../../helpers/clock";
import { pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { createSetProduct, createStockedProduct } from "../../helpers/factories";
import { listStoredSales } from "../../helpers/queries";
import { getTile, sellProducts, tapTiles } from "../../helpers/register";
import { getCartSummary } from "./support/controls";

afterEach(() => jest.restoreAllMocks());

describe("negative stock", () => {
    /** Launches with one copy of "Vol.1", which "Starter set" contains together with "Vol.3". */
    const launchWithLastCopy = async () => {
        const { services, database, event, book } = await createSellingDevice();
        const product = await createStockedProduct(database, {
            event,
            name: "Vol.1",
            broughtCount: 1,
        });
        await createSetProduct(database, { components: [{ product }, { product: book }] });
        await renderApp(services);
        return database;
    };

    const queryNotice = () => screen.queryByText(/^Stock will go negative: /);

    test("has no notice for the last copy", async () => {
        await launchWithLastCopy();

        await tapTiles("Vol.1");

        expect(queryNotice()).toBeNull();
    });

    test.each([
        ["Vol.1", "Vol.1"],
        ["Vol.1", "Starter set"],
        ["Starter set", "Starter set"],
    ])("has a notice for %s with %s", async (...productNames) => {
        await launchWithLastCopy();

        await tapTiles(...productNames);

        expect(queryNotice()).toHaveTextContent("Stock will go negative: Vol.1");
    });

    test("saves nothing when the confirmation is cancelled", async () => {
        const database = await launchWithLastCopy();
        await sellProducts("Vol.1", "Vol.1");

        await pressControl("Cancel");

        expect(await listStoredSales(database)).toEqual([]);
        expect(getCartSummary()).toHaveAccessibleName("Cart, 2 items, Vol.1 × 2");
    });

    test("is stored and flagged after the confirmation", async () => {
        await launchWithLastCopy();
        await sellProducts("Vol.1", "Starter set");

        await pressControl("Complete anyway");

        expect(getTile("Vol.1")).toHaveAccessibleName("Vol.1, ¥500, −1 left, Check count");
        expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 9 left");
    });

    test("asks once per product", async () => {
        const database = await launchWithLastCopy();
        await sellProducts("Vol.1", "Vol.1");
        await pressControl("Complete anyway");

        await sellProducts("Vol.1");

        expect(await listStoredSales(database)).toMatchObject([{ total: 1000 }, { total: 500 }]);
    });
});

describe("the 18+ reminder", () => {
    const launchWithRestrictedProduct = async settings => {
        const { services, database, event } = await createSellingDevice({ settings });
        await createStockedProduct(database, { event, name: "Novel", ageRestricted: true });
        await renderApp(services);
        return database;
    };

    test.each([
        ["en", "2027-08-15", "Age check: born on or before Aug 15, 2009"],
        ["ja", "2027-08-15", "年齢確認：2009年（平成21年）8月15日以前の生まれ"],
        ["ja", "2037-05-01", "年齢確認：2019年（令和元年）5月1日以前の生まれ"],
    ])("in %s on %s reads “%s”", async (language, isoDate, expectedText) => {
        await launchWithRestrictedProduct({ language });
        setCurrentTime(`${isoDate}T00:30:00`);

        await tapTiles("Novel");

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test("is removed with the last restricted line", async () => {
        await launchWithRestrictedProduct();
        await tapTiles("Vol.3", "Novel");

        await pressControl("Undo last tap");

        expect(screen.queryByText(/^Age check/)).toBeNull();
    });

    test("adds no tap to the sale", async () => {
        const database = await launchWithRestrictedProduct();

        await sellProducts("Novel");

        expect(await listStoredSales(database)).toMatchObject([{ total: 500 }]);
    });
});
