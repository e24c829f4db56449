import { screen } from "@testing-library/react-native";
import { closeEvent } from "../../../src/Api/events";
import { CASHLESS_PAYMENT } from "../../../src/Domain/payment";
import { renderApp } from "../../helpers/app";
import { setCurrentTime } from "../../helpers/clock";
import { pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { createCashPayment, createCompletedSale } from "../../helpers/factories";
import { listStoredSales } from "../../helpers/queries";
import { launchRegister, sellProducts } from "../../helpers/register";
import { listSaleRowLabels, openSaleDetail } from "../../helpers/saleRows";

afterEach(() => jest.restoreAllMocks());

test("Sale detail shows the time, lines, total, received amount and change", async () => {
    const { services, database, event, book, postcard } = await createSellingDevice();
    const clockSpy = setCurrentTime("2027-08-15T13:05:00");
    await createCompletedSale(database, {
        event,
        lines: [
            { product: book, quantity: 3 },
            { product: postcard, isFree: true },
        ],
        payment: createCashPayment(5000),
    });
    clockSpy.mockRestore();
    await renderApp(services);

    await openSaleDetail();

    await screen.findByText("Completed");
    expect(screen.getAllByRole("text").map(text => text.props.children)).toEqual([
        "Completed",
        "¥1,500",
        "Summer Fair · Aug 15, 2027 · 13:05",
        "Vol.3",
        "¥500 × 3",
        "¥1,500",
        "Postcard",
        "Free copy × 1",
        "¥0",
        "Total",
        "¥1,500",
        "Received",
        "¥5,000",
        "Change",
        "¥3,500",
        "Void",
        "Fix sale",
    ]);
});

test("a failed read shows Retry, which loads the sale", async () => {
    const { services } = await launchRegister();
    await sellProducts("Vol.3");
    services.sqlite.failOnce(sql => sql.includes("FROM sales"));
    await openSaleDetail();

    await pressControl("Retry");

    expect(await screen.findByText("¥500 × 1")).toBeOnTheScreen();
});

describe("the payment method", () => {
    test("is absent for a circle that takes only cash", async () => {
        await launchRegister();
        await sellProducts("Vol.3");

        await openSaleDetail();

        expect(screen.queryByText("Payment method")).toBeNull();
    });

    test("can be corrected to cashless", async () => {
        await launchRegister({ settings: { cashlessOn: true } });
        await sellProducts("Vol.3");
        await openSaleDetail();

        await pressControl("Cashless", "radio");
        await pressControl("Back");

        expect(await listSaleRowLabels()).toEqual(["Vol.3 × 1, ¥500, Cashless"]);
    });

    test("can be corrected to cash after the setting is turned off", async () => {
        const { services, database, event, book } = await createSellingDevice();
        await createCompletedSale(database, { event, product: book, payment: CASHLESS_PAYMENT });
        await renderApp(services);
        await openSaleDetail();

        await pressControl("Cash", "radio");

        expect(screen.getByRole("radio", { name: "Cash" })).toBeChecked();
        expect(await listStoredSales(database)).toMatchObject([{ paymentMethod: "cash" }]);
    });
});

describe("the payment method in a closed event", () => {
    let database;

    beforeEach(async () => {
        const { services, event, book, ...device } = await createSellingDevice();
        ({ database } = device);
        await createCompletedSale(database, { event, product: book, payment: CASHLESS_PAYMENT });
        await closeEvent(database, event.id);
        await renderApp(services);
        await pressControl("Sales");
        await openSaleDetail();
        await pressControl("Cash", "radio");
    });

    test("is kept when the confirmation is cancelled", async () => {
        await pressControl("Cancel");

        expect(await listStoredSales(database)).toMatchObject([{ paymentMethod: "cashless" }]);
    });

    test("is corrected after a confirmation", async () => {
        await pressControl("Change method");

        expect(await listStoredSales(database)).toMatchObject([{ paymentMethod: "cash" }]);
    });
});
