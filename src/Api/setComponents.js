import { DomainError } from "../Domain/DomainError";
import { getRecord, insertRecords } from "./records";
import { RECORD_TYPES } from "./recordTypes";

/** Returns `{ id, name, componentCount }` for each set that contains the product. */
export const listContainingSets = (executor, productId) =>
    executor.executeSql(
        `SELECT id, name,
            (SELECT COUNT(*) FROM set_components WHERE set_id = products.id) AS componentCount
        FROM products
        WHERE id IN (SELECT set_id FROM set_components WHERE product_id = ?)
        ORDER BY sort_order`,
        [productId],
    );

export const replaceSetComponents = async (transaction, { setId, components }) => {
    for (const { productId } of components) {
        const { kind } = await getRecord(transaction, RECORD_TYPES.products, productId);
        if (kind !== "single") {
            throw new DomainError(
                "NESTED_SET",
                `replaceSetComponents: component ${productId} has kind "${kind}", expected "single"`,
            );
        }
    }
    await transaction.executeSql("DELETE FROM set_components WHERE set_id = ?", [setId]);
    await insertRecords(
        transaction,
        RECORD_TYPES.setComponents,
        components.map(component => ({ ...component, setId })),
    );
};

export const archiveEmptySets = transaction =>
    transaction.executeSql(
        `UPDATE products SET archived = 1
        WHERE kind = 'set' AND id NOT IN (SELECT set_id FROM set_components)`,
    );
