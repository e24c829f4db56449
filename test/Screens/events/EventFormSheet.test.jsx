import { fireEvent, screen } from "@testing-library/react-native";
import { listEvents } from "../../../src/Api/events";
import { flushUpdates } from "../../helpers/app";
import { setCurrentTime, setDeviceUtcOffset } from "../../helpers/clock";
import { fillField, findAlert, findHeading, getButton, pressControl } from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import { createOpenEvent } from "../../helpers/factories";
import { chooseEventAction, launchEvents } from "../../helpers/navigation";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";

const pickDate = async isoDate => {
    await pressControl(/^Date: /);
    fireEvent(screen.getByTestId("date-picker"), "change", isoDate);
    await flushUpdates();
};

const launchNewEventForm = async services => {
    await launchEvents(services);
    await pressControl("New event");
};

test("a new event is stored as planned and becomes the selected one", async () => {
    const { services, database } = await createTestDevice();
    await createOpenEvent(database);
    await launchNewEventForm(services);

    await fillField("Name", " 冬のフェア① ");
    await pickDate("2027-12-30");
    await fillField("Starting change", "１０,０００円");
    await pressControl("Save");

    expect(await screen.findByRole("radio", { checked: true })).toHaveAccessibleName(
        "冬のフェア①, Dec 30, 2027, Planned",
    );
    const [event] = await listEvents(database);
    expect(event).toMatchObject({ name: "冬のフェア①", openingCashAmount: 10000 });
});

describe("early in the morning in Japan", () => {
    let clockSpies;

    beforeEach(() => {
        clockSpies = [setCurrentTime("2027-08-15T07:00:00+09:00"), setDeviceUtcOffset(540)];
    });

    afterEach(() => clockSpies.forEach(spy => spy.mockRestore()));

    test("the date defaults to the local day, not the UTC one", async () => {
        const { services } = await createTestDevice();

        await launchNewEventForm(services);

        expect(getButton("Date: Aug 15, 2027")).toBeOnTheScreen();
    });
});

test("invalid fields each get a message, and nothing is stored", async () => {
    const { services, database } = await createTestDevice();
    await launchNewEventForm(services);

    await fillField("Name", "　");
    await fillField("Starting change", "1e3");
    await pressControl("Save");

    expect(await findAlert("Enter a name.")).toBeOnTheScreen();
    expect(await findAlert("Enter a whole number from 0 to 99,999,999.")).toBeOnTheScreen();
    expect(await listEvents(database)).toEqual([]);
});

describe("a failed save", () => {
    let services, database;

    beforeEach(async () => {
        ({ services, database } = await createMonitoredDevice());
        await launchNewEventForm(services);
        await fillField("Name", "Summer Fair");
        failNextStatement(services, "COMMIT");
        await pressControl("Save");
    });

    test("shows a message and changes nothing", async () => {
        expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
        expect(await listEvents(database)).toEqual([]);
    });

    test("keeps the input for the next attempt", async () => {
        await pressControl("Save");

        expect(await screen.findByRole("radio", { name: /^Summer Fair/ })).toBeOnTheScreen();
    });
});

test("closing an edited sheet asks first", async () => {
    const { services } = await createTestDevice();
    await launchNewEventForm(services);
    await fillField("Name", "Summer Fair");

    await pressControl("Close");

    expect(await findHeading("Discard your changes?")).toBeOnTheScreen();
});

test("Rename edits the name and date, and keeps the status and starting change", async () => {
    const { services, database } = await createTestDevice();
    await createOpenEvent(database, { openingCashAmount: 5000 });
    await launchEvents(services);
    await chooseEventAction("Summer Fair", "Rename or edit");

    await fillField("Name", "Summer Fair Day 2");
    await pickDate("2027-08-16");
    await pressControl("Save");

    expect(await screen.findByRole("radio")).toHaveAccessibleName(
        "Summer Fair Day 2, Aug 16, 2027, Open",
    );
    expect(await listEvents(database)).toMatchObject([{ openingCashAmount: 5000 }]);
});
