import { updateAppState } from "../../../src/Api/appState";
import { getSnapshot, restoreSnapshot, setLastBackupTime } from "../../../src/Api/backup";
import { updateCart } from "../../../src/Api/cart";
import { createCashMovement, deleteCashMovement, saveCashCount } from "../../../src/Api/cash";
import { completeSale, voidSaleAndRestoreCart } from "../../../src/Api/checkout";
import { deleteConsignment, setConsignment } from "../../../src/Api/consignments";
import {
    closeEvent,
    createEvent,
    deleteEvent,
    openEvent,
    selectEvent,
    setBroughtFilter,
    updateEvent,
} from "../../../src/Api/events";
import { createExpense, deleteExpense, updateExpense } from "../../../src/Api/expenses";
import {
    archiveProduct,
    createProduct,
    deleteProduct,
    reorderProducts,
    unarchiveProduct,
    updateProduct,
} from "../../../src/Api/products";
import { setPaymentMethod, voidSale } from "../../../src/Api/sales";
import { updateSettings } from "../../../src/Api/settings";
import { prepareLaunch } from "../../../src/Api/sharedState";
import { addStock, adjustStock, setBroughtCount, setBroughtCounts } from "../../../src/Api/stock";
import { adjustStockToCount, saveStockCounts } from "../../../src/Api/stockCounts";
import { addProduct } from "../../../src/Domain/cart";
import {
    COVER_DATA_URI,
    createCompletedSale,
    createStockedEvent,
    fillCart,
} from "../../helpers/factories";

const defineScenario = (runWrite, arrangeInput) => ({
    name: runWrite.name,
    runWrite,
    arrangeInput,
});

const addEventId =
    fields =>
    ({ event }) => ({ eventId: event.id, ...fields });

const addStockIds =
    fields =>
    ({ event, product }) => ({ eventId: event.id, productId: product.id, ...fields });

const arrangeStockEntries = ({ event, product, unsoldProduct }) => ({
    eventId: event.id,
    entries: [product, unsoldProduct].map(({ id }) => ({ productId: id, quantity: 4 })),
});

/**
 * One scenario per Api write. `arrangeInput(records, database)` takes the result of
 * populateDatabase, stores whatever else the write should change, and returns the `input` of
 * `runWrite(database, input)`.
 */
export const WRITE_SCENARIOS = [
    defineScenario(
        updateCart,
        ({ product }) =>
            cart =>
                addProduct(cart, product.id),
    ),
    defineScenario(completeSale, async ({ event, product, set }, database) => {
        await fillCart(database, { lines: [{ product }, { product: set }] });
        return { eventId: event.id, expectedTotal: product.price + set.price };
    }),
    defineScenario(voidSale, ({ sale }) => ({ saleId: sale.id, reason: "Duplicate" })),
    defineScenario(voidSaleAndRestoreCart, ({ sale }) => ({ saleId: sale.id })),
    defineScenario(setPaymentMethod, ({ sale }) => ({
        saleId: sale.id,
        paymentMethod: "cashless",
    })),

    defineScenario(createEvent, () => ({ name: "Spring Fair", date: "2028-04-01" })),
    defineScenario(updateEvent, addEventId({ name: "Renamed" })),
    defineScenario(selectEvent, ({ event }) => event.id),
    defineScenario(setBroughtFilter, addEventId({ broughtFilterOn: true })),
    defineScenario(openEvent, async ({ event, plannedEvent, product }, database) => {
        await fillCart(database, { product });
        return { eventId: plannedEvent.id, closingEventId: event.id };
    }),
    defineScenario(closeEvent, async ({ event, product }, database) => {
        await fillCart(database, { product });
        return event.id;
    }),
    defineScenario(deleteEvent, async (_records, database) => {
        const { event, product } = await createStockedEvent({ database });
        await fillCart(database, { product });
        return event.id;
    }),

    defineScenario(createProduct, ({ set, product }) => ({
        ...set,
        components: [{ productId: product.id, quantity: 3 }],
        coverDataUri: COVER_DATA_URI,
    })),
    defineScenario(updateProduct, ({ set, unsoldProduct }) => ({
        productId: set.id,
        price: 900,
        components: [{ productId: unsoldProduct.id, quantity: 3 }],
        coverDataUri: COVER_DATA_URI,
    })),
    defineScenario(reorderProducts, ({ unsoldSet, set }) => [unsoldSet.id, set.id]),
    defineScenario(archiveProduct, async ({ product }, database) => {
        await fillCart(database, { product });
        return product.id;
    }),
    defineScenario(unarchiveProduct, async ({ set }, database) => {
        await archiveProduct(database, set.id);
        return set.id;
    }),
    defineScenario(deleteProduct, async ({ unsoldProduct, unsoldSet }, database) => {
        await fillCart(database, { product: unsoldSet });
        return unsoldProduct.id;
    }),

    defineScenario(setBroughtCount, addStockIds({ quantity: 4 })),
    defineScenario(setBroughtCounts, arrangeStockEntries),
    defineScenario(addStock, addStockIds({ quantity: 4 })),
    defineScenario(adjustStock, addStockIds({ sign: -1, quantity: 1, note: "Damaged" })),
    defineScenario(saveStockCounts, arrangeStockEntries),
    defineScenario(adjustStockToCount, addStockIds({ quantity: 4, note: "Recount" })),
    defineScenario(setConsignment, addStockIds({ consignorName: "Acorn Works" })),
    defineScenario(deleteConsignment, addStockIds()),

    defineScenario(createExpense, addEventId({ category: "other", amount: 100 })),
    defineScenario(updateExpense, ({ expense }) => ({
        expenseId: expense.id,
        category: "other",
        amount: 100,
    })),
    defineScenario(deleteExpense, ({ expense }) => expense.id),
    defineScenario(createCashMovement, addEventId({ sign: 1, amount: 100 })),
    defineScenario(deleteCashMovement, ({ cashMovement }) => cashMovement.id),
    defineScenario(saveCashCount, addEventId({ entries: [{ denomination: 500, quantity: 2 }] })),

    defineScenario(updateSettings, () => ({ soundOn: false })),
    defineScenario(setLastBackupTime, () => 1818315000000),
    defineScenario(prepareLaunch, async (_records, database) => {
        await updateAppState(database, { settings: "corrupt", cart: "corrupt" });
        return { deviceLanguage: "ja" };
    }),
    defineScenario(restoreSnapshot, async ({ event, product }, database) => {
        const snapshot = await getSnapshot(database);
        await createCompletedSale(database, { event, product });
        await fillCart(database, { product });
        return { snapshot };
    }),
];
