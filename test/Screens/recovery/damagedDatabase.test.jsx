import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import { listAutomaticBackups, writeAndPruneAutomaticBackups } from "../../../src/Workflows/backup";
import { createFakeSqlite } from "../../fakes/sqlite";
import { renderApp } from "../../helpers/app";
import { findAlert, findHeading, pressControl } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import { createCompletedSale, createStockedEvent } from "../../helpers/factories";
import { stubPickedDocument } from "../../helpers/files";
import { createMonitoredSqlite } from "../../helpers/monitoredSqlite";
import { openTab } from "../../helpers/navigation";
import { failNextStatement } from "../../helpers/writeFailures";
import { renderFailingApp } from "./support/launch";

let directory, path, services, database;

/** Overwrites the root page of the table or index `name` in the database file, and returns the file's bytes. */
const damageRootPage = async name => {
    const [{ page_size: pageSize }] = await database.executeSql("PRAGMA page_size");
    const [{ rootpage: pageNumber }] = await database.executeSql(
        "SELECT rootpage FROM sqlite_master WHERE name = ?",
        [name],
    );
    await database.close();
    const bytes = readFileSync(path).fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize);
    writeFileSync(path, bytes);
    return bytes;
};

const findRecoveryHeading = () => findHeading("Your data could not be opened");

const restoreAutomaticBackup = async () => {
    await pressControl(/When an event closed/);
    await pressControl("Replace data");
};

beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), "hanpucho-"));
    path = join(directory, "test.db");
    const sqlite = createMonitoredSqlite(createFakeSqlite({ path }));
    ({ services, database } = await createTestDevice({ sqlite }));
    const { event, product } = await createStockedEvent({ database });
    await createCompletedSale(database, { event, product, quantity: 2 });
    await writeAndPruneAutomaticBackups({ ...services, database }, { trigger: "eventClosed" });
});

afterEach(() => rmSync(directory, { recursive: true }));

test.each(["app_state", "products"])(
    "a damaged page of %s leads to the recovery screen",
    async tableName => {
        await damageRootPage(tableName);

        await renderFailingApp(services);

        expect(await findRecoveryHeading()).toBeOnTheScreen();
    },
);

test("a damaged page that a later screen reads leads to the recovery screen", async () => {
    await damageRootPage("expenses_by_event");
    await renderApp(services);

    await openTab("Stats");

    expect(await findRecoveryHeading()).toBeOnTheScreen();
});

test("restoring an automatic backup brings the sales back", async () => {
    await damageRootPage("products");
    await renderFailingApp(services);

    await restoreAutomaticBackup();

    await openTab("Stats");
    expect(await screen.findByLabelText("Gross total ¥1,000")).toBeOnTheScreen();
});

test("the restore renames the unreadable file and saves no automatic backup", async () => {
    const damagedBytes = await damageRootPage("app_state");
    await renderFailingApp(services);

    await restoreAutomaticBackup();

    await openTab("Settings");
    const renamedFileName = readdirSync(directory).find(name => name.includes("unreadable"));
    expect(readFileSync(join(directory, renamedFileName)).equals(damagedBytes)).toBe(true);
    expect(await listAutomaticBackups(services)).toHaveLength(1);
});

test("a refused file leaves the database file where it is", async () => {
    await damageRootPage("app_state");
    stubPickedDocument(services, { text: "{}" });
    await renderFailingApp(services);

    await pressControl(/Choose a backup file/);

    expect(await findHeading("File not recognised")).toBeOnTheScreen();
    expect(readdirSync(directory)).toEqual(["test.db"]);
});

describe("when the restore fails", () => {
    beforeEach(async () => {
        await damageRootPage("app_state");
        await renderFailingApp(services);
        failNextStatement(services, "INSERT INTO sales");
        await restoreAutomaticBackup();
    });

    test("the screen says so", async () => {
        expect(
            await findAlert(/^The backup could not be restored\. Your data has not changed/),
        ).toBeOnTheScreen();
    });

    test("a second attempt brings the sales back", async () => {
        await pressControl("Replace data");

        await openTab("Stats");
        expect(await screen.findByLabelText("Gross total ¥1,000")).toBeOnTheScreen();
    });
});
