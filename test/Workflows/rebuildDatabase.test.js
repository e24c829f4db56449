import { getRecordCounts } from "../../src/Api/backup";
import { openDatabase } from "../../src/Database/db";
import { rebuildDatabase } from "../../src/Workflows/restore";
import { createPopulatedBackup } from "../helpers/backups";
import { createStockedEvent } from "../helpers/factories";
import { createMonitoredSqlite } from "../helpers/monitoredSqlite";
import { failNextStatement } from "../helpers/writeFailures";
import { createWorkflowServices } from "./support/services";

test("a failed rebuild puts the original database back", async () => {
    const services = await createWorkflowServices({ sqlite: createMonitoredSqlite() });
    await createStockedEvent({ database: services.database });
    const snapshot = await createPopulatedBackup();
    failNextStatement(services, "INSERT INTO sales");

    await expect(rebuildDatabase(services, { snapshot })).rejects.toThrow("disk I/O error");

    const database = await openDatabase(services.sqlite);
    expect(await getRecordCounts(database)).toEqual({ events: 1, products: 1, sales: 0 });
});
