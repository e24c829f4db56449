import { openDatabase } from "../../../src/Database/db";
import { createBackupText } from "../../../src/Workflows/backup";
import { readBackup, restoreBackup } from "../../../src/Workflows/restore";
import { createFakeServices, createPickedDocument } from "../../fakes/services";
import { populateDatabase } from "../../helpers/populatedDatabase";

/** Returns the first argument of a workflow: fake services with an empty `database`. */
export const createWorkflowServices = async overrides => {
    const services = createFakeServices(overrides);
    return { ...services, database: await openDatabase(services.sqlite) };
};

/** Returns the parsed JSON of a backup of populateDatabase's records. */
export const createPopulatedBackup = async () => {
    const services = await createWorkflowServices();
    await populateDatabase(services.database);
    return JSON.parse(await createBackupText(services));
};

/** Picks, validates and restores the document `{ text, name, size }`. */
export const restoreDocument = async (services, pickedDocument) => {
    services.documentPicker.pickDocument.mockResolvedValueOnce(
        createPickedDocument(pickedDocument),
    );
    await restoreBackup(services, await readBackup(services, {}));
};
