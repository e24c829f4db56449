import { groupBy, indexBy } from "../Domain/collections";
import { voidSchema } from "../Domain/sales";
import { validateInput } from "../Domain/validation";
import { getEvent } from "./events";
import { readProducts } from "./products";
import { getRecord, hasRecords, listRecords, updateRecord } from "./records";
import { RECORD_TYPES } from "./recordTypes";

const SALES = RECORD_TYPES.sales;
/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

/** A voided sale counts. A null `eventId` means all events. */
export const hasSales = (executor, eventId) => hasRecords(executor, SALES, { eventId });

/**
 * Returns the event's sales, the latest first and at most `limit`, with `lines` of
 * `{ name, quantity }`.
 */
export const listSales = async (database, { eventId, limit = NO_LIMIT }) => {
    const rows = await database.executeSql(
        `SELECT sales.id AS id, at, utc_offset_minutes AS utcOffsetMinutes, total, status,
            payment_method AS paymentMethod, name_snapshot AS name, quantity
        FROM sales CROSS JOIN sale_lines ON sale_lines.sale_id = sales.id
        WHERE sales.rowid IN (
            SELECT rowid FROM sales WHERE event_id = ? ORDER BY rowid DESC LIMIT CAST(? AS INTEGER)
        )
        ORDER BY sales.rowid DESC, sale_lines.rowid`,
        [eventId, limit],
    );
    return Array.from(groupBy(rows, row => row.id).values(), saleRows => {
        const { id, at, utcOffsetMinutes, total, status, paymentMethod } = saleRows[0];
        const lines = saleRows.map(({ name, quantity }) => ({ name, quantity }));
        return { id, at, utcOffsetMinutes, total, status, paymentMethod, lines };
    });
};

/** Returns the sale with its `event` and its `lines`, each with its current `product`. */
export const readSale = async (executor, saleId) => {
    const sale = await getRecord(executor, SALES, saleId);
    const lines = await listRecords(executor, RECORD_TYPES.saleLines, { saleId });
    const productsById = indexBy(await readProducts(executor), product => product.id);
    return {
        ...sale,
        event: await getEvent(executor, sale.eventId),
        lines: lines.map(line => ({ ...line, product: productsById.get(line.productId) })),
    };
};

export const getSale = (database, saleId) =>
    database.runExclusive(executor => readSale(executor, saleId));

/** Voiding a voided sale changes nothing. */
export const voidSale = async (executor, { saleId, ...input }) => {
    const { reason } = validateInput(voidSchema, input);
    await executor.executeSql(
        `UPDATE sales SET status = 'voided', voided_at = ?, void_reason = ?
        WHERE id = ? AND status = 'completed'`,
        [Date.now(), reason, saleId],
    );
};

/** Corrects the method only. The received amount and the change stay as they were entered. */
export const setPaymentMethod = (database, { saleId, paymentMethod }) =>
    updateRecord(database, SALES, saleId, { paymentMethod });
