import { screen } from "@testing-library/react-native";
import { createCashMovement, saveCashCount } from "../../../src/Api/cash";
import { createExpense } from "../../../src/Api/expenses";
import { listRecords } from "../../../src/Api/records";
import { RECORD_TYPES } from "../../../src/Api/recordTypes";
import { setPaymentMethod, voidSale } from "../../../src/Api/sales";
import { updateSettings } from "../../../src/Api/settings";
import {
    fillField,
    findAlert,
    findButton,
    findHeading,
    pressControl,
} from "../../helpers/controls";
import { createMonitoredDevice } from "../../helpers/devices";
import {
    createCashPayment,
    createCompletedSale,
    createOpenEvent,
    createStockedProduct,
} from "../../helpers/factories";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";
import { launchStep } from "./support/launch";

/** Creates an open event whose starting change is 3,000. */
const createDeviceWithOpeningCash = async () => {
    const { services, database } = await createMonitoredDevice();
    const event = await createOpenEvent(database, { openingCashAmount: 3000 });
    return { services, database, event };
};

const launchCashCount = services => launchStep(services, "Cash count");

describe("expected cash", () => {
    test("it adds cash sale totals and cash movements to the starting change", async () => {
        const { services, database, event } = await createDeviceWithOpeningCash();
        const product = await createStockedProduct(database, { event, price: 400 });
        await createCompletedSale(database, { event, product, payment: createCashPayment(500) });
        const cashlessSale = await createCompletedSale(database, { event, product });
        await setPaymentMethod(database, { saleId: cashlessSale.id, paymentMethod: "cashless" });
        const voidedSale = await createCompletedSale(database, { event, product });
        await voidSale(database, { saleId: voidedSale.id });
        await createCashMovement(database, { eventId: event.id, sign: -1, amount: 700 });
        await createExpense(database, { eventId: event.id, category: "travel", amount: 900 });

        await launchCashCount(services);

        expect(await screen.findByLabelText("Expected ¥2,700")).toBeOnTheScreen();
        expect(
            screen.getByLabelText("Starting change ¥3,000 + cash sales ¥400 − cash out ¥700"),
        ).toBeOnTheScreen();
    });

    test("editing the starting change updates it and keeps the typed count", async () => {
        const { services } = await createDeviceWithOpeningCash();
        await launchCashCount(services);
        await fillField("¥1,000", "5");

        await pressControl("Starting change");
        await fillField("Amount", "5,000");
        await pressControl("Save");

        expect(await screen.findByLabelText("Expected ¥5,000")).toBeOnTheScreen();
        expect(screen.getByLabelText("Matching ¥0")).toBeOnTheScreen();
    });

    test("recording cash in updates it and keeps the typed count", async () => {
        const { services } = await createDeviceWithOpeningCash();
        await launchCashCount(services);
        await fillField("¥1,000", "5");

        await pressControl("Cash in or out");
        await pressControl("Record cash in or out");
        await pressControl("Cash in", "radio");
        await fillField("Amount", "2000");
        await pressControl("Save");
        await pressControl("Back");

        expect(await screen.findByLabelText("Expected ¥5,000")).toBeOnTheScreen();
        expect(screen.getByLabelText("Counted ¥5,000")).toBeOnTheScreen();
    });
});

describe("counting yen", () => {
    test("every note and coin starts empty", async () => {
        const { services } = await createDeviceWithOpeningCash();

        await launchCashCount(services);

        expect(await screen.findByLabelText("Not counted —")).toBeOnTheScreen();
        const labels = screen.getAllByDisplayValue("").map(input => input.props["aria-label"]);
        expect(labels.join(" ")).toBe("¥10,000 ¥5,000 ¥2,000 ¥1,000 ¥500 ¥100 ¥50 ¥10 ¥5 ¥1");
    });

    test.each([
        ["9", "Short by ¥100"],
        ["10", "Matching ¥0"],
        ["１２", "Over by ¥200"],
    ])("two ¥1,000 notes and %s ¥100 coins read %s while typing", async (coinCount, expected) => {
        const { services } = await createDeviceWithOpeningCash();
        await launchCashCount(services);

        await fillField("¥1,000", "2");
        await fillField("¥100", coinCount);

        expect(screen.getByLabelText(expected)).toBeOnTheScreen();
    });

    test("a saved count reopens as typed, with 0 distinct from empty", async () => {
        const { services } = await createDeviceWithOpeningCash();
        await launchCashCount(services);
        await fillField("¥500", "6");
        await fillField("¥100", "0");
        await pressControl("Save count");

        await pressControl("Cash count");

        expect(await screen.findByLabelText("¥500")).toHaveDisplayValue("6");
        expect(screen.getByLabelText("¥100")).toHaveDisplayValue("0");
        expect(screen.getByLabelText("¥1,000")).toHaveDisplayValue("");
    });

    test.each([
        ["0", /Short by ¥3,000/],
        ["", /Not counted/],
        ["6", /Matching/],
    ])("replacing the only entry with %j makes the step read %s", async (text, expectedState) => {
        const { services, database, event } = await createDeviceWithOpeningCash();
        const entries = [{ denomination: 500, quantity: 4 }];
        await saveCashCount(database, { eventId: event.id, entries });
        await launchCashCount(services);

        await fillField("¥500", text);
        await pressControl("Save count");

        expect(await findButton("Cash count")).toHaveTextContent(expectedState);
    });

    test("an invalid quantity gets a message, and nothing is stored", async () => {
        const { services, database } = await createDeviceWithOpeningCash();
        await launchCashCount(services);

        await fillField("¥1,000", "3");
        await fillField("¥100", "1.5");
        await pressControl("Save count");

        expect(await findAlert("Enter a whole number from 0 to 9,999.")).toBeOnTheScreen();
        expect(await listRecords(database, RECORD_TYPES.cashCounts)).toEqual([]);
    });

    test("a failed save shows a message and keeps the count", async () => {
        const { services } = await createDeviceWithOpeningCash();
        await launchCashCount(services);
        await fillField("¥1,000", "3");
        failNextStatement(services, "COMMIT");

        await pressControl("Save count");

        expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
        expect(screen.getByLabelText("Counted ¥3,000")).toBeOnTheScreen();
    });

    test("leaving after a failed save asks first", async () => {
        const { services } = await createDeviceWithOpeningCash();
        await launchCashCount(services);
        await fillField("¥1,000", "3");
        failNextStatement(services, "COMMIT");
        await pressControl("Save count");

        await pressControl("Back");

        expect(await findHeading("Discard your changes?")).toBeOnTheScreen();
    });
});

describe("counting another currency", () => {
    beforeEach(async () => {
        const { services, database } = await createDeviceWithOpeningCash();
        await updateSettings(database, { currency: "NT$" });
        await launchCashCount(services);
    });

    test("the form has one field for the total", async () => {
        expect(await screen.findByDisplayValue("")).toHaveAccessibleName("Cash in the box");
    });

    test("the total may be typed with its symbol", async () => {
        await fillField("Cash in the box", "NT$12,500");
        await pressControl("Save count");

        expect(await findButton("Cash count")).toHaveTextContent(/Over by NT\$9,500/);
    });
});
