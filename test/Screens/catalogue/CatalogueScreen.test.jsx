import { screen } from "@testing-library/react-native";
import { archiveProduct } from "../../../src/Api/products";
import {
    fillField,
    findButton,
    findHeading,
    getButton,
    pressControl,
    queryButton,
} from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import { createSetProduct, createSingleProduct } from "../../helpers/factories";
import { launchCatalogue } from "./support/launch";

const findProductRows = () => screen.findAllByRole("button", { name: /^¥/ });

test("an empty catalogue offers to add a product", async () => {
    const { services } = await createTestDevice();

    await launchCatalogue(services);

    expect(await findHeading("Add your products")).toBeOnTheScreen();
    expect(getButton("Add product")).toBeEnabled();
});

test("rows show the category or set size and the price, with archived products last", async () => {
    const { services, database } = await createTestDevice();
    const oldBook = await createSingleProduct(database, { name: "Vol.1", price: 300 });
    const book = await createSingleProduct(database, { category: "Books" });
    await createSetProduct(database, { price: 1200, components: [{ product: book, quantity: 3 }] });
    await archiveProduct(database, oldBook.id);

    await launchCatalogue(services);

    const [bookRow, setRow, archivedRow] = await findProductRows();
    expect(bookRow).toHaveTextContent(/Vol\.3.*Books.*¥500/);
    expect(setRow).toHaveTextContent(/Starter set.*Set of 3.*¥1,200/);
    expect(archivedRow).toHaveTextContent(/Vol\.1.*Archived.*¥300/);
});

test("Reorder is not offered for one product", async () => {
    const { services, database } = await createTestDevice();
    await createSingleProduct(database);

    await launchCatalogue(services);

    expect(await findButton("Vol.3")).toBeOnTheScreen();
    expect(queryButton("Reorder")).not.toBeOnTheScreen();
});

describe("search", () => {
    beforeEach(async () => {
        const { services, database } = await createTestDevice();
        await createSingleProduct(database, { category: "Books" });
        await createSingleProduct(database, { name: "Postcard", category: "Goods" });
        await launchCatalogue(services);
    });

    test.each([
        ["ｖｏｌ", /Vol\.3/],
        ["goods", /Postcard/],
    ])("%s leaves only the matching row", async (searchText, expectedName) => {
        await fillField("Search products", searchText);

        const rows = await findProductRows();
        expect(rows).toHaveLength(1);
        expect(rows[0]).toHaveTextContent(expectedName);
    });

    test("text that matches nothing gets a message", async () => {
        await fillField("Search products", "poster");

        expect(await findHeading("No matching products")).toBeOnTheScreen();
    });

    test("Clear search shows every product again", async () => {
        await fillField("Search products", "poster");

        await pressControl("Clear search");

        expect(await findProductRows()).toHaveLength(2);
    });
});
