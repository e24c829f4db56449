import { consignmentSchema } from "../Domain/consignments";
import { validateInput } from "../Domain/validation";
import { assertSingleProducts } from "./products";

/** Returns the consignor names of all events, the most recently used first. */
export const listConsignorNames = async database => {
    const rows = await database.executeSql(
        `SELECT consignor_name AS consignorName FROM consignments
        GROUP BY consignor_name ORDER BY MAX(rowid) DESC`,
    );
    return rows.map(row => row.consignorName);
};

/** Marks a single product as a consignor's, for this event only. */
export const setConsignment = (database, { eventId, productId, ...input }) =>
    database.runExclusive(async executor => {
        const { consignorName } = validateInput(consignmentSchema, input);
        await assertSingleProducts(executor, [productId]);
        await executor.executeSql(
            `INSERT OR REPLACE INTO consignments (event_id, product_id, consignor_name)
            VALUES (?, ?, ?)`,
            [eventId, productId, consignorName],
        );
    });

export const deleteConsignment = async (database, { eventId, productId }) => {
    await database.executeSql("DELETE FROM consignments WHERE event_id = ? AND product_id = ?", [
        eventId,
        productId,
    ]);
};
