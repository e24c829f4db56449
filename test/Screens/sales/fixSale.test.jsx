import { screen } from "@testing-library/react-native";
import { closeEvent } from "../../../src/Api/events";
import { archiveProduct } from "../../../src/Api/products";
import { CASHLESS_PAYMENT } from "../../../src/Domain/payment";
import { renderApp } from "../../helpers/app";
import { getButton, pressButtons, pressControl, queryButton } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { createCompletedSale, fillCart } from "../../helpers/factories";
import { listStoredSales } from "../../helpers/queries";
import { getChangeField, getTile, launchRegister, tapTiles } from "../../helpers/register";
import { listSaleRowLabels, openSaleDetail } from "../../helpers/saleRows";

test("Fix sale on the sale just saved voids it and refills the cart", async () => {
    await launchRegister();
    await tapTiles("Vol.3", "Postcard");
    await pressButtons("¥1,000", "Complete");

    await pressButtons("Fix sale", "Return to cart");

    expect(await listSaleRowLabels()).toEqual(["Vol.3 × 1, Postcard × 1, ¥800, Voided"]);
    expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 10 left, 1 in cart");
    expect(getChangeField()).toHaveAccessibleName("Change ¥200");
});

test("Fix sale in Sale detail returns to Register with the sale's prices and method", async () => {
    const { services, database, event, book, postcard } = await createSellingDevice();
    await createCompletedSale(database, {
        event,
        lines: [
            { product: book, priceOverride: 400 },
            { product: postcard, isFree: true },
        ],
        payment: CASHLESS_PAYMENT,
    });
    await renderApp(services);
    await pressControl("Sales");
    await openSaleDetail();

    await pressButtons("Fix sale", "Return to cart");
    await tapTiles("Vol.3");
    await pressControl("Complete");

    expect(await listSaleRowLabels()).toEqual([
        "Vol.3 × 2, Postcard × 1, ¥800, Cashless",
        "Vol.3 × 1, Postcard × 1, ¥400, Cashless, Voided",
    ]);
});

test.each([
    {
        condition: "the cart is filled",
        arrangeCondition: ({ database, book }) => fillCart(database, { product: book }),
    },
    {
        condition: "the event is closed",
        arrangeCondition: ({ database, event }) => closeEvent(database, event.id),
    },
])("Sale detail offers Void but not Fix sale while $condition", async ({ arrangeCondition }) => {
    const device = await createSellingDevice();
    await createCompletedSale(device.database, { event: device.event, product: device.book });
    await arrangeCondition(device);
    await renderApp(device.services);

    await pressControl("Sales");
    await openSaleDetail();

    expect(getButton("Void")).toBeEnabled();
    expect(queryButton("Fix sale")).toBeNull();
});

test("Fix sale names an archived product and leaves the sale completed", async () => {
    const { services, database, event, book } = await createSellingDevice();
    await createCompletedSale(database, { event, product: book });
    await archiveProduct(database, book.id);
    await renderApp(services);
    await openSaleDetail();

    await pressButtons("Fix sale", "Return to cart");

    expect(screen.getByRole("alert")).toHaveTextContent(
        "“Vol.3” is archived. Unarchive it to fix this sale.",
    );
    expect(await listStoredSales(database)).toMatchObject([{ status: "completed" }]);
});
