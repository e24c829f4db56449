import { createFilter } from "./records";

// No total is stored: these aggregates compute them. A null `eventId` means all events.

/** A sale's local time as Unix seconds, for SQLite's date functions. */
export const LOCAL_SECONDS_SQL = "(sales.at / 1000 + sales.utc_offset_minutes * 60)";

/** Returns the stock entered per event and product. Only the last inserted "brought" counts. */
export const listMovementTotals = (executor, { eventId = null, productId = null }) => {
    const { condition, parameters } = createFilter({ eventId, productId });
    return executor.executeSql(
        `SELECT eventId, productId, IFNULL(brought.quantity, 0) AS broughtCount, addedCount, adjustedCount
        FROM (
            SELECT event_id AS eventId, product_id AS productId,
                MAX(CASE kind WHEN 'brought' THEN rowid END) AS broughtRowId,
                SUM(CASE kind WHEN 'added' THEN quantity ELSE 0 END) AS addedCount,
                SUM(CASE kind WHEN 'adjust' THEN quantity ELSE 0 END) AS adjustedCount
            FROM stock_movements WHERE ${condition} GROUP BY event_id, product_id
        ) LEFT JOIN stock_movements AS brought ON brought.rowid = broughtRowId`,
        parameters,
    );
};

/**
 * Returns the completed sales per event and product. `unitCount`, `freeCount` and `revenue` come
 * from the product's own lines. `inSetCount` counts its copies inside sets, and `inSetValue` prices
 * those of paid sets at the product's own price at the time of sale.
 */
export const listSaleTotals = (executor, { eventId }) => {
    const { condition, parameters } = createFilter({ eventId });
    // CROSS JOIN fixes the join order. One event starts from its sales, whatever the size of the
    // other tables; all events start from the set components, which are far fewer than the sales.
    const componentTables =
        eventId === null
            ? "sale_line_components AS component CROSS JOIN sale_lines AS line CROSS JOIN sales"
            : "sales CROSS JOIN sale_lines AS line CROSS JOIN sale_line_components AS component";
    return executor.executeSql(
        `SELECT eventId, productId, SUM(unitCount) AS unitCount, SUM(freeCount) AS freeCount,
            SUM(revenue) AS revenue, SUM(inSetCount) AS inSetCount, SUM(inSetValue) AS inSetValue
        FROM (
            SELECT event_id AS eventId, line.product_id AS productId, line.quantity AS unitCount,
                line.quantity * line.free AS freeCount, line.quantity * line.unit_price AS revenue,
                0 AS inSetCount, 0 AS inSetValue
            FROM sales CROSS JOIN sale_lines AS line ON line.sale_id = sales.id
            WHERE status = 'completed' AND ${condition}
            UNION ALL
            SELECT event_id, component.product_id, 0, 0, 0, line.quantity * component.quantity,
                line.quantity * component.quantity * component.unit_price * (1 - line.free)
            FROM ${componentTables}
            WHERE line.sale_id = sales.id AND component.sale_line_id = line.id
                AND status = 'completed' AND ${condition}
        ) GROUP BY eventId, productId`,
        [...parameters, ...parameters],
    );
};

/** Returns the completed sales per event and `epochHour`: local hours since 1970, ascending. */
export const listHourTotals = (executor, { eventId }) => {
    const { condition, parameters } = createFilter({ eventId });
    return executor.executeSql(
        `SELECT event_id AS eventId, ${LOCAL_SECONDS_SQL} / 3600 AS epochHour,
            COUNT(*) AS saleCount, SUM(total) AS revenue,
            SUM(payment_method = 'cashless') AS cashlessSaleCount,
            SUM(CASE payment_method WHEN 'cashless' THEN total ELSE 0 END) AS cashlessRevenue
        FROM sales WHERE status = 'completed' AND ${condition}
        GROUP BY epochHour, event_id ORDER BY epochHour, event_id`,
        parameters,
    );
};
