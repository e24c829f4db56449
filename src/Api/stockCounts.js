import unionBy from "lodash/unionBy";
import { buildStockLevels } from "../Domain/stockLevels";
import { stockQuantitySchema, stockEntriesSchema } from "../Domain/stockMovements";
import { validateInput } from "../Domain/validation";
import { assertSingleProducts } from "./products";
import { insertRecords, listRecords } from "./records";
import { RECORD_TYPES } from "./recordTypes";
import { insertAdjustment, readStockTotals } from "./stock";

const replaceStockCounts = async (transaction, { eventId, entries }) => {
    await assertSingleProducts(
        transaction,
        entries.map(entry => entry.productId),
    );
    const storedCounts = await listRecords(transaction, RECORD_TYPES.stockCounts, { eventId });
    const records = unionBy(entries, storedCounts, entry => entry.productId)
        .filter(entry => entry.quantity !== null)
        .map(entry => ({ ...entry, eventId }));
    await transaction.executeSql("DELETE FROM stock_counts WHERE event_id = ?", [eventId]);
    await insertRecords(transaction, RECORD_TYPES.stockCounts, records);
};

/**
 * Stores `{ productId, quantity }` entries as typed; null is "not counted". Other products keep
 * their counts, and no stock changes.
 */
export const saveStockCounts = (database, { eventId, ...input }) =>
    database.runTransaction(transaction =>
        replaceStockCounts(transaction, { ...validateInput(stockEntriesSchema, input), eventId }),
    );

/**
 * Stores the counted `quantity` and adjusts the remaining count to it, with `note` as the reason.
 */
export const adjustStockToCount = (database, { eventId, productId, note, ...input }) =>
    database.runTransaction(async transaction => {
        const { quantity } = validateInput(stockQuantitySchema, input);
        await replaceStockCounts(transaction, { eventId, entries: [{ productId, quantity }] });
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
