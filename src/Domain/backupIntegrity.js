import sumBy from "lodash/sumBy";
import without from "lodash/without";
import { MAX_TOTAL_COVER_BYTES } from "../Config/limits";
import { BACKUP_FIELDS } from "./backupFields";
import { BACKUP_ARRAY_NAMES, createDamageError, describeValue } from "./backupFormat";
import { getCashCountRange } from "./cash";
import { groupBy } from "./collections";
import { isIntegerInRange } from "./parsing";
import { calculateLineTotal } from "./sales";

/** The unique keys besides `id`. */
const UNIQUE_KEYS = {
    covers: ["productId"],
    setComponents: ["setId", "productId"],
    saleLineComponents: ["saleLineId", "productId"],
    consignments: ["eventId", "productId"],
    cashCounts: ["eventId", "denomination"],
    stockCounts: ["eventId", "productId"],
};

/** The rules between the fields of one record. */
const RECORD_RULES = {
    stockMovements: ({ kind, quantity }) => kind === "adjust" || quantity >= 0,
    sales: ({ total, received, change }) => change === received - total,
    saleLines: ({ free, unitPrice }) => !free || unitPrice === 0,
    cashMovements: ({ amount }) => amount !== 0,
    cashCounts: ({ denomination, quantity }) =>
        isIntegerInRange(quantity, getCashCountRange(denomination)),
};

const assertIntact = (isIntact, message) => {
    if (!isIntact) {
        throw createDamageError(message);
    }
};

/** The error message is `message`, followed by the first record for which `isValid` is false. */
const assertEveryRecord = (records, isValid, message) => {
    const invalidRecord = records.find(record => !isValid(record));
    if (invalidRecord !== undefined) {
        throw createDamageError(`${message}: ${describeValue(invalidRecord)}`);
    }
};

const assertUniqueKey = (records, getKey, message) => {
    const keys = new Set();
    for (const key of records.map(getKey)) {
        if (keys.has(key)) {
            throw createDamageError(`${message}: ${describeValue(key)}`);
        }
        keys.add(key);
    }
};

const collectIds = records => new Set(records.map(record => record.id));

const listArrayNamesWith = field => BACKUP_ARRAY_NAMES.filter(name => field in BACKUP_FIELDS[name]);

const assertUniqueKeys = snapshot => {
    for (const name of listArrayNamesWith("id")) {
        assertUniqueKey(snapshot[name], record => record.id, `${name} has a duplicate id`);
    }
    for (const [name, fields] of Object.entries(UNIQUE_KEYS)) {
        const getKey = record => fields.map(field => record[field]).join(" ");
        assertUniqueKey(snapshot[name], getKey, `${name} has a duplicate (${fields})`);
    }
};

const assertReferences = snapshot => {
    const { events, products, sales, saleLines } = snapshot;
    const setIds = collectIds(products.filter(product => product.kind === "set"));
    const idsByField = {
        eventId: collectIds(events),
        productId: collectIds(products),
        setId: setIds,
        saleId: collectIds(sales),
        saleLineId: collectIds(saleLines.filter(line => setIds.has(line.productId))),
    };
    for (const [field, ids] of Object.entries(idsByField)) {
        for (const name of listArrayNamesWith(field)) {
            assertEveryRecord(
                snapshot[name],
                record => ids.has(record[field]),
                `${name} has a dangling ${field}`,
            );
        }
    }
    // A set can be sold and have a cover, but it has no stock and is no component.
    for (const name of without(listArrayNamesWith("productId"), "saleLines", "covers")) {
        assertEveryRecord(
            snapshot[name],
            record => !setIds.has(record.productId),
            `${name} has the productId of a set`,
        );
    }
};

const assertRecordRules = snapshot => {
    for (const [name, isConsistent] of Object.entries(RECORD_RULES)) {
        assertEveryRecord(
            snapshot[name],
            isConsistent,
            `${name} has a record with contradictory fields`,
        );
    }
};

const assertSaleTotals = ({ sales, saleLines }) => {
    const linesBySaleId = groupBy(saleLines, line => line.saleId);
    const inconsistentSale = sales.find(
        ({ id, total }) =>
            !linesBySaleId.has(id) || sumBy(linesBySaleId.get(id), calculateLineTotal) !== total,
    );
    assertIntact(
        inconsistentSale === undefined,
        `the lines of sale ${inconsistentSale?.id} do not add up to its total`,
    );
};

/** Checks the rules between the records of a snapshot whose fields are already valid. */
export const assertBackupIntegrity = snapshot => {
    assertUniqueKeys(snapshot);
    assertReferences(snapshot);
    assertRecordRules(snapshot);
    assertSaleTotals(snapshot);
    assertIntact(
        snapshot.events.filter(event => event.status === "open").length <= 1,
        'more than one event has status "open"',
    );
    assertIntact(
        sumBy(snapshot.covers, cover => cover.dataUri.length) <= MAX_TOTAL_COVER_BYTES,
        `covers total more than ${MAX_TOTAL_COVER_BYTES} bytes`,
    );
};
