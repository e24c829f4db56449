import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { renderApp } from "../../helpers/app";
import { pressButtons, pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { createCashPayment, createPlannedEvent, fillCart } from "../../helpers/factories";
import { chooseEvent, openTab } from "../../helpers/navigation";
import { listStoredSales } from "../../helpers/queries";
import {
    getChangeField,
    getTile,
    launchRegister,
    pressQuickAmounts,
    sellProducts,
    tapTiles,
} from "../../helpers/register";
import { listSaleRowLabels, openSaleDetail } from "../../helpers/saleRows";

describe("tap counts", () => {
    test("one item paid exactly takes 3 taps", async () => {
        const { database } = await launchRegister();

        await tapTiles("Vol.3");
        await pressButtons("Exact", "Complete");

        expect(await listStoredSales(database)).toMatchObject([
            { total: 500, received: 500, change: 0, paymentMethod: "cash" },
        ]);
        expect(getTile("Vol.3")).toHaveAccessibleName("Vol.3, ¥500, 9 left");
    });

    test("three items totalling ¥1,500 paid with ¥2,000 take 6 taps", async () => {
        const { database } = await launchRegister();

        await tapTiles("Vol.3", "Vol.3", "Vol.3");
        await pressQuickAmounts("¥1,000", "¥1,000");
        await pressControl("Complete");

        expect(await listStoredSales(database)).toMatchObject([
            { total: 1500, received: 2000, change: 500 },
        ]);
        expect(screen.getByText("Sold ¥1,500 · Received ¥2,000")).toBeOnTheScreen();
    });

    test("a sale takes 2 taps with “Start each sale at Exact”", async () => {
        const { database } = await launchRegister({ settings: { startAtExact: true } });

        await tapTiles("Vol.3");
        await pressControl("Complete");

        expect(await listStoredSales(database)).toMatchObject([{ total: 500, received: 500 }]);
    });

    test("the next sale starts without dismissing the previous one", async () => {
        await launchRegister();

        await sellProducts("Vol.3");
        await sellProducts("Postcard");

        expect(await listSaleRowLabels()).toEqual(["Postcard × 1, ¥300", "Vol.3 × 1, ¥500"]);
    });
});

describe("the change of the last sale", () => {
    let device;

    beforeEach(async () => {
        device = await createSellingDevice();
        await createPlannedEvent(device.database, { name: "Winter Fair" });
        await fillCart(device.database, {
            product: device.postcard,
            payment: createCashPayment(1000),
        });
        await renderApp(device.services);
        AccessibilityInfo.announceForAccessibility.mockClear();
        await pressControl("Complete");
    });

    test("is announced", () => {
        expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
            ["Sold ¥300 · Received ¥1,000, Change ¥700"],
        ]);
    });

    test("stays after a setting is saved on another tab", async () => {
        await openTab("Settings");
        await pressControl("Sound", "switch");
        await openTab("Register");

        expect(screen.getByText("Change ¥700")).toBeOnTheScreen();
    });

    test("stays when Fix sale is cancelled", async () => {
        await pressButtons("Fix sale", "Cancel");

        expect(screen.getByText("Change ¥700")).toBeOnTheScreen();
        expect(await listStoredSales(device.database)).toMatchObject([{ status: "completed" }]);
    });

    test("is removed by the next tile tap", async () => {
        await tapTiles("Vol.3");

        expect(screen.queryByText("Change ¥700")).toBeNull();
        expect(getChangeField()).toHaveAccessibleName("Change ¥500 short");
    });

    test("is removed by a void", async () => {
        await openSaleDetail();
        await pressButtons("Void", "Void sale", "Back");

        expect(getChangeField()).toHaveAccessibleName("Change ¥0");
    });

    test("is removed by an event change", async () => {
        await chooseEvent(/^Winter Fair/);
        await pressControl("Switch to the open event");

        expect(getChangeField()).toHaveAccessibleName("Change ¥0");
    });
});
