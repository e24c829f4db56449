import { buildStockLevels } from "../Domain/stockLevels";
import { stockQuantitySchema, stockEntriesSchema } from "../Domain/stockMovements";
import { validateInput } from "../Domain/validation";
import { assertSingleProduct } from "./products";
import { insertRecords } from "./records";
import { RECORD_TYPES } from "./recordTypes";
import { insertAdjustment, readStockTotals } from "./stock";

const replaceStockCount = async (transaction, { eventId, productId, quantity }) => {
    await assertSingleProduct(transaction, productId);
    await transaction.executeSql("DELETE FROM stock_counts WHERE event_id = ? AND product_id = ?", [
        eventId,
        productId,
    ]);
    if (quantity !== null) {
        await insertRecords(transaction, RECORD_TYPES.stockCounts, [
            { eventId, productId, quantity },
        ]);
    }
};

/**
 * Stores `{ productId, quantity }` entries as typed; null is "not counted". Other products keep
 * their counts, and no stock changes.
 */
export const saveStockCounts = (database, { eventId, ...input }) =>
    database.runTransaction(async transaction => {
        for (const entry of validateInput(stockEntriesSchema, input).entries) {
            await replaceStockCount(transaction, { ...entry, eventId });
        }
    });

/** Stores the counted `quantity` and adjusts the remaining count to it, with `note` as the reason. */
export const adjustStockToCount = (database, { eventId, productId, note, ...input }) =>
    database.runTransaction(async transaction => {
        const { quantity } = validateInput(stockQuantitySchema, input);
        await replaceStockCount(transaction, { eventId, productId, quantity });
        const stockLevels = buildStockLevels(await readStockTotals(transaction, eventId));
        const { remainingCount } = stockLevels.find(level => level.product.id === productId);
        const difference = quantity - remainingCount;
        if (difference !== 0) {
            await insertAdjustment(transaction, {
                eventId,
                productId,
                sign: Math.sign(difference),
                quantity: Math.abs(difference),
                note,
            });
        }
    });
