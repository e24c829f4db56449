import { assertBackupSize } from "../../src/Domain/backupFormat";
import { readBackup } from "../../src/Workflows/restore";
import { createFakeServices } from "../fakes/services";

test("readBackup keeps the cause of a refusal from readText", async () => {
    const services = createFakeServices();
    services.documentPicker.pickDocument.mockResolvedValueOnce({
        size: null,
        readText: async () => assertBackupSize(100_000_000),
    });

    const result = readBackup(services, {});

    await expect(result).rejects.toMatchObject({ details: { cause: "tooLarge" } });
});
