import chunk from "lodash/chunk";
import snakeCase from "lodash/snakeCase";
import { DomainError } from "../Domain/DomainError";

// In the Api, `executor` is either the database or the argument of one of its callbacks.
// get* returns one value, find* one value or null, and list* an array. read* sends several
// statements, so it must run inside a runExclusive or runTransaction callback.

export const MAX_SQL_VARIABLE_COUNT = 999;

const convertToSqlValue = value => (typeof value === "boolean" ? Number(value) : value);

export const createPlaceholders = values => values.map(() => "?").join(", ");

/** Builds an equality condition from `{ field: value }`. A null value matches every row. */
export const createFilter = valuesByField => {
    const entries = Object.entries(valuesByField).filter(([, value]) => value !== null);
    return {
        condition: entries.map(([field]) => `${snakeCase(field)} = ?`).join(" AND ") || "1",
        parameters: entries.map(([, value]) => value),
    };
};

/** Converts the 0 and 1 in the boolean fields of `rows` in place, and returns `rows`. */
export const decodeRows = ({ booleanFields }, rows) => {
    for (const field of booleanFields) {
        for (const row of rows) {
            row[field] = row[field] === 1;
        }
    }
    return rows;
};

export const listRecordsByClause = async (executor, recordType, clause, parameters) => {
    const sql = `SELECT ${recordType.selectList} FROM ${recordType.table} ${clause}`;
    return decodeRows(recordType, await executor.executeSql(sql, parameters));
};

/** Returns the records that match `valuesByField` (see createFilter), in insertion order. */
export const listRecords = (executor, recordType, valuesByField = {}) => {
    const { condition, parameters } = createFilter(valuesByField);
    return listRecordsByClause(
        executor,
        recordType,
        `WHERE ${condition} ORDER BY rowid`,
        parameters,
    );
};

export const getRecord = async (executor, recordType, id) => {
    const [record] = await listRecordsByClause(executor, recordType, "WHERE id = ?", [id]);
    if (record === undefined) {
        throw new DomainError("NOT_FOUND", `getRecord: ${recordType.table} has no id ${id}`);
    }
    return record;
};

export const countRecords = async (executor, { table }, valuesByField = {}) => {
    const { condition, parameters } = createFilter(valuesByField);
    const sql = `SELECT COUNT(*) AS recordCount FROM ${table} WHERE ${condition}`;
    const [{ recordCount }] = await executor.executeSql(sql, parameters);
    return recordCount;
};

export const hasRecords = async (executor, { table }, valuesByField = {}) => {
    const { condition, parameters } = createFilter(valuesByField);
    const sql = `SELECT 1 FROM ${table} WHERE ${condition} LIMIT 1`;
    return (await executor.executeSql(sql, parameters)).length > 0;
};

/** Inserts `records` in as few statements as SQLite's variable limit allows. */
export const insertRecords = async (executor, { table, fields, columnList }, records) => {
    const rowPlaceholders = `(${createPlaceholders(fields)})`;
    for (const batch of chunk(records, Math.floor(MAX_SQL_VARIABLE_COUNT / fields.length))) {
        await executor.executeSql(
            `INSERT INTO ${table} (${columnList}) VALUES ${batch.map(() => rowPlaceholders).join(", ")}`,
            batch.flatMap(record => fields.map(field => convertToSqlValue(record[field]))),
        );
    }
};

export const updateRecord = async (executor, { table }, id, changes) => {
    const assignments = Object.keys(changes).map(field => `${snakeCase(field)} = ?`);
    await executor.executeSql(`UPDATE ${table} SET ${assignments.join(", ")} WHERE id = ?`, [
        ...Object.values(changes).map(convertToSqlValue),
        id,
    ]);
};

/** Splits a table into `[firstRowId, lastRowId]` ranges of at most `pageSize` matching rows. */
export const listRowIdRanges = async (executor, { table, pageSize }, valuesByField = {}) => {
    const { condition, parameters } = createFilter(valuesByField);
    const [{ minRowId, maxRowId }] = await executor.executeSql(
        `SELECT IFNULL(MIN(rowid), 1) AS minRowId, IFNULL(MAX(rowid), 0) AS maxRowId
        FROM ${table} WHERE ${condition}`,
        parameters,
    );
    const ranges = [];
    for (let firstRowId = minRowId; firstRowId <= maxRowId; firstRowId += pageSize) {
        ranges.push([firstRowId, firstRowId + pageSize - 1]);
    }
    return ranges;
};
