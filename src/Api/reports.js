import { buildProductHistory } from "../Domain/productHistory";
import { buildAllEventsReport, buildEventReport } from "../Domain/report";
import { getEvent, listEvents } from "./events";
import { listRecords } from "./records";
import { RECORD_TYPES } from "./recordTypes";
import { hasSales } from "./sales";
import { readStockTotals } from "./stock";
import { listHourTotals, listMovementTotals } from "./totals";

/**
 * Returns the one report object that Stats, the close-out, the text and the PDF all render.
 * A null `eventId` means all events.
 */
export const getReport = (database, eventId) =>
    database.runExclusive(async executor => {
        const listEventRecords = recordType => listRecords(executor, recordType, { eventId });
        const totals = {
            ...(await readStockTotals(executor, eventId)),
            hourTotals: await listHourTotals(executor, { eventId }),
            expenses: await listEventRecords(RECORD_TYPES.expenses),
            hasSales: await hasSales(executor, eventId),
        };
        if (eventId === null) {
            return buildAllEventsReport({ ...totals, events: await listEvents(executor) });
        }
        return buildEventReport({
            ...totals,
            event: await getEvent(executor, eventId),
            cashMovements: await listEventRecords(RECORD_TYPES.cashMovements),
            cashCounts: await listEventRecords(RECORD_TYPES.cashCounts),
            stockCounts: await listEventRecords(RECORD_TYPES.stockCounts),
        });
    });

/** Returns the product's completed sales, alone or inside a set, in insertion order. */
const listProductSales = (executor, productId) =>
    executor.executeSql(
        `SELECT event_id AS eventId, at, utc_offset_minutes AS utcOffsetMinutes, quantity
        FROM (
            SELECT sale_id, quantity FROM sale_lines WHERE product_id = ?
            UNION ALL
            SELECT line.sale_id, line.quantity * component.quantity
            FROM sale_line_components AS component
                CROSS JOIN sale_lines AS line ON line.id = component.sale_line_id
            WHERE component.product_id = ?
        ) CROSS JOIN sales ON sales.id = sale_id
        WHERE status = 'completed' ORDER BY sales.rowid`,
        [productId, productId],
    );

/** Returns the product's result in each event where it was stocked or sold, the latest first. */
export const getProductHistory = (database, productId) =>
    database.runExclusive(async executor =>
        buildProductHistory({
            events: await listEvents(executor),
            movementTotals: await listMovementTotals(executor, { productId }),
            sales: await listProductSales(executor, productId),
        }),
    );
