import { screen } from "@testing-library/react-native";
import { renderApp } from "../../helpers/app";
import { fillField, getLabel, pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { createCompletedSale, createSingleProduct } from "../../helpers/factories";
import { openTab } from "../../helpers/navigation";
import { launchRegister, listTileNames, sellProducts, tapTiles } from "../../helpers/register";

const listHostElements = root => root.findAll(element => typeof element.type === "string");

/**
 * Returns the labels of the elements that `action` renders again or mounts. React gives an element
 * a new props object exactly when the component that owns it renders.
 */
const listRenderedLabels = async action => {
    const previousProps = new Set(listHostElements(screen.root).map(element => element.props));
    await action();
    return listHostElements(screen.root)
        .filter(element => !previousProps.has(element.props))
        .map(getLabel)
        .filter(Boolean);
};

test("a tile tap renders only that tile and the cart panel", async () => {
    const { services, database, event, postcard } = await createSellingDevice();
    await createCompletedSale(database, { event, product: postcard });
    await renderApp(services);

    const renderedLabels = await listRenderedLabels(() => tapTiles("Vol.3"));

    expect(renderedLabels).toEqual([
        "Vol.3, ¥500, 10 left, 1 in cart",
        "Cart, 1 item, Vol.3 × 1",
        "Undo last tap",
        "Total ¥500",
        "Change ¥500 short",
        "Exact",
        "¥1,000",
        "¥5,000",
        "¥10,000",
        "Keypad",
        "Complete",
    ]);
});

test("a sale renders only the tile whose stock it changes", async () => {
    await launchRegister();

    const renderedLabels = await listRenderedLabels(() => sellProducts("Vol.3"));

    expect(renderedLabels.filter(label => label.endsWith(" left"))).toEqual([
        "Vol.3, ¥500, 9 left",
    ]);
});

test("a sale does not render the Stock tab in the background", async () => {
    await launchRegister();
    await openTab("Stock");
    await screen.findByLabelText(/^Vol\.3, .*Remaining 10/);
    await openTab("Register");

    const renderedLabels = await listRenderedLabels(() => sellProducts("Vol.3"));

    expect(renderedLabels.filter(label => label.includes("Remaining"))).toEqual([]);
});

describe("with 300 products", () => {
    beforeEach(async () => {
        const { services, database } = await createSellingDevice();
        for (let number = 3; number <= 300; number += 1) {
            await createSingleProduct(database, { name: `Sticker ${number}` });
        }
        await renderApp(services);
    });

    test("the grid mounts only the tiles near the viewport", () => {
        const tileNames = listTileNames();

        expect(tileNames).toContain("Vol.3");
        expect(tileNames.length).toBeLessThan(60);
    });

    test("a search reaches the last product", async () => {
        await pressControl("Search");
        await fillField("Search products", "300");

        expect(listTileNames()).toEqual(["Sticker 300"]);
    });
});
