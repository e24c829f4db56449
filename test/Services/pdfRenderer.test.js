import { createNativeFileSystem } from "./support/nativeFileSystem";
import { createNativeError, installNativeModules } from "./support/nativeModules";

const JOB = { html: "<p>新刊</p>", outputPath: "/exports/夏 1.pdf" };
const TEMPORARY_PATH = "/temporary/unique.pdf";

const createPendingPromise = () => new Promise(() => {});

const loadAdapter = (platform, options) => {
    const nativeFileSystem = createNativeFileSystem(platform, options);
    const { files } = nativeFileSystem;
    const convert = jest.fn(async ({ html }) => {
        files[TEMPORARY_PATH] = `%PDF ${html}`;
        return { filePath: TEMPORARY_PATH };
    });
    installNativeModules(platform, { HtmlToPdf: { convert }, ReactNativeFs: nativeFileSystem });
    const { createFileSystem } = require("../../src/Services/fileSystem");
    const { createPdfRenderer } = require("../../src/Services/pdfRenderer");
    return { pdfRenderer: createPdfRenderer(createFileSystem()), convert, files };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("moves the PDF to outputPath in a new directory", async () => {
    const { pdfRenderer, files } = loadAdapter("ios");

    await pdfRenderer.renderPdf(JOB);

    expect(files).toEqual({ "/exports/夏 1.pdf": "%PDF <p>新刊</p>" });
});

test("requests a white A4 page", async () => {
    const { pdfRenderer, convert } = loadAdapter("ios");

    await pdfRenderer.renderPdf(JOB);

    expect(convert).toHaveBeenCalledWith(
        expect.objectContaining({ width: 595, height: 842, bgColor: "#FFFFFF" }),
    );
});

test("leaves no timer running", async () => {
    const { pdfRenderer } = loadAdapter("ios");

    await pdfRenderer.renderPdf(JOB);

    expect(jest.getTimerCount()).toBe(0);
});

test.each([
    ["PDF_CONVERSION_TIMEOUT", "PDF conversion timed out", "PDF_TIMEOUT"],
    ["PDF_LAYOUT_FAILED", "Layout failed", "PDF_FAILED"],
    ["PDF_GENERATION_ERROR", "No space left on device", "DISK_FULL"],
])("Android's %s (%s) becomes %s", async (nativeCode, message, expectedCode) => {
    const { pdfRenderer, convert } = loadAdapter("android");
    convert.mockRejectedValue(createNativeError(nativeCode, message));

    const result = pdfRenderer.renderPdf(JOB);

    await expect(result).rejects.toMatchObject({ name: "DomainError", code: expectedCode });
});

test.each([
    { isDiskFull: true, expectedCode: "DISK_FULL" },
    { isDiskFull: false, expectedCode: "PDF_FAILED" },
])(
    "a file that iOS did not write gives $expectedCode when isDiskFull is $isDiskFull",
    async ({ isDiskFull, expectedCode }) => {
        const { pdfRenderer, convert } = loadAdapter("ios", { isDiskFull });
        convert.mockResolvedValue({ filePath: TEMPORARY_PATH });

        await expect(pdfRenderer.renderPdf(JOB)).rejects.toMatchObject({ code: expectedCode });
    },
);

test("rejects with PDF_TIMEOUT when iOS never settles", async () => {
    const { pdfRenderer, convert } = loadAdapter("ios");
    convert.mockImplementation(createPendingPromise);

    const rejection = pdfRenderer.renderPdf(JOB).catch(error => error);
    await jest.advanceTimersByTimeAsync(35_000);

    expect(await rejection).toMatchObject({ code: "PDF_TIMEOUT" });
});

test("does not start a job while another is running", async () => {
    const { pdfRenderer, convert } = loadAdapter("ios");
    convert.mockImplementation(createPendingPromise);

    pdfRenderer.renderPdf(JOB);
    pdfRenderer.renderPdf(JOB);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(convert).toHaveBeenCalledTimes(1);
});

test("runs a queued job after a failed one", async () => {
    const { pdfRenderer, convert } = loadAdapter("android");
    convert.mockRejectedValueOnce(createNativeError("PDF_LAYOUT_FAILED", "Layout failed"));

    const results = await Promise.allSettled([
        pdfRenderer.renderPdf(JOB),
        pdfRenderer.renderPdf(JOB),
    ]);

    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
});
