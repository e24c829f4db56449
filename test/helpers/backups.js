import { createBackupText, listAutomaticBackups } from "../../src/Workflows/backup";
import { createTestDatabase } from "./database";
import { populateDatabase } from "./populatedDatabase";

/** Returns the parsed JSON of a backup of populateDatabase's records. */
export const createPopulatedBackup = async () => {
    const database = await createTestDatabase();
    await populateDatabase(database);
    return JSON.parse(await createBackupText({ database }));
};

/** Returns the trigger of each automatic backup, the latest first. */
export const listBackupTriggers = async services =>
    (await listAutomaticBackups(services)).map(backup => backup.trigger);
