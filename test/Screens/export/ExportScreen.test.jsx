import { fireEvent, screen } from "@testing-library/react-native";
import { updateSettings } from "../../../src/Api/settings";
import { DomainError } from "../../../src/Domain/DomainError";
import { flushUpdates } from "../../helpers/app";
import { findAlert, getButton, pressControl } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import {
    copySale,
    createCompletedSale,
    createOpenEvent,
    createStockedEvent,
} from "../../helpers/factories";
import { getSharedFile } from "../../helpers/files";
import { launchTab } from "../../helpers/navigation";
import { dumpTables } from "../../helpers/queries";

let services, database, product, sale;

const launchExport = async () => {
    await launchTab(services, "Stats");
    await pressControl("Export");
};

beforeEach(async () => {
    ({ services, database } = await createTestDevice());
    const stockedEvent = await createStockedEvent({ database });
    product = stockedEvent.product;
    sale = await createCompletedSale(database, { event: stockedEvent.event, product, quantity: 2 });
});

describe("preview", () => {
    test("the PDF preview has the event, the item table and the hourly chart", async () => {
        await launchExport();

        expect(await screen.findByText("Summer Fair · Aug 15, 2027")).toBeOnTheScreen();
        expect(
            screen.getByRole("row", { name: /^Vol\.3, Units 2, Revenue ¥1,000/ }),
        ).toBeOnTheScreen();
        expect(screen.getByRole("img", { name: /:00, ¥1,000, 1 sale$/ })).toBeOnTheScreen();
    });

    test("the text preview is the text of the file", async () => {
        await launchExport();
        await pressControl("Text", "radio");

        await pressControl("Share");

        const preview = await screen.findByText(/Gross total +¥1,000/);
        expect(preview.props.children).toBe(getSharedFile(services).text);
    });

    test("the CSV preview has the first ten rows and the row count", async () => {
        await copySale(database, { sale, copyCount: 11 });
        await launchExport();

        await pressControl("CSV", "radio");

        expect(await screen.findByText("First 10 of 12 rows")).toBeOnTheScreen();
        expect(screen.getByText("lineTotal")).toBeOnTheScreen();
        expect(screen.getAllByText("Vol.3")).toHaveLength(10);
    });

    test("an event without sales cannot be exported", async () => {
        await createOpenEvent(database, { name: "Winter Fair" });

        await launchExport();

        expect(
            await screen.findByRole("button", { name: "Share", disabled: true }),
        ).toBeOnTheScreen();
        expect(getButton("Save to files")).toBeDisabled();
    });
});

describe("delivery", () => {
    test.each([
        ["CSV", "hanpucho_Summer Fair_2027-08-15.csv"],
        ["Text", "hanpucho_Summer Fair_2027-08-15.txt"],
        ["PDF", "hanpucho_Summer Fair_2027-08-15.pdf"],
    ])("%s is saved as %s", async (formatName, fileName) => {
        await launchExport();
        await pressControl(formatName, "radio");

        await pressControl("Save to files");

        expect(await findAlert("File saved")).toBeOnTheScreen();
        expect(services.documentPicker.saveDocument.mock.calls).toMatchObject([[{ fileName }]]);
    });

    test("the scope All events exports the sum of the events", async () => {
        const event = await createOpenEvent(database, { name: "Winter Fair" });
        await createCompletedSale(database, { event, product });
        await launchExport();
        await pressControl("All events", "radio");

        await pressControl("Share");

        expect(await findAlert("File shared")).toBeOnTheScreen();
        expect(getSharedFile(services).text).toContain(
            "<small>Gross total</small><strong>¥1,500</strong>",
        );
    });

    test("the file is in the app's language", async () => {
        await updateSettings(database, { language: "ja" });
        await launchTab(services, "集計");
        await pressControl("書き出し");

        await pressControl("共有");

        expect(getSharedFile(services).text).toContain("<h1>頒布レポート</h1>");
    });

    test("a double tap on Share opens one share sheet", async () => {
        await launchExport();
        const shareButton = getButton("Share");

        fireEvent.press(shareButton);
        fireEvent.press(shareButton);
        await flushUpdates();

        expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
    });

    test("a cancelled share says so", async () => {
        services.shareSheet.shareFile.mockResolvedValueOnce("cancelled");
        await launchExport();

        await pressControl("Share");

        expect(await findAlert("Share sheet closed")).toBeOnTheScreen();
    });

    test("a cancelled save says so", async () => {
        services.documentPicker.saveDocument.mockResolvedValueOnce("cancelled");
        await launchExport();

        await pressControl("Save to files");

        expect(await findAlert("Saving was cancelled")).toBeOnTheScreen();
    });

    test.each([
        ["DISK_FULL", /^There is no space left on this device/],
        ["PDF_FAILED", /^The PDF could not be created/],
        ["PDF_TIMEOUT", /^Creating the PDF took too long/],
        ["EUNSPECIFIED", /^The file could not be exported/],
    ])("the error %s has its own message and changes nothing", async (code, message) => {
        services.pdfRenderer.renderPdf.mockRejectedValueOnce(
            new DomainError(code, "renderPdf failed"),
        );
        await launchExport();
        const originalTables = await dumpTables(database);

        await pressControl("Share");

        expect(await findAlert(message)).toBeOnTheScreen();
        expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
        expect(await dumpTables(database)).toEqual(originalTables);
    });
});
