import chunk from "lodash/chunk";
import difference from "lodash/difference";
import { v4 as createUuid } from "uuid";
import { groupBy } from "../Domain/collections";
import { DomainError } from "../Domain/DomainError";
import { productSchema } from "../Domain/products";
import { validateInput } from "../Domain/validation";
import { pruneCart } from "./cart";
import { replaceCover } from "./covers";
import {
    decodeRows,
    getRecord,
    hasRecords,
    insertRecords,
    listRecords,
    MAX_SQL_VARIABLE_COUNT,
    updateRecord,
} from "./records";
import { RECORD_TYPES } from "./recordTypes";
import { archiveEmptySets, listContainingSets, replaceSetComponents } from "./setComponents";

const PRODUCTS = RECORD_TYPES.products;
/** Each product binds two variables. */
const REORDER_BATCH_SIZE = Math.floor(MAX_SQL_VARIABLE_COUNT / 2);

export const getProduct = (executor, productId) => getRecord(executor, PRODUCTS, productId);

/** Returns every product in catalogue order, with its `coverId` and its set `components`. */
export const readProducts = async executor => {
    const rows = await executor.executeSql(
        `SELECT ${PRODUCTS.selectList}, covers.id AS coverId
        FROM products LEFT JOIN covers ON covers.product_id = products.id
        ORDER BY products.sort_order, products.rowid`,
    );
    const components = await listRecords(executor, RECORD_TYPES.setComponents);
    const componentsBySetId = groupBy(components, component => component.setId);
    return decodeRows(PRODUCTS, rows).map(product => ({
        ...product,
        components: (componentsBySetId.get(product.id) ?? []).map(({ productId, quantity }) => ({
            productId,
            quantity,
        })),
    }));
};

export const listProducts = database => database.runExclusive(readProducts);

/** `hasSales` includes voided sales and sales inside a set. */
const readProductUsage = async (executor, productId) => ({
    hasSales:
        (await hasRecords(executor, RECORD_TYPES.saleLines, { productId })) ||
        (await hasRecords(executor, RECORD_TYPES.saleLineComponents, { productId })),
    hasMovements: await hasRecords(executor, RECORD_TYPES.stockMovements, { productId }),
    containingSets: await listContainingSets(executor, productId),
});

export const getProductUsage = (database, productId) =>
    database.runExclusive(executor => readProductUsage(executor, productId));

/** Throws unless each of `productIds` is a single product: a set has no stock of its own. */
export const assertSingleProducts = async (executor, productIds) => {
    const rows = await executor.executeSql("SELECT id FROM products WHERE kind = 'single'");
    const [otherId] = difference(
        productIds,
        rows.map(row => row.id),
    );
    if (otherId !== undefined) {
        const { kind } = await getProduct(executor, otherId);
        throw new DomainError(
            "SET_HAS_NO_STOCK",
            `assertSingleProducts: product ${otherId} has kind "${kind}", expected "single"`,
        );
    }
};

/** Adds a product at the end of the catalogue. */
export const createProduct = (database, { coverDataUri = null, ...input }) =>
    database.runTransaction(async transaction => {
        const { components, ...fields } = validateInput(productSchema, input);
        const [{ sortOrder }] = await transaction.executeSql(
            "SELECT IFNULL(MAX(sort_order) + 1, 0) AS sortOrder FROM products",
        );
        const product = {
            ...fields,
            id: createUuid(),
            sortOrder,
            archived: false,
            createdAt: Date.now(),
        };
        await insertRecords(transaction, PRODUCTS, [product]);
        await replaceSetComponents(transaction, { setId: product.id, components });
        await replaceCover(transaction, { productId: product.id, dataUri: coverDataUri });
        return product;
    });

const prepareKindChange = async (transaction, productId) => {
    const { hasSales, hasMovements, containingSets } = await readProductUsage(
        transaction,
        productId,
    );
    if (hasSales || hasMovements) {
        throw new DomainError(
            "PRODUCT_KIND_LOCKED",
            `updateProduct: product ${productId} has movements or sales, so its kind cannot change`,
        );
    }
    if (containingSets.length > 0) {
        throw new DomainError(
            "NESTED_SET",
            `updateProduct: product ${productId} is a component of set ${containingSets[0].id}`,
        );
    }
    await transaction.executeSql("DELETE FROM consignments WHERE product_id = ?", [productId]);
    await transaction.executeSql("DELETE FROM stock_counts WHERE product_id = ?", [productId]);
};

/** Changes the given fields. `coverDataUri`: a string replaces the cover, null removes it. */
export const updateProduct = (database, { productId, coverDataUri, ...changes }) =>
    database.runTransaction(async transaction => {
        const product = await getProduct(transaction, productId);
        const { components, ...fields } = validateInput(productSchema, {
            ...product,
            components: await listRecords(transaction, RECORD_TYPES.setComponents, {
                setId: productId,
            }),
            ...changes,
        });
        if (fields.kind !== product.kind) {
            await prepareKindChange(transaction, productId);
        }
        await updateRecord(transaction, PRODUCTS, productId, fields);
        await replaceSetComponents(transaction, { setId: productId, components });
        if (coverDataUri !== undefined) {
            await replaceCover(transaction, { productId, dataUri: coverDataUri });
        }
    });

/** Puts `productIds` first, in that order. The other products follow in their current order. */
export const reorderProducts = (database, productIds) =>
    database.runTransaction(async transaction => {
        const rows = await transaction.executeSql(
            "SELECT id FROM products ORDER BY sort_order, rowid",
        );
        const orderedIds = new Set([...productIds, ...rows.map(row => row.id)]);
        const idOrderPairs = Array.from(orderedIds, (id, sortOrder) => [id, sortOrder]);
        for (const batch of chunk(idOrderPairs, REORDER_BATCH_SIZE)) {
            const cases = batch.map(() => "WHEN ? THEN ?").join(" ");
            await transaction.executeSql(
                `UPDATE products SET sort_order = CASE id ${cases} ELSE sort_order END`,
                batch.flat(),
            );
        }
    });

export const archiveProduct = (database, productId) =>
    database.runTransaction(async transaction => {
        await updateRecord(transaction, PRODUCTS, productId, { archived: true });
        await pruneCart(transaction);
    });

export const unarchiveProduct = (database, productId) =>
    database.runExclusive(async executor => {
        const { kind } = await getProduct(executor, productId);
        if (
            kind === "set" &&
            !(await hasRecords(executor, RECORD_TYPES.setComponents, { setId: productId }))
        ) {
            throw new DomainError(
                "SET_EMPTY",
                `unarchiveProduct: set ${productId} has no components`,
            );
        }
        await updateRecord(executor, PRODUCTS, productId, { archived: false });
    });

/**
 * Deletes a product that has no sales, with its movements. A set that it leaves empty is archived.
 */
export const deleteProduct = (database, productId) =>
    database.runTransaction(async transaction => {
        if ((await readProductUsage(transaction, productId)).hasSales) {
            throw new DomainError(
                "PRODUCT_HAS_SALES",
                `deleteProduct: product ${productId} has sale lines`,
            );
        }
        await transaction.executeSql("DELETE FROM products WHERE id = ?", [productId]);
        await archiveEmptySets(transaction);
        await pruneCart(transaction);
    });
