import { readBackup, restoreBackup } from "../../../src/Workflows/restore";
import { createTestDevice } from "../../helpers/devices";
import { stubPickedDocument } from "../../helpers/files";

/** Returns the first argument of a workflow: fake services with an empty `database`. */
export const createWorkflowServices = async overrides => {
    const { services, database } = await createTestDevice(overrides);
    return { ...services, database };
};

/** Picks, validates and restores the document `{ text, name, size }`. */
export const restoreDocument = async (services, pickedDocument) => {
    stubPickedDocument(services, pickedDocument);
    await restoreBackup(services, await readBackup(services, {}));
};
