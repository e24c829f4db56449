import { v4 as createUuid } from "uuid";
import { buildStockLevels } from "../Domain/stockLevels";
import { additionSchema, adjustmentSchema, stockQuantitySchema } from "../Domain/stockMovements";
import { validateInput } from "../Domain/validation";
import { EVENT_ORDER_SQL } from "./events";
import { assertSingleProducts, readProducts } from "./products";
import { insertRecords, listRecords, listRecordsByClause } from "./records";
import { RECORD_TYPES } from "./recordTypes";
import { listMovementTotals, listSaleTotals } from "./totals";

/** Reads what stock levels are derived from. A null `eventId` means all events. */
export const readStockTotals = async (executor, eventId) => ({
    products: await readProducts(executor),
    movementTotals: await listMovementTotals(executor, { eventId }),
    saleTotals: await listSaleTotals(executor, { eventId }),
    consignments: await listRecords(executor, RECORD_TYPES.consignments, { eventId }),
});

/** Returns the event's stock level of every product, archived ones included, in catalogue order. */
export const listStockLevels = (database, eventId) =>
    database.runExclusive(async executor =>
        buildStockLevels(await readStockTotals(executor, eventId)),
    );

/** Returns the product's movements in the event, the latest first. */
export const listStockMovements = async (database, { eventId, productId }) =>
    (await listRecords(database, RECORD_TYPES.stockMovements, { eventId, productId })).reverse();

/** Returns the other events that have stock movements, the latest date first. */
export const listCarryOverSources = (database, eventId) =>
    listRecordsByClause(
        database,
        RECORD_TYPES.events,
        `WHERE id <> ? AND EXISTS (SELECT 1 FROM stock_movements WHERE event_id = events.id)
        ${EVENT_ORDER_SQL}`,
        [eventId],
    );

const insertMovements = async (transaction, movements) => {
    await assertSingleProducts(
        transaction,
        movements.map(movement => movement.productId),
    );
    await insertRecords(
        transaction,
        RECORD_TYPES.stockMovements,
        movements.map(movement => ({ id: createUuid(), note: null, at: Date.now(), ...movement })),
    );
};

/** Sets brought for several `{ productId, quantity }` entries in one transaction. */
export const setBroughtCounts = (database, { eventId, entries }) =>
    database.runTransaction(transaction =>
        insertMovements(
            transaction,
            entries.map(({ productId, ...input }) => ({
                ...validateInput(stockQuantitySchema, input),
                eventId,
                productId,
                kind: "brought",
            })),
        ),
    );

export const setBroughtCount = (database, { eventId, ...entry }) =>
    setBroughtCounts(database, { eventId, entries: [entry] });

export const addStock = (database, { eventId, productId, ...input }) =>
    database.runTransaction(transaction => {
        const { quantity, note } = validateInput(additionSchema, input);
        return insertMovements(transaction, [
            { eventId, productId, kind: "added", quantity, note },
        ]);
    });

export const insertAdjustment = (transaction, { eventId, productId, ...input }) => {
    const { sign, quantity, note } = validateInput(adjustmentSchema, input);
    return insertMovements(transaction, [
        {
            eventId,
            productId,
            kind: "adjust",
            quantity: sign * quantity,
            note,
        },
    ]);
};

/** Changes the remaining count by `sign` × `quantity`, with the reason in `note`. */
export const adjustStock = (database, adjustment) =>
    database.runTransaction(transaction => insertAdjustment(transaction, adjustment));
