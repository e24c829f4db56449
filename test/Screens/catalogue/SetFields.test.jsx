import { screen } from "@testing-library/react-native";
import { archiveProduct, listProducts } from "../../../src/Api/products";
import {
    fillField,
    findAlert,
    findButton,
    findHeading,
    getButton,
    pressControl,
} from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createSetProduct,
    createSingleProduct,
    createStockedEvent,
} from "../../helpers/factories";
import { launchNewProductForm, launchProductForm } from "./support/launch";

const SET_SWITCH = "Set of other products";
const KIND_LOCKED_MESSAGE =
    "A product with stock entries or sales cannot change between set and single.";

const launchNewSetForm = async services => {
    await launchNewProductForm(services);
    await fillField("Name", "Gift set");
    await fillField("Price", "800");
    await pressControl("More options");
    await pressControl(SET_SWITCH, "switch");
};

const addComponent = async productName => {
    await pressControl("Add to set");
    await pressControl(productName);
};

test("a set is stored with its components and their quantities", async () => {
    const { services, database } = await createTestDevice();
    const book = await createSingleProduct(database);
    const postcard = await createSingleProduct(database, { name: "Postcard" });
    await launchNewSetForm(services);

    await addComponent("Vol.3");
    await addComponent("Postcard");
    await pressControl("Increase Postcard");
    await pressControl("Save");

    expect(await findButton("Gift set")).toHaveTextContent(/Set of 3.*¥800/);
    expect((await listProducts(database))[2].components).toEqual([
        { productId: book.id, quantity: 1 },
        { productId: postcard.id, quantity: 2 },
    ]);
});

test("a set whose last component was removed gets a message", async () => {
    const { services, database } = await createTestDevice();
    const product = await createSingleProduct(database);
    await createSetProduct(database, { components: [{ product }] });
    await launchProductForm(services, "Starter set");

    await pressControl("Remove Vol.3");
    await pressControl("Save");

    expect(await findAlert("Add at least one product to the set.")).toBeOnTheScreen();
});

test("the picker offers no set, archived product or product already in the set", async () => {
    const { services, database } = await createTestDevice();
    const product = await createSingleProduct(database);
    await createSetProduct(database, { components: [{ product }] });
    await archiveProduct(database, (await createSingleProduct(database, { name: "Vol.1" })).id);
    await createSingleProduct(database, { name: "Postcard" });
    await launchNewSetForm(services);
    await addComponent("Vol.3");

    await pressControl("Add to set");

    expect(getButton(/^¥/)).toHaveTextContent(/Postcard/);
});

test("a product that becomes a set cannot contain itself", async () => {
    const { services, database } = await createTestDevice();
    await createSingleProduct(database);
    await launchProductForm(services, "Vol.3");
    await pressControl("More options");
    await pressControl(SET_SWITCH, "switch");

    await pressControl("Add to set");

    expect(await findHeading("No products to add")).toBeOnTheScreen();
});

test("a set without sales can become a single product", async () => {
    const { services, database } = await createTestDevice();
    const { product } = await createStockedEvent({ database });
    await createSetProduct(database, { components: [{ product }] });
    await launchProductForm(services, "Starter set");

    await pressControl(SET_SWITCH, "switch");
    await pressControl("Save");

    await findHeading("Catalogue");
    expect((await listProducts(database))[1]).toMatchObject({ kind: "single", components: [] });
});

test("a product with stock entries cannot become a set", async () => {
    const { services, database } = await createTestDevice();
    await createStockedEvent({ database });
    await launchProductForm(services, "Vol.3");

    await pressControl("More options");

    expect(await screen.findByText(KIND_LOCKED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: SET_SWITCH })).toBeDisabled();
});

test("a set with sales cannot become a single product", async () => {
    const { services, database } = await createTestDevice();
    const { event, product } = await createStockedEvent({ database });
    const set = await createSetProduct(database, { components: [{ product }] });
    await createCompletedSale(database, { event, product: set });

    await launchProductForm(services, "Starter set");

    expect(await screen.findByText(KIND_LOCKED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: SET_SWITCH })).toBeDisabled();
});

test("a component of a set cannot become a set", async () => {
    const { services, database } = await createTestDevice();
    const product = await createSingleProduct(database);
    await createSetProduct(database, { components: [{ product }] });
    await launchProductForm(services, "Vol.3");

    await pressControl("More options");

    expect(
        await screen.findByText("A product inside a set cannot be a set itself."),
    ).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: SET_SWITCH })).toBeDisabled();
});
