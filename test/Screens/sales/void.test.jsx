import { screen } from "@testing-library/react-native";
import { closeEvent } from "../../../src/Api/events";
import { renderApp } from "../../helpers/app";
import { fillField, pressButtons, pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { createCompletedSale } from "../../helpers/factories";
import { listStoredSales } from "../../helpers/queries";
import { getTile } from "../../helpers/register";
import { listSaleRowLabels, openSaleDetail } from "../../helpers/saleRows";
import { failNextStatement, WRITE_FAILURES } from "../../helpers/writeFailures";

const createDeviceWithSale = async () => {
    const device = await createSellingDevice();
    const { database, event, book } = device;
    await createCompletedSale(database, { event, product: book, quantity: 3 });
    return device;
};

const launchVoidDialog = async () => {
    const device = await createDeviceWithSale();
    await renderApp(device.services);
    await openSaleDetail();
    await pressControl("Void");
    return device;
};

test("a voided sale returns its stock", async () => {
    await launchVoidDialog();

    await pressButtons("Void sale", "Back");

    expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 10 left");
});

test("a voided sale stays listed, struck through", async () => {
    await launchVoidDialog();

    await pressButtons("Void sale", "Back");

    expect(await listSaleRowLabels()).toEqual(["Vol.3 × 3, ¥1,500, Voided"]);
    expect(screen.getByText("Vol.3 × 3")).toHaveStyle({ textDecorationLine: "line-through" });
});

test("a voided sale shows its reason", async () => {
    await launchVoidDialog();

    await fillField("Reason", " Wrong item ");
    await pressControl("Void sale");

    expect(screen.getByText("Wrong item")).toBeOnTheScreen();
});

test("a voided sale offers no further action", async () => {
    await launchVoidDialog();

    await fillField("Reason", " Wrong item ");
    await pressControl("Void sale");

    expect(screen.getByRole("button")).toHaveAccessibleName("Back");
});

test("Cancel leaves the sale completed", async () => {
    const { database } = await launchVoidDialog();

    await pressControl("Cancel");

    expect(screen.getByText("Completed")).toBeOnTheScreen();
    expect(await listStoredSales(database)).toMatchObject([{ status: "completed" }]);
});

describe("Cancel with a typed reason asks first", () => {
    test("and Keep editing keeps the reason", async () => {
        const { database } = await launchVoidDialog();
        await fillField("Reason", "Wrong item");

        await pressButtons("Cancel", "Keep editing", "Void sale");

        expect(await listStoredSales(database)).toMatchObject([{ voidReason: "Wrong item" }]);
    });

    test("and Discard leaves the sale completed", async () => {
        await launchVoidDialog();
        await fillField("Reason", "Wrong item");

        await pressButtons("Cancel", "Discard");

        expect(screen.getByText("Completed")).toBeOnTheScreen();
    });
});

test("a reason of 201 characters gets a message and voids nothing", async () => {
    const { database } = await launchVoidDialog();

    await fillField("Reason", "あ".repeat(201));
    await pressControl("Void sale");

    expect(screen.getByRole("alert")).toHaveTextContent("Use 200 characters or fewer.");
    expect(await listStoredSales(database)).toMatchObject([{ status: "completed" }]);
});

test("a closed event allows a void after a warning", async () => {
    const { services, database, event } = await createDeviceWithSale();
    await closeEvent(database, event.id);
    await renderApp(services);
    await pressControl("Sales");
    await openSaleDetail();
    await pressControl("Void");
    expect(screen.getByText(/^This event is closed/)).toBeOnTheScreen();

    await pressButtons("Void sale", "Back");

    expect(await listSaleRowLabels()).toEqual(["Vol.3 × 3, ¥1,500, Voided"]);
});

describe.each(WRITE_FAILURES)("on “$sqliteMessage”", ({ sqliteMessage, expectedMessage }) => {
    const failVoid = async () => {
        const device = await launchVoidDialog();
        await fillField("Reason", "Wrong item");
        failNextStatement(device.services, "UPDATE sales", sqliteMessage);
        await pressControl("Void sale");
        return device;
    };

    test("a failed void is reported and changes nothing", async () => {
        const { services, database } = await failVoid();

        expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
        expect(services.soundPlayer.playSound.mock.calls).toEqual([["error"]]);
        expect(await listStoredSales(database)).toMatchObject([{ status: "completed" }]);
    });

    test("the next void saves the reason typed before the failure", async () => {
        const { database } = await failVoid();

        await pressControl("Void sale");

        expect(await listStoredSales(database)).toMatchObject([
            { status: "voided", voidReason: "Wrong item" },
        ]);
    });
});
