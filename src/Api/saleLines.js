import { createFilter, listRowIdRanges } from "./records";
import { RECORD_TYPES } from "./recordTypes";
import { LOCAL_SECONDS_SQL } from "./totals";

// An export row is one sale line with the ten CSV columns. A null `eventId` means all events.

const listExportRows = (executor, { condition, parameters }, limitClause = "") =>
    executor.executeSql(
        `SELECT events.name AS event,
            date(${LOCAL_SECONDS_SQL}, 'unixepoch') AS date,
            time(${LOCAL_SECONDS_SQL}, 'unixepoch') AS time,
            sales.id AS saleId, name_snapshot AS item, unit_price AS unitPrice, quantity,
            CASE free WHEN 1 THEN 'true' ELSE 'false' END AS free,
            CASE sales.status WHEN 'completed' THEN unit_price * quantity ELSE 0 END AS lineTotal,
            sales.status AS status
        FROM sales
            CROSS JOIN events ON events.id = sales.event_id
            CROSS JOIN sale_lines ON sale_lines.sale_id = sales.id
        WHERE ${condition}
        ORDER BY sales.rowid, sale_lines.rowid ${limitClause}`,
        parameters,
    );

/** Returns the first `limit` export rows, and the `rowCount` of the whole export. */
export const getExportRowPreview = (database, { eventId, limit }) =>
    database.runExclusive(async executor => {
        const { condition, parameters } = createFilter({ eventId });
        const [{ rowCount }] = await executor.executeSql(
            `SELECT COUNT(*) AS rowCount
            FROM sales CROSS JOIN sale_lines ON sale_lines.sale_id = sales.id WHERE ${condition}`,
            parameters,
        );
        const filter = { condition, parameters: [...parameters, limit] };
        return {
            rowCount,
            rows: await listExportRows(executor, filter, "LIMIT CAST(? AS INTEGER)"),
        };
    });

/** Calls `onPage(rows, progress)` for each page of one snapshot, the oldest sale first. */
export const forEachExportPage = (database, { eventId, onPage }) =>
    database.runExclusive(async executor => {
        const { condition, parameters } = createFilter({ eventId });
        const ranges = await listRowIdRanges(executor, RECORD_TYPES.sales, { eventId });
        for (const [index, range] of ranges.entries()) {
            const rows = await listExportRows(executor, {
                condition: `${condition} AND sales.rowid BETWEEN ? AND ?`,
                parameters: [...parameters, ...range],
            });
            onPage(rows, (index + 1) / ranges.length);
        }
    });
