import { screen } from "@testing-library/react-native";
import { pressControl } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import { createCompletedSale, createStockedEvent, fillCart } from "../../helpers/factories";
import { getSharedFile } from "../../helpers/files";
import { createMonitoredSqlite } from "../../helpers/monitoredSqlite";
import { launchEvents, openTab } from "../../helpers/navigation";
import { renderFailingApp } from "./support/launch";

const FailingDatePicker = () => {
    throw new Error("FailingDatePicker: render error");
};

let services;

const triggerRenderError = async () => {
    await launchEvents(services);
    await pressControl("New event");
    await pressControl(/^Date/);
};

beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    const device = await createTestDevice({
        DatePicker: FailingDatePicker,
        sqlite: createMonitoredSqlite(),
    });
    services = device.services;
    const { database, event, product } = await createStockedEvent({ database: device.database });
    await createCompletedSale(database, { event, product });
    await fillCart(database, { product, quantity: 3 });
});

afterEach(() => console.error.mockRestore());

test("a render error shows the crash screen", async () => {
    await triggerRenderError();

    expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
});

test("Retry returns to the register with the cart", async () => {
    await triggerRenderError();

    await pressControl("Retry");

    expect(
        await screen.findByRole("button", { name: /^Complete/, disabled: false }),
    ).toBeOnTheScreen();
});

test("the data can be backed up from the crash screen", async () => {
    await triggerRenderError();
    await pressControl("Back up data");

    await pressControl("Share");

    expect(JSON.parse(getSharedFile(services).text).sales).toMatchObject([{ total: 500 }]);
});

test("Retry reads the shared state again after its query failed", async () => {
    services.sqlite.failOnce(sql => sql.includes("FROM events ORDER BY date"));
    await renderFailingApp(services);

    await pressControl("Retry");

    await openTab("Stats");
    expect(await screen.findByLabelText("Gross total ¥500")).toBeOnTheScreen();
});
