import { DomainError } from "../Domain/DomainError";
import { SCHEMA_VERSION_1 } from "./schemaVersion1";

/** The statements at index n upgrade user_version n to n + 1. Never edit a released entry. */
const MIGRATIONS = [SCHEMA_VERSION_1];

/** Applies every pending migration in one transaction. */
export const migrateDatabase = async database => {
    const [{ user_version: storedVersion }] = await database.executeSql("PRAGMA user_version");
    if (storedVersion > MIGRATIONS.length) {
        throw new DomainError(
            "DATABASE_TOO_NEW",
            `migrateDatabase: user_version is ${storedVersion}, expected at most ${MIGRATIONS.length}`,
        );
    }
    if (storedVersion === MIGRATIONS.length) {
        return;
    }
    await database.runTransaction(async transaction => {
        for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
            await transaction.executeSql(statement);
        }
        await transaction.executeSql(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
};
