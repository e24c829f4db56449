import { screen } from "@testing-library/react-native";
import { createCashMovement } from "../../../src/Api/cash";
import { listRecords } from "../../../src/Api/records";
import { RECORD_TYPES } from "../../../src/Api/recordTypes";
import { fillField, findAlert, findHeading, pressControl } from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import { createOpenEvent } from "../../helpers/factories";
import { chooseEventAction, launchEvents } from "../../helpers/navigation";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";

const launchCashMovements = async services => {
    await launchEvents(services);
    await chooseEventAction("Summer Fair", "Cash in or out");
};

const launchMovementSheet = async () => {
    const { services, database } = await createTestDevice();
    await createOpenEvent(database);
    await launchCashMovements(services);
    await pressControl("Record cash in or out");
    return database;
};

const listCashMovements = database => listRecords(database, RECORD_TYPES.cashMovements);

test("cash out is listed under its note with a negative amount", async () => {
    const database = await launchMovementSheet();

    await fillField("Amount", "800円");
    await fillField("Note", "Lunch");
    await pressControl("Save");

    expect(await screen.findByText("−¥800")).toBeOnTheScreen();
    expect(screen.getByText("Lunch")).toBeOnTheScreen();
    expect(await listCashMovements(database)).toMatchObject([{ amount: -800, note: "Lunch" }]);
});

test("cash in without a note is listed under its direction", async () => {
    await launchMovementSheet();

    await pressControl("Cash in", "radio");
    await fillField("Amount", "5000");
    await pressControl("Save");

    expect(await screen.findByText("+¥5,000")).toBeOnTheScreen();
    expect(screen.getByText("Cash in")).toBeOnTheScreen();
});

test("an amount of 0 gets a message", async () => {
    const database = await launchMovementSheet();

    await fillField("Amount", "0");
    await pressControl("Save");

    expect(await findAlert("Enter a whole number from 1 to 99,999,999.")).toBeOnTheScreen();
    expect(await listCashMovements(database)).toEqual([]);
});

describe("a failed delete", () => {
    let services, database;

    beforeEach(async () => {
        ({ services, database } = await createMonitoredDevice());
        const { id: eventId } = await createOpenEvent(database);
        await createCashMovement(database, { eventId, sign: -1, amount: 800, note: "Lunch" });
        await launchCashMovements(services);
        await pressControl("Remove Lunch");
        failNextStatement(services, "DELETE");
        await pressControl("Delete");
    });

    test("shows a message and changes nothing", async () => {
        expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
        expect(await listCashMovements(database)).toHaveLength(1);
    });

    test("succeeds on the next attempt", async () => {
        await pressControl("Delete");

        expect(await findHeading("No cash in or out")).toBeOnTheScreen();
    });
});
