import { screen } from "@testing-library/react-native";
import { archiveProduct, updateProduct } from "../../../src/Api/products";
import { listLabels, pressControl } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createOpenEvent,
    createSaleAt,
    createSetProduct,
    createStockedEvent,
    createStockedProduct,
} from "../../helpers/factories";
import { launchTab } from "../../helpers/navigation";

let services, database, event, product;

const listItemLabels = () => listLabels("button", /, Units \d/);

const listItemNames = async () => (await listItemLabels()).map(label => label.split(",")[0]);

beforeEach(async () => {
    ({ services, database } = await createTestDevice());
    ({ event, product } = await createStockedEvent({ database, broughtCount: 3 }));
    const postcard = await createStockedProduct(database, { event, name: "Postcard", price: 100 });
    await createStockedProduct(database, { event, name: "Badge" });
    await createSaleAt(database, "2027-08-15T12:40", {
        event,
        lines: [
            { product, quantity: 3 },
            { product: postcard, quantity: 5 },
        ],
    });
});

test("items are listed by revenue, unsold stocked ones with 0", async () => {
    await launchTab(services, "Stats");

    expect(await listItemLabels()).toEqual([
        "Vol.3, Units 3, Revenue ¥1,500, Share 75%, Sell-through 100%",
        "Postcard, Units 5, Revenue ¥500, Share 25%, Sell-through 50%",
        "Badge, Units 0, Revenue ¥0, Share 0%, Sell-through 0%",
    ]);
});

test("the item chart is ordered by units", async () => {
    await launchTab(services, "Stats");

    expect(await listLabels("img", /, \d+$/)).toEqual(["Postcard, 5", "Vol.3, 3", "Badge, 0"]);
});

test.each([
    ["Sort by Units", ["Postcard", "Vol.3", "Badge"]],
    ["Sort by Item", ["Badge", "Postcard", "Vol.3"]],
    ["Revenue, descending", ["Badge", "Postcard", "Vol.3"]],
])('pressing "%s" orders the items as %j', async (headerName, expectedNames) => {
    await launchTab(services, "Stats");

    await pressControl(headerName);

    expect(await listItemNames()).toEqual(expectedNames);
});

test("a renamed and archived product is listed under its current name", async () => {
    await updateProduct(database, { productId: product.id, name: "Vol.3 reprint" });
    await archiveProduct(database, product.id);

    await launchTab(services, "Stats");

    expect(await listItemNames()).toEqual(["Vol.3 reprint", "Postcard", "Badge"]);
});

test("a component notes its copies in sets, which may take sell-through over 100%", async () => {
    const set = await createSetProduct(database, {
        components: [{ product, quantity: 3 }],
        price: 1000,
    });
    await createCompletedSale(database, { event, product: set });

    await launchTab(services, "Stats");

    expect((await listItemLabels()).slice(0, 2)).toEqual([
        "Vol.3, +3 in sets, Units 3, Revenue ¥1,500, Share 50%, Sell-through 200%",
        "Starter set, Units 1, Revenue ¥1,000, Share 33%, Sell-through —",
    ]);
});

test("tapping an item shows its result in each event", async () => {
    const winterFair = await createOpenEvent(database, { name: "Winter Fair", date: "2027-12-30" });
    await createCompletedSale(database, { event: winterFair, product });
    await launchTab(services, "Stats");

    await pressControl(/^Vol\.3, Units/);

    expect(await screen.findByText("Sold 3 of 3")).toBeOnTheScreen();
    expect(screen.getByText("100%")).toBeOnTheScreen();
    expect(screen.getByText("Sold out 12:40")).toBeOnTheScreen();
    expect(screen.getByText("Sold 1")).toBeOnTheScreen();
});
