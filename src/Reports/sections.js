/**
 * A section is a table of formatted strings: `{ title, rows }`, and optionally `columns`,
 * `totalRow`, `bars` and `boldColumnIndex`. The first column is text and the others are figures.
 * A row is `{ cells, note }`. A builder returns null when the report has no data for its section.
 */

export const createRow = (...cells) => ({ cells });

export const translateColumns = (t, keys) => keys.map(key => t(`reports.columns.${key}`));
