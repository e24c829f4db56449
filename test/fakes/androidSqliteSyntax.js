import { setFlagsFromString } from "node:v8";
import noop from "lodash/noop";

// Without these two settings, V8 and Emscripten each print a notice whenever sql.js loads.
setFlagsFromString("--no-validate-asm");
global.Module = { printErr: noop };
const SQL = require("sql.js");

const SCHEMA_STATEMENT = /^\s*(CREATE|ALTER|DROP)\b/i;

// This release of sql.js is SQLite 3.8.7, older than that of any supported Android version.
const legacyDatabase = new SQL.Database();
const checkedStatements = new Set();

/**
 * Throws unless `sql` prepares on SQLite 3.8.7. A schema statement is also executed, once, so that
 * later statements find their tables.
 */
export const assertLegacySyntax = sql => {
    if (checkedStatements.has(sql)) {
        return;
    }
    try {
        if (SCHEMA_STATEMENT.test(sql)) {
            legacyDatabase.run(sql);
        } else {
            legacyDatabase.prepare(sql).free();
        }
    } catch (error) {
        throw new Error(`SQLite 3.8.7 cannot prepare "${sql}": ${error.message}`);
    }
    checkedStatements.add(sql);
};
