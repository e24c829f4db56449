import { openDatabase } from "../../src/Database/db";
import { migrateDatabase } from "../../src/Database/migrations";
import { createTestDatabase } from "../helpers/database";
import { createMonitoredSqlite } from "../helpers/monitoredSqlite";

const readSchema = async executor => ({
    version: (await executor.executeSql("PRAGMA user_version", []))[0].user_version,
    objects: await executor.executeSql("SELECT name, sql FROM sqlite_master", []),
});

test("a new database gets user_version 1", async () => {
    expect((await readSchema(await createTestDatabase())).version).toBe(1);
});

test("a current database is only read", async () => {
    const sqlite = createMonitoredSqlite();
    const database = await openDatabase(sqlite);
    sqlite.clearStatements();

    await migrateDatabase(database);

    expect(sqlite.statements).toEqual(["PRAGMA user_version"]);
});

test("a failure at any statement migrates nothing, and the next launch migrates", async () => {
    const referenceSqlite = createMonitoredSqlite();
    const referenceDatabase = await openDatabase(referenceSqlite);
    const statements = referenceSqlite.statements.filter(sql => sql !== "ROLLBACK");
    const expectedSchema = await readSchema(referenceDatabase);
    expect(statements).toContain("COMMIT");

    for (const statement of statements) {
        const sqlite = createMonitoredSqlite();
        sqlite.failOnce(sql => sql === statement);

        await expect(openDatabase(sqlite)).rejects.toThrow("disk I/O error");

        expect(await readSchema(await sqlite.openConnection())).toEqual({
            version: 0,
            objects: [],
        });
        expect(await readSchema(await openDatabase(sqlite))).toEqual(expectedSchema);
    }
});

test("a full disk migrates nothing", async () => {
    const sqlite = createMonitoredSqlite();
    const connection = await sqlite.openConnection();
    await connection.executeSql("PRAGMA max_page_count = 10", []);

    await expect(openDatabase(sqlite)).rejects.toMatchObject({ code: "DISK_FULL" });

    expect(await readSchema(connection)).toEqual({ version: 0, objects: [] });
});
