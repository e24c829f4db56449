import noop from "lodash/noop";
import { generatePDF } from "react-native-html-to-pdf";
import { DomainError } from "../Domain/DomainError";
import { isDiskFull } from "./diskSpace";

// Sizes are in points. Android reads only width and height, and takes its margins from the HTML's
// @page rule; `padding` is the same 14 mm for iOS.
const A4_PAGE_OPTIONS = {
    width: 595,
    height: 842,
    padding: 40,
    bgColor: "#FFFFFF",
    shouldPrintBackgrounds: true,
};

// iOS never reports a failed page load. Android rejects with TIMEOUT_ERROR_CODE after 30 s and
// refuses another job until then, so TIMEOUT_MS must be longer.
const TIMEOUT_MS = 35_000;
const TIMEOUT_ERROR_CODE = "PDF_CONVERSION_TIMEOUT";

/** Resolves to `{ filePath }`. Without a `fileName`, the library picks a unique temporary one. */
const generateTemporaryPdf = html => {
    let timeoutId;
    const timeout = new Promise((_resolve, reject) => {
        const error = new DomainError(TIMEOUT_ERROR_CODE, `no result after ${TIMEOUT_MS} ms`);
        timeoutId = setTimeout(() => reject(error), TIMEOUT_MS);
    });
    return Promise.race([generatePDF({ html, ...A4_PAGE_OPTIONS }), timeout]).finally(() =>
        clearTimeout(timeoutId),
    );
};

const classifyError = async error => {
    if (error.code === TIMEOUT_ERROR_CODE) {
        return "PDF_TIMEOUT";
    }
    return (await isDiskFull(error)) ? "DISK_FULL" : "PDF_FAILED";
};

export const createPdfRenderer = fileSystem => {
    const runJob = async ({ html, outputPath }) => {
        try {
            const { filePath } = await generateTemporaryPdf(html);
            // iOS resolves even when it could not write filePath; this move then rejects.
            await fileSystem.moveFile(filePath, outputPath);
        } catch (error) {
            throw new DomainError(await classifyError(error), `renderPdf: ${error.message}`);
        }
    };

    // The native module holds the state of a single job.
    let queueTail = Promise.resolve();

    return {
        renderPdf: job => {
            const result = queueTail.then(() => runJob(job));
            queueTail = result.catch(noop);
            return result;
        },
    };
};
