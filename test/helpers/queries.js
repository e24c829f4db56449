import { getCartState } from "../../src/Api/cart";
import { listRecords } from "../../src/Api/records";
import { RECORD_TYPES } from "../../src/Api/recordTypes";
import { listStockLevels } from "../../src/Api/stock";

export const getStoredCart = async database => (await getCartState(database)).cart;

export const listStoredSales = database => listRecords(database, RECORD_TYPES.sales);

export const listStoredSaleLines = database => listRecords(database, RECORD_TYPES.saleLines);

export const getStockLevel = async (database, { event, product }) =>
    (await listStockLevels(database, event.id)).find(level => level.product.id === product.id);

export const getRemainingCount = async (database, { event, product }) =>
    (await getStockLevel(database, { event, product })).remainingCount;

/** Returns every row of every table, read without the Api. */
export const dumpTables = async executor => {
    const tables = await executor.executeSql("SELECT name FROM sqlite_master WHERE type = 'table'");
    const rowsByTable = {};
    for (const { name } of tables) {
        rowsByTable[name] = await executor.executeSql(`SELECT * FROM ${name} ORDER BY rowid`);
    }
    return rowsByTable;
};
