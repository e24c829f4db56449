import Papa from "papaparse";

const LINE_BREAK = "\r\n";

export const CSV_COLUMNS = [
    "event",
    "date",
    "time",
    "saleId",
    "item",
    "unitPrice",
    "quantity",
    "free",
    "lineTotal",
    "status",
];

const formatLines = (rows, options) =>
    rows.length === 0
        ? ""
        : Papa.unparse(rows, {
              quotes: true,
              escapeFormulae: true,
              newline: LINE_BREAK,
              ...options,
          }) + LINE_BREAK;

/** The byte-order mark makes spreadsheets read the file as UTF-8. */
export const CSV_HEADER = Papa.BYTE_ORDER_MARK + formatLines([CSV_COLUMNS]);

export const formatCsvRows = rows => formatLines(rows, { columns: CSV_COLUMNS, header: false });
