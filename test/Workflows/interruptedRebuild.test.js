import noop from "lodash/noop";
import once from "lodash/once";
import { getRecordCounts } from "../../src/Api/backup";
import { launchApp } from "../../src/Workflows/launch";
import { parseBackupText, rebuildDatabase } from "../../src/Workflows/restore";
import { createFakeServices } from "../fakes/services";
import backup from "../fixtures/backup-v1.json";
import { createMonitoredSqlite } from "../helpers/monitoredSqlite";

let services;
let snapshot;

beforeEach(async () => {
    services = createFakeServices({ sqlite: createMonitoredSqlite() });
    ({ snapshot } = await parseBackupText(JSON.stringify(backup)));
});

const isSaleInsert = sql => sql.startsWith("INSERT INTO sales");

/** Simulates a force-quit: a rebuild on its own SQLite service, whose sale INSERT never settles. */
const runInterruptedRebuild = async () => {
    const connection = await services.sqlite.openConnection();
    await new Promise((resolve, reject) => {
        const executeSql = (sql, parameters) => {
            if (isSaleInsert(sql)) {
                resolve();
                return new Promise(noop);
            }
            return connection.executeSql(sql, parameters);
        };
        const sqlite = { renameDatabaseFiles: noop, openConnection: async () => ({ executeSql }) };
        rebuildDatabase({ ...services, sqlite }, { snapshot }).catch(reject);
    });
};

const runFailingRebuild = async () => {
    services.sqlite.failOnce(isSaleInsert);
    await expect(rebuildDatabase(services, { snapshot })).rejects.toThrow("disk I/O error");
};

describe("after an interrupted rebuild", () => {
    beforeEach(runInterruptedRebuild);

    test("launchApp refuses the empty database", async () => {
        await expect(launchApp(services, {})).rejects.toMatchObject({ code: "DATABASE_CORRUPT" });
    });

    test("launchApp still refuses it when the next rebuild fails", async () => {
        await runFailingRebuild();

        await expect(launchApp(services, {})).rejects.toMatchObject({ code: "DATABASE_CORRUPT" });
    });

    test("launchApp opens the data of the next complete rebuild", async () => {
        await rebuildDatabase(services, { snapshot });

        const { database } = await launchApp(services, {});

        expect(await getRecordCounts(database)).toMatchObject({ sales: 18 });
    });
});

test("launchApp opens the original database after a failed rebuild", async () => {
    await rebuildDatabase(services, { snapshot });
    await runFailingRebuild();

    const { database } = await launchApp(services, {});

    expect(await getRecordCounts(database)).toMatchObject({ sales: 18 });
});

test("launchApp waits for a running rebuild", async () => {
    const launchOnce = once(() => launchApp(services, {}));

    await rebuildDatabase(services, { snapshot, onProgress: launchOnce });

    const { database } = await launchOnce();
    expect(await getRecordCounts(database)).toMatchObject({ sales: 18 });
});
