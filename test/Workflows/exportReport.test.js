import { getReport } from "../../src/Api/reports";
import { exportConsignorStatement, exportReport } from "../../src/Workflows/exportReport";
import { setCurrentTime } from "../helpers/clock";
import { getSharedFile } from "../helpers/files";
import { populateDatabase } from "../helpers/populatedDatabase";
import { createTestLocalizer } from "../helpers/reports";
import { createWorkflowServices } from "./support/services";

const localizer = createTestLocalizer();

let services, event;

const runExport = parameters =>
    exportReport(services, {
        format: "text",
        event,
        destination: "share",
        localizer,
        ...parameters,
    });

beforeEach(async () => {
    services = await createWorkflowServices();
    ({ event } = await populateDatabase(services.database));
});

afterEach(() => jest.restoreAllMocks());

test.each([
    ["csv", "hanpucho_Summer Fair_2027-08-15.csv", "text/csv", /^\ufeff"event"/],
    ["text", "hanpucho_Summer Fair_2027-08-15.txt", "text/plain", /^Gross total +¥1,200$/m],
    ["pdf", "hanpucho_Summer Fair_2027-08-15.pdf", "application/pdf", /<strong>¥1,200</],
])("the %s format is shared as %s", async (format, fileName, mimeType, contentPattern) => {
    await runExport({ format });

    expect(getSharedFile(services)).toEqual({
        fileName,
        mimeType,
        path: `/cache/exports/${fileName}`,
        text: expect.stringMatching(contentPattern),
    });
});

test("a report of all events is named with its scope and today's date", async () => {
    setCurrentTime("2027-09-01T12:00+09:00");

    await runExport({ event: null, localizer: createTestLocalizer({ language: "ja" }) });

    expect(getSharedFile(services).fileName).toBe("hanpucho_全イベント_2027-09-01.txt");
});

test("the CSV header is the same in Japanese", async () => {
    await runExport({ format: "csv", localizer: createTestLocalizer({ language: "ja" }) });

    expect(getSharedFile(services).text).toMatch(/^\ufeff"event","date","time","saleId","item",/);
});

test('the destination "save" returns the outcome of the document picker', async () => {
    services.documentPicker.saveDocument.mockResolvedValueOnce("cancelled");

    const outcome = await runExport({ destination: "save" });

    expect(outcome).toBe("cancelled");
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

test("a file that could not be written is not shared", async () => {
    jest.spyOn(services.fileSystem, "writeTextFile").mockRejectedValueOnce(new Error("EIO"));

    await expect(runExport()).rejects.toThrow("EIO");

    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

test("a consignor statement is a text file named after the consignor and the event", async () => {
    const [consignor] = (await getReport(services.database, event.id)).consignors;

    await exportConsignorStatement(services, { event, consignor, destination: "share", localizer });

    expect(getSharedFile(services)).toMatchObject({
        fileName: "hanpucho_Moon Press_Summer Fair_2027-08-15.txt",
        text: expect.stringMatching(/^Amount owed +¥1,500$/m),
    });
});
