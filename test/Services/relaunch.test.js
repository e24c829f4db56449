import once from "lodash/once";
import { getRecordCounts, restoreSnapshot } from "../../src/Api/backup";
import { launchApp } from "../../src/Workflows/launch";
import { parseBackupText } from "../../src/Workflows/restore";
import { createAndroidSqlite } from "../fakes/androidSqlite";
import { createFakeServices } from "../fakes/services";
import backup from "../fixtures/backup-v1.json";

// Android re-creates the activity in the same JavaScript runtime, which calls launchApp again.

test("a second launch lets a running transaction commit", async () => {
    const services = createFakeServices({ sqlite: createAndroidSqlite() });
    const { database } = await launchApp(services, {});
    const { snapshot } = await parseBackupText(JSON.stringify(backup));
    const relaunchOnce = once(() => launchApp(services, {}));

    await restoreSnapshot(database, { snapshot, onProgress: relaunchOnce });

    const { database: newDatabase } = await relaunchOnce();
    expect(await getRecordCounts(newDatabase)).toMatchObject({ sales: 18 });
});

test("the first launch's database sends no statement after a second launch", async () => {
    const services = createFakeServices({ sqlite: createAndroidSqlite() });
    const { database } = await launchApp(services, {});

    await launchApp(services, {});

    await expect(database.executeSql("SELECT 1")).rejects.toThrow("is closed");
});
