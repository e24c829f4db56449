import { openExport } from "./support/export";
import { downloadFile, extractPdfText } from "./support/files";
import { expect, test } from "./support/fixtures";

const FORMATS = [
    { format: "CSV", extension: "csv", readText: buffer => buffer.toString("utf8") },
    { format: "Text", extension: "txt", readText: buffer => buffer.toString("utf8") },
    { format: "PDF", extension: "pdf", readText: extractPdfText },
];

for (const { format, extension, readText } of FORMATS) {
    test(`Save to files downloads the event as ${format}`, async ({ page }) => {
        await page.goto("/?sample");
        await openExport(page, format);

        const file = await downloadFile(page, "Save to files");

        expect(file.name).toMatch(
            new RegExp(`^hanpucho_Summer Fair_\\d{4}-\\d\\d-\\d\\d\\.${extension}$`),
        );
        const text = await readText(file.buffer);
        expect(text).toContain("Summer Fair");
        expect(text).toContain("Seaside Sketches");
    });
}
