import chunk from "lodash/chunk";
import noop from "lodash/noop";
import { EMPTY_CART } from "../Domain/cart";
import { getAppState, updateAppState } from "./appState";
import { saveCart } from "./cart";
import { countRecords, insertRecords, listRecordsByClause, listRowIdRanges } from "./records";
import { RECORD_TYPES } from "./recordTypes";
import { getSettings, saveSettings } from "./settings";

// A snapshot has `settings` and one array per key of RECORD_TYPES. Progress runs from 0 to 1.

const TYPE_NAMES = Object.keys(RECORD_TYPES);

/** Reads everything that the user entered, except the cart, with no write in between. */
export const getSnapshot = (database, { onProgress = noop } = {}) =>
    database.runExclusive(async executor => {
        const snapshot = { settings: await getSettings(executor) };
        const pages = [];
        for (const typeName of TYPE_NAMES) {
            const ranges = await listRowIdRanges(executor, RECORD_TYPES[typeName]);
            pages.push(...ranges.map(range => ({ typeName, range })));
            snapshot[typeName] = [];
        }
        for (const [index, { typeName, range }] of pages.entries()) {
            const clause = "WHERE rowid BETWEEN ? AND ? ORDER BY rowid";
            snapshot[typeName].push(
                ...(await listRecordsByClause(executor, RECORD_TYPES[typeName], clause, range)),
            );
            onProgress((index + 1) / pages.length);
        }
        return snapshot;
    });

/** Replaces all stored data with a validated `snapshot` and clears the cart, in one transaction. */
export const restoreSnapshot = (database, { snapshot, onProgress = noop }) =>
    database.runTransaction(async transaction => {
        for (const { table } of Object.values(RECORD_TYPES).reverse()) {
            await transaction.executeSql(`DELETE FROM ${table}`);
        }
        const pages = Object.entries(RECORD_TYPES).flatMap(([typeName, recordType]) =>
            chunk(snapshot[typeName], recordType.pageSize).map(records => ({
                recordType,
                records,
            })),
        );
        for (const [index, { recordType, records }] of pages.entries()) {
            await insertRecords(transaction, recordType, records);
            onProgress((index + 1) / pages.length);
        }
        await saveSettings(transaction, snapshot.settings);
        await saveCart(transaction, EMPTY_CART);
    });

export const getRecordCounts = database =>
    database.runExclusive(async executor => ({
        events: await countRecords(executor, RECORD_TYPES.events),
        products: await countRecords(executor, RECORD_TYPES.products),
        sales: await countRecords(executor, RECORD_TYPES.sales),
    }));

export const getLastBackupTime = async database => (await getAppState(database)).lastBackupAt;

export const setLastBackupTime = (database, lastBackupAt) =>
    updateAppState(database, { lastBackupAt });
