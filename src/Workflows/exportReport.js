import noop from "lodash/noop";
import { getReport } from "../Api/reports";
import { forEachExportPage } from "../Api/saleLines";
import { getTodayIsoDate } from "../Domain/dates";
import { buildConsignorStatement } from "../Reports/consignorStatement";
import { CSV_HEADER, formatCsvRows } from "../Reports/csv";
import { renderHtml } from "../Reports/html";
import { buildSalesDocument } from "../Reports/salesDocument";
import { renderText } from "../Reports/text";
import { createExportFileDescriptor, deliverFile } from "./exportFiles";

const FILE_EXTENSIONS = { csv: "csv", text: "txt", pdf: "pdf" };

export const buildCsv = async ({ database }, { eventId, onProgress = noop }) => {
    const parts = [CSV_HEADER];
    await forEachExportPage(database, {
        eventId,
        onPage: (rows, progress) => {
            parts.push(formatCsvRows(rows));
            onProgress(progress);
        },
    });
    return parts.join("");
};

const writeReportFile = async (services, { format, eventId, path, localizer, onProgress }) => {
    const { database, fileSystem, pdfRenderer } = services;
    if (format === "csv") {
        return fileSystem.writeTextFile(path, await buildCsv(services, { eventId, onProgress }));
    }
    const salesDocument = buildSalesDocument(await getReport(database, eventId), localizer);
    return format === "pdf"
        ? pdfRenderer.renderPdf({ html: renderHtml(salesDocument), outputPath: path })
        : fileSystem.writeTextFile(path, renderText(salesDocument));
};

/** `format` is "csv", "text" or "pdf". A null `event` means all events. See deliverFile. */
export const exportReport = async (
    services,
    { format, event, destination, localizer, onProgress },
) => {
    const file = createExportFileDescriptor(services, {
        label: event?.name ?? localizer.t("reports.allEvents"),
        isoDate: event?.date ?? getTodayIsoDate(),
        extension: FILE_EXTENSIONS[format],
    });
    const eventId = event?.id ?? null;
    await writeReportFile(services, { format, eventId, path: file.path, localizer, onProgress });
    return deliverFile(services, { file, destination });
};

export const exportConsignorStatement = async (
    services,
    { event, consignor, destination, localizer },
) => {
    const file = createExportFileDescriptor(services, {
        label: `${consignor.consignorName}_${event.name}`,
        isoDate: event.date,
        extension: FILE_EXTENSIONS.text,
    });
    const statement = buildConsignorStatement({ event, consignor }, localizer);
    await services.fileSystem.writeTextFile(file.path, renderText(statement));
    return deliverFile(services, { file, destination });
};
