import { createCashMovement, saveCashCount } from "../../src/Api/cash";
import { setConsignment } from "../../src/Api/consignments";
import { createExpense } from "../../src/Api/expenses";
import { updateSettings } from "../../src/Api/settings";
import { saveStockCounts } from "../../src/Api/stockCounts";
import {
    COVER_DATA_URI,
    createCompletedSale,
    createPlannedEvent,
    createSetProduct,
    createStockedEvent,
    createStockedProduct,
} from "./factories";

/**
 * Stores at least one record of every type. `sale` holds `product` and `set`. `unsoldProduct` is the
 * only component of `unsoldSet`. `event` is open, and `plannedEvent` is selected.
 */
export const populateDatabase = async database => {
    const { event, product } = await createStockedEvent({ database, coverDataUri: COVER_DATA_URI });
    const eventId = event.id;
    const productId = product.id;
    const set = await createSetProduct(database, { components: [{ product, quantity: 2 }] });
    const unsoldProduct = await createStockedProduct(database, {
        event,
        name: "Postcard",
        ageRestricted: true,
    });
    await updateSettings(database, { cashlessOn: true });
    await setConsignment(database, { eventId, productId, consignorName: "Moon Press" });
    await saveCashCount(database, { eventId, entries: [{ denomination: 1000, quantity: 3 }] });
    await saveStockCounts(database, { eventId, entries: [{ productId, quantity: 5 }] });
    return {
        event,
        product,
        set,
        unsoldProduct,
        unsoldSet: await createSetProduct(database, { components: [{ product: unsoldProduct }] }),
        sale: await createCompletedSale(database, {
            event,
            lines: [{ product }, { product: set }],
        }),
        expense: await createExpense(database, { eventId, category: "travel", amount: 800 }),
        cashMovement: await createCashMovement(database, { eventId, sign: -1, amount: 600 }),
        plannedEvent: await createPlannedEvent(database, { name: "Winter Fair" }),
    };
};
