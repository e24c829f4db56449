import { screen } from "@testing-library/react-native";
import { closeEvent } from "../../../src/Api/events";
import { listRecords } from "../../../src/Api/records";
import { RECORD_TYPES } from "../../../src/Api/recordTypes";
import { setBroughtCount } from "../../../src/Api/stock";
import {
    findAlert,
    findButton,
    findHeading,
    getButton,
    pressButtons,
    pressButtonTwice,
    pressControl,
    queryButton,
} from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import {
    createOpenEvent,
    createPlannedEvent,
    createSaleAt,
    createSetProduct,
    createSingleProduct,
    createStockedEvent,
} from "../../helpers/factories";
import { launchTab } from "../../helpers/navigation";
import { createPausableSqlite } from "../../helpers/pausableSqlite";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";
import { listRowNames } from "./support/rows";

const launchSetBrought = async services => {
    await launchTab(services, "Stock");
    await pressControl("Set brought: Vol.3");
};

const listMovements = database => listRecords(database, RECORD_TYPES.stockMovements);

describe("one product", () => {
    test("the typed number replaces the brought count, in a closed event too", async () => {
        const { services, database } = await createTestDevice();
        const { event } = await createStockedEvent({ database, broughtCount: 7 });
        await closeEvent(database, event.id);
        await launchSetBrought(services);

        await pressButtons("1", "00", "Delete last digit", "5");
        await pressControl("Save");

        expect(await findButton("Vol.3")).toHaveAccessibleName(
            "Vol.3, Brought 105, Added 0, Sold 0, Remaining 105",
        );
    });

    test("the stored count is shown", async () => {
        const { services, database } = await createTestDevice();
        await createStockedEvent({ database, broughtCount: 7 });

        await launchSetBrought(services);

        expect(screen.getByRole("status")).toHaveAccessibleName("Brought 7");
    });

    test("Save is disabled before the first key", async () => {
        const { services, database } = await createTestDevice();
        await createStockedEvent({ database, broughtCount: 7 });

        await launchSetBrought(services);

        expect(getButton("Save")).toBeDisabled();
    });

    test("closing the sheet with a typed number asks first", async () => {
        const { services, database } = await createTestDevice();
        await createStockedEvent({ database });
        await launchSetBrought(services);
        await pressControl("5");

        await pressControl("Close");

        expect(await findHeading("Discard your changes?")).toBeOnTheScreen();
    });
});

describe("Save and next", () => {
    /** The catalogue is "Vol.3", a set and "Postcard", all without stock. */
    const launchFirstProduct = async () => {
        const { services, database } = await createMonitoredDevice();
        await createPlannedEvent(database);
        const product = await createSingleProduct(database);
        await createSetProduct(database, { components: [{ product }] });
        await createSingleProduct(database, { name: "Postcard" });
        await launchSetBrought(services);
        return { services, database, product };
    };

    const waitForPostcard = () => screen.findByLabelText(/^Postcard, /);

    test("it walks through the single products, each from an empty keypad", async () => {
        await launchFirstProduct();

        await pressButtons("2", "0");
        await pressControl("Save and next");
        await waitForPostcard();
        await pressControl("5");
        await pressControl("Save");

        expect(await findButton("Vol.3")).toHaveAccessibleName(/Brought 20,/);
        expect(await findButton("Postcard")).toHaveAccessibleName(/Brought 5,/);
    });

    test("digits typed during the save count for the next product", async () => {
        const { services, database } = await createTestDevice({ sqlite: createPausableSqlite() });
        await createStockedEvent({ database });
        await createSingleProduct(database, { name: "Postcard" });
        await launchSetBrought(services);
        services.sqlite.pauseStatements();

        await pressButtons("7", "Save and next", "2", "5");
        services.sqlite.resumeStatements();

        await waitForPostcard();
        expect(screen.getByRole("status")).toHaveAccessibleName("Brought 25");
    });

    test("Skip shows the next product and stores nothing", async () => {
        const { database } = await launchFirstProduct();

        await pressControl("Skip");

        expect(await listRowNames()).toEqual(["Postcard"]);
        expect(await listMovements(database)).toEqual([]);
    });

    test("it is not offered for the last product", async () => {
        await launchFirstProduct();

        await pressControl("Skip");

        await waitForPostcard();
        expect(queryButton("Save and next")).not.toBeOnTheScreen();
    });

    test("a double tap stores one movement", async () => {
        const { database, product } = await launchFirstProduct();
        await pressControl("7");

        await pressButtonTwice("Save and next");

        await waitForPostcard();
        expect(await listMovements(database)).toMatchObject([
            { productId: product.id, quantity: 7 },
        ]);
    });

    test("a failed save stays on the product and keeps the number", async () => {
        const { services, database } = await launchFirstProduct();
        await pressControl("7");
        failNextStatement(services, "COMMIT");

        await pressControl("Save and next");

        expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
        expect(await listRowNames()).toEqual(["Vol.3"]);
        expect(screen.getByRole("status")).toHaveAccessibleName("Brought 7");
        expect(await listMovements(database)).toEqual([]);
    });
});

describe("past results", () => {
    /** Creates an event whose one sale is at 12:40. Without `broughtCount` it has no stock. */
    const createPastEvent = async (database, { product, broughtCount, soldCount, ...fields }) => {
        const event = await createOpenEvent(database, fields);
        if (broughtCount !== undefined) {
            const stockKey = { eventId: event.id, productId: product.id };
            await setBroughtCount(database, { ...stockKey, quantity: broughtCount });
        }
        await createSaleAt(database, `${event.date}T12:40`, {
            event,
            product,
            quantity: soldCount,
        });
    };

    const launchAfterEvents = async pastEvents => {
        const { services, database } = await createTestDevice();
        const product = await createSingleProduct(database);
        for (const pastEvent of pastEvents) {
            await createPastEvent(database, { product, ...pastEvent });
        }
        const { id: eventId } = await createOpenEvent(database);
        await setBroughtCount(database, { eventId, productId: product.id, quantity: 9 });
        await launchSetBrought(services);
    };

    const listResults = async () =>
        (await screen.findAllByLabelText(/ Fair: /)).map(result => result.props["aria-label"]);

    test("the last three other events are listed, with the sell-out time", async () => {
        await launchAfterEvents([
            { name: "January Fair", date: "2027-01-10", broughtCount: 10, soldCount: 1 },
            { name: "March Fair", date: "2027-03-14", broughtCount: 10, soldCount: 4 },
            { name: "May Fair", date: "2027-05-05", broughtCount: 20, soldCount: 20 },
            { name: "June Fair", date: "2027-06-20", broughtCount: 30, soldCount: 12 },
        ]);

        expect(await listResults()).toEqual([
            "June Fair: 12 of 30 sold",
            "May Fair: 20 of 20, sold out 12:40",
            "March Fair: 4 of 10 sold",
        ]);
    });

    test("an event where no stock was entered shows only the sold count", async () => {
        await launchAfterEvents([{ name: "May Fair", date: "2027-05-05", soldCount: 6 }]);

        expect(await listResults()).toEqual(["May Fair: 6 sold"]);
    });

    test("a product's first event says that there are no results yet", async () => {
        await launchAfterEvents([]);

        expect(await screen.findByText("No results from other events yet.")).toBeOnTheScreen();
    });
});
