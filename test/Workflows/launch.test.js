import { getSettings } from "../../src/Api/settings";
import { launchApp } from "../../src/Workflows/launch";
import { createFakeServices } from "../fakes/services";

test("launchApp deletes exported files and keeps automatic backups", async () => {
    const services = createFakeServices();
    const { files } = services.fileSystem;
    files.set("/cache/exports/hanpucho_Summer Fair_2027-08-15.csv", "");
    files.set("/documents/backups/backup_1_0_eventClosed.json", "");

    await launchApp(services, {});

    expect([...files.keys()]).toEqual(["/documents/backups/backup_1_0_eventClosed.json"]);
});

test("launchApp succeeds when exported files cannot be deleted", async () => {
    const services = createFakeServices();
    jest.spyOn(services.fileSystem, "listFiles").mockRejectedValue(new Error("EACCES"));

    await expect(launchApp(services, {})).resolves.toMatchObject({ isCartDiscarded: false });
});

test("the first launch stores the device's language", async () => {
    const services = createFakeServices({ locale: { getLanguage: () => "ja" } });

    const { database } = await launchApp(services, {});

    expect((await getSettings(database)).language).toBe("ja");
});
