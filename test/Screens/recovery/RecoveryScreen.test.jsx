import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../fakes/services";
import { findButton, getButton, pressControl, queryButton } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import { createStockedEvent } from "../../helpers/factories";
import { createMonitoredSqlite } from "../../helpers/monitoredSqlite";
import { openTab } from "../../helpers/navigation";
import { dumpTables } from "../../helpers/queries";
import { renderFailingApp } from "./support/launch";

const queryRestoreButton = () => queryButton(/Choose a backup file/);

test("a failed migration is reported and leaves no table", async () => {
    const sqlite = createMonitoredSqlite();
    sqlite.failOnce(sql => sql.startsWith("CREATE TABLE sales"));

    await renderFailingApp(createFakeServices({ sqlite }));

    expect(
        screen.getByRole("heading", { name: "Your data could not be opened" }),
    ).toBeOnTheScreen();
    expect(await dumpTables(await sqlite.openConnection())).toEqual({});
});

test("Retry opens the data after a temporary failure", async () => {
    const { services, database } = await createTestDevice();
    await createStockedEvent({ database });
    jest.spyOn(services.sqlite, "openConnection").mockRejectedValueOnce(
        new Error("unable to open database file"),
    );
    await renderFailingApp(services);

    await pressControl("Retry");

    await openTab("Register");
    expect(await findButton(/^Event: Summer Fair/)).toBeOnTheScreen();
});

test("a full disk asks for free space and does not offer Restore", async () => {
    const services = createFakeServices();
    const connection = await services.sqlite.openConnection();
    await connection.executeSql("PRAGMA max_page_count = 3");

    await renderFailingApp(services);

    expect(
        screen.getByRole("heading", { name: "There is no space left on this device" }),
    ).toBeOnTheScreen();
    expect(queryRestoreButton()).toBeNull();
});

test("a newer database asks for an update, does not offer Restore and is not changed", async () => {
    const { services, database } = await createTestDevice();
    await createStockedEvent({ database });
    await database.executeSql("PRAGMA user_version = 999");
    const originalTables = await dumpTables(database);

    await renderFailingApp(services);

    expect(screen.getByRole("heading", { name: "Update Hanpucho" })).toBeOnTheScreen();
    expect(queryRestoreButton()).toBeNull();
    expect(await dumpTables(database)).toEqual(originalTables);
});

test("the recovery screen is in the device's language", async () => {
    const services = createFakeServices({ locale: { getLanguage: () => "ja" } });
    jest.spyOn(services.sqlite, "openConnection").mockRejectedValueOnce(
        new Error("file is not a database"),
    );

    await renderFailingApp(services);

    expect(getButton(/バックアップファイルを選ぶ/)).toBeOnTheScreen();
});
