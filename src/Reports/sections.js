/**
 * A section is a table of formatted strings: `{ title, columns, rows, totalRow, bars }`. The first
 * column is text and the others are figures. A row is `{ cells, note }`. `columns`, `totalRow` and
 * `bars` are optional. A builder returns null when the report has no data for its section.
 */

export const createRow = (...cells) => ({ cells });

export const translateColumns = (t, keys) => keys.map(key => t(`reports.columns.${key}`));
