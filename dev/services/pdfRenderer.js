import { DomainError } from "../../src/Domain/DomainError";
import { writeFile } from "./opfs";

const TIMEOUT_MILLISECONDS = 60_000;

/** Prints `html` through the route of dev/plugins/pdf.mjs. */
export const renderPdf = async ({ html, outputPath }) => {
    const signal = AbortSignal.timeout(TIMEOUT_MILLISECONDS);
    try {
        const response = await fetch("/pdf", { method: "POST", body: html, signal });
        if (!response.ok) {
            throw new Error(`POST /pdf returned status ${response.status}`);
        }
        await writeFile(outputPath, await response.blob());
    } catch (error) {
        const code = signal.aborted ? "PDF_TIMEOUT" : "PDF_FAILED";
        throw new DomainError(code, `renderPdf: ${error.message}`);
    }
};
