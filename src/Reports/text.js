import sum from "lodash/sum";
import unzip from "lodash/unzip";
import getStringWidth from "string-width";
import { createRow } from "./sections";

// Widths are display columns, in which a full-width character counts as 2.
export const LINE_WIDTH = 64;
const MIN_NAME_WIDTH = 20;
const COLUMN_GAP = 2;

/** An accent, a voicing mark, a variation selector, a skin tone, or the next part of an emoji. */
const CHARACTER_EXTENSION =
    "[\\u0300-\\u036f\\u3099\\u309a\\uff9e\\uff9f\\ufe0f\\u{1f3fb}-\\u{1f3ff}]|\\u200d.";
/** A run of ASCII is kept whole where it fits; any other character may start a new line. */
const WRAP_UNIT = new RegExp(
    `(?:[!-~]{1,${MIN_NAME_WIDTH - 1}} ?|.)(?:${CHARACTER_EXTENSION})*`,
    "gu",
);

// string-width counts a decomposed voicing mark, as in text copied from a macOS file name, as 2.
const getDisplayWidth = text => getStringWidth(text.normalize("NFC"));

const createPadding = (text, width) => " ".repeat(Math.max(0, width - getDisplayWidth(text)));

const wrapText = (text, width) => {
    const lines = [""];
    for (const unit of text.match(WRAP_UNIT) ?? []) {
        if (getDisplayWidth(lines[lines.length - 1] + unit) > width) {
            lines.push("");
        }
        lines[lines.length - 1] += unit;
    }
    return lines;
};

const renderTable = ({ columns, rows, totalRow }) => {
    const headerRow = columns && createRow(...columns);
    const allRows = [headerRow, ...rows, totalRow].filter(Boolean);
    const figureWidths = unzip(allRows.map(row => row.cells.slice(1))).map(
        cells => COLUMN_GAP + Math.max(...cells.map(cell => getDisplayWidth(cell))),
    );
    const nameWidth = Math.max(MIN_NAME_WIDTH, LINE_WIDTH - sum(figureWidths));
    const rule = "-".repeat(nameWidth + sum(figureWidths));

    const renderRow = ({ cells: [name, ...figures], note }) => {
        const [firstLine, ...continuationLines] = wrapText(name, nameWidth);
        const figureText = figures
            .map((figure, index) => createPadding(figure, figureWidths[index]) + figure)
            .join("");
        return [
            firstLine + createPadding(firstLine, nameWidth) + figureText,
            ...continuationLines,
            ...(note ? [`  (${note})`] : []),
        ];
    };

    return [
        rule,
        ...(headerRow ? [...renderRow(headerRow), rule] : []),
        ...rows.flatMap(renderRow),
        ...(totalRow ? [rule, ...renderRow(totalRow)] : []),
    ];
};

/** Lays out a sales document or a consignor statement as fixed-width text. */
export const renderText = ({ title, subtitle, figures, sections }) => {
    const figureRows = figures.map(({ label, value, note }) => ({ cells: [label, value], note }));
    const lines = [
        ...wrapText(title, LINE_WIDTH),
        ...wrapText(subtitle, LINE_WIDTH),
        ...renderTable({ rows: figureRows }),
        ...sections.flatMap(section => [
            "",
            ...wrapText(section.title, LINE_WIDTH),
            ...renderTable(section),
        ]),
    ];
    return lines.map(line => `${line.trimEnd()}\n`).join("");
};
