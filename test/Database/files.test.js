import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { getReport } from "../../src/Api/reports";
import { openDatabase } from "../../src/Database/db";
import { createFakeSqlite } from "../fakes/sqlite";
import { createCompletedSale, createStockedEvent, fillCart } from "../helpers/factories";
import { getStoredCart } from "../helpers/queries";

let directory, path, database, product;

const reopenDatabase = async () => {
    await database.close();
    database = await openDatabase(createFakeSqlite({ path }));
};

beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), "hanpucho-"));
    path = join(directory, "test.db");
    database = await openDatabase(createFakeSqlite({ path }));
    const stockedEvent = await createStockedEvent({ database });
    product = stockedEvent.product;
    await createCompletedSale(database, { event: stockedEvent.event, product, quantity: 2 });
});

afterEach(async () => {
    await database.close();
    rmSync(directory, { recursive: true });
});

test("a completed sale survives a restart", async () => {
    await reopenDatabase();

    expect((await getReport(database, null)).grossTotal).toBe(1000);
});

test("an unfinished cart survives a restart", async () => {
    await fillCart(database, { product, quantity: 3 });

    await reopenDatabase();

    expect((await getStoredCart(database)).lines).toMatchObject([{ quantity: 3 }]);
});

test("a database from a newer version is refused and left untouched", async () => {
    await database.executeSql("PRAGMA user_version = 999");
    const originalBytes = readFileSync(path);

    await expect(reopenDatabase()).rejects.toMatchObject({ code: "DATABASE_TOO_NEW" });

    expect(readFileSync(path).equals(originalBytes)).toBe(true);
});

test("a file that is not a database is refused and left untouched", async () => {
    const text = "not SQLite ".repeat(100);
    writeFileSync(path, text);

    await expect(reopenDatabase()).rejects.toMatchObject({ code: "DATABASE_CORRUPT" });

    expect(readFileSync(path, "utf8")).toBe(text);
});

test("a damaged page is reported as corruption", async () => {
    const [{ page_size: pageSize }] = await database.executeSql("PRAGMA page_size");
    const [{ rootpage: pageNumber }] = await database.executeSql(
        "SELECT rootpage FROM sqlite_master WHERE name = 'sales'",
    );
    writeFileSync(
        path,
        readFileSync(path).fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize),
    );

    await reopenDatabase();

    await expect(getReport(database, null)).rejects.toMatchObject({ code: "DATABASE_CORRUPT" });
});
