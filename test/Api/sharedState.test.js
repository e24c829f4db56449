import { updateAppState } from "../../src/Api/appState";
import { deleteEvent, selectEvent } from "../../src/Api/events";
import { getSharedState, prepareLaunch } from "../../src/Api/sharedState";
import { createTestDatabase } from "../helpers/database";
import {
    createOpenEvent,
    createPlannedEvent,
    createStockedEvent,
    fillCart,
} from "../helpers/factories";

let database;

const launchApp = async (deviceLanguage = "en") => ({
    ...(await prepareLaunch(database, { deviceLanguage })),
    ...(await getSharedState(database)),
});

beforeEach(async () => {
    database = await createTestDatabase();
});

describe("settings", () => {
    test("take the device's language at the first launch only", async () => {
        await launchApp("ja");

        expect((await launchApp("en")).settings.language).toBe("ja");
    });

    test("are reset when they are corrupt", async () => {
        await updateAppState(database, { settings: '{"currency":' });

        expect((await launchApp("ja")).settings).toMatchObject({ currency: "¥", language: "ja" });
    });
});

describe("the selected event", () => {
    test("is null on a fresh install", async () => {
        expect(await launchApp()).toMatchObject({ selectedEvent: null, openEvent: null });
    });

    test("is the open event at launch", async () => {
        await createOpenEvent(database, { name: "Summer Fair" });
        await createPlannedEvent(database, { name: "Winter Fair" });

        expect((await launchApp()).selectedEvent.name).toBe("Summer Fair");
    });

    test("is the last selected one at launch when none is open", async () => {
        const event = await createPlannedEvent(database, { name: "Summer Fair" });
        await createPlannedEvent(database, { name: "Winter Fair" });
        await selectEvent(database, event.id);

        expect((await launchApp()).selectedEvent.name).toBe("Summer Fair");
    });

    test("falls back to the open event when it is deleted", async () => {
        await createOpenEvent(database, { name: "Summer Fair" });
        await createPlannedEvent(database, { name: "Autumn Fair" });
        const event = await createPlannedEvent(database, { name: "Winter Fair" });

        await deleteEvent(database, event.id);

        expect((await getSharedState(database)).selectedEvent.name).toBe("Summer Fair");
    });
});

describe("the cart", () => {
    test("is restored with its payment", async () => {
        const { product } = await createStockedEvent({ database });
        const cart = await fillCart(database, { product, quantity: 2 });

        expect(await launchApp()).toMatchObject({ cart, isCartDiscarded: false });
    });

    test("is discarded when it is corrupt", async () => {
        await updateAppState(database, { cart: '{"lines":[' });

        expect(await launchApp()).toMatchObject({ cart: { lines: [] }, isCartDiscarded: true });
    });

    test("is reported as discarded only once", async () => {
        await updateAppState(database, { cart: '{"lines":[' });
        await launchApp();

        expect((await launchApp()).isCartDiscarded).toBe(false);
    });
});
