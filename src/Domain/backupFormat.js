import attempt from "lodash/attempt";
import isError from "lodash/isError";
import memoize from "lodash/memoize";
import pick from "lodash/pick";
import truncate from "lodash/truncate";
import { DEFAULT_SETTINGS } from "../Config/defaults";
import { MAX_BACKUP_BYTES } from "../Config/limits";
import { BACKUP_FIELDS, isTimestamp } from "./backupFields";
import { DomainError } from "./DomainError";
import { sanitizeText } from "./parsing";
import { parseStoredSettings } from "./settings";

const BACKUP_FORMAT = "hanpucho-backup";
const BACKUP_VERSION = 1;
const REQUIRED_ARRAY_NAMES = ["events", "products", "stockMovements", "sales", "saleLines"];

export const BACKUP_ARRAY_NAMES = Object.keys(BACKUP_FIELDS);

/** `cause` is "notBackup", "damaged", "newerVersion", "tooLarge" or "unreadable". */
export const createRefusal = (cause, message) =>
    new DomainError("BACKUP_REFUSED", message, { cause });

export const createDamageError = message => createRefusal("damaged", message);

/** Formats a value of the file for an error message. */
export const describeValue = value => truncate(String(JSON.stringify(value)), { length: 200 });

export const serializeBackup = (snapshot, exportedAt) =>
    JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, ...snapshot });

export const assertBackupSize = byteCount => {
    if (byteCount > MAX_BACKUP_BYTES) {
        throw createRefusal(
            "tooLarge",
            `the file has ${byteCount} bytes, expected at most ${MAX_BACKUP_BYTES}`,
        );
    }
};

const parseJson = text => {
    // trimStart also removes a byte-order mark.
    const backup = attempt(JSON.parse, text.trimStart());
    if (isError(backup) && text.includes(BACKUP_FORMAT)) {
        throw createDamageError(`the file is not valid JSON: ${backup.message}`);
    }
    if (backup?.format !== BACKUP_FORMAT) {
        throw createRefusal("notBackup", `the file is not JSON with format "${BACKUP_FORMAT}"`);
    }
    if (backup.version !== BACKUP_VERSION) {
        const isNewer = Number.isInteger(backup.version) && backup.version > BACKUP_VERSION;
        throw createRefusal(
            isNewer ? "newerVersion" : "damaged",
            `version is ${describeValue(backup.version)}, expected ${BACKUP_VERSION}`,
        );
    }
    return backup;
};

const getArray = (backup, arrayName) => {
    const records = backup[arrayName] ?? (REQUIRED_ARRAY_NAMES.includes(arrayName) ? null : []);
    if (!Array.isArray(records)) {
        throw createDamageError(`${arrayName} is ${describeValue(records)}, expected an array`);
    }
    return records;
};

/** Checks the top level of a backup file. parseBackupRecords checks the contents of `arrays`. */
export const parseBackupEnvelope = text => {
    const backup = parseJson(text);
    const settings = parseStoredSettings(JSON.stringify(backup.settings));
    if (settings === null) {
        throw createDamageError("settings is missing or has an invalid value");
    }
    if (!isTimestamp(backup.exportedAt)) {
        throw createDamageError(
            `exportedAt is ${describeValue(backup.exportedAt)}, expected a timestamp`,
        );
    }
    return {
        exportedAt: backup.exportedAt,
        settings: pick(settings, Object.keys(DEFAULT_SETTINGS)),
        arrays: Object.fromEntries(BACKUP_ARRAY_NAMES.map(name => [name, getArray(backup, name)])),
    };
};

/** Returns `records` with their defaults filled in and without unknown keys, or throws. */
export const parseBackupRecords = (arrayName, records) => {
    const rules = Object.entries(BACKUP_FIELDS[arrayName]).map(([field, rule]) => ({
        field,
        ...rule,
    }));
    // A product's name recurs in thousands of sale lines.
    const parseText = memoize(text => sanitizeText(text) || null);

    return records.map(source => {
        const record = {};
        for (const { field, isValid, getDefault, isText } of rules) {
            const sourceValue = source?.[field] ?? getDefault?.(record);
            const value =
                isText && typeof sourceValue === "string" ? parseText(sourceValue) : sourceValue;
            if (!isValid(value)) {
                throw createDamageError(
                    `a record in ${arrayName} has an invalid ${field}: ${describeValue(value)}`,
                );
            }
            record[field] = value;
        }
        return record;
    });
};
