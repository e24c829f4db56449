import escapeHtml from "lodash/escape";
import { PALETTES } from "../Config/theme";
import { layOutBarChart } from "./barChart";
import { REPORT_CSS } from "./htmlStyles";

const COLORS = PALETTES.light;
const CHART_SIZE = { width: 420, height: 190 };
/** A section of up to this many rows stays on one page. */
const MAX_UNBROKEN_ROW_COUNT = 12;
/** An unbroken section of up to this many columns takes half the page width. */
const MAX_HALF_WIDTH_COLUMN_COUNT = 3;

const renderEach = (items, renderItem) => items.map(renderItem).join("");

const renderNote = note => (note ? `<small>${escapeHtml(note)}</small>` : "");

const renderFigure = ({ label, value, note }) =>
    `<div class="figure">${renderNote(label)}<strong>${escapeHtml(value)}</strong>${renderNote(note)}</div>`;

const renderChartLabel = ({ labelX, labelY }, anchor, text) =>
    `<text x="${labelX}" y="${labelY}" text-anchor="${anchor}" font-size="11" fill="${COLORS.onSurfaceVariant}">${escapeHtml(text)}</text>`;

const renderBar = bar => {
    const { x, y, width, height, rx } = bar.rectangle;
    const fill = bar.isPeak ? COLORS.primary : COLORS.primaryMuted;
    const label = bar.hasLabel ? renderChartLabel(bar, "middle", bar.label) : "";
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${fill}"/>${label}`;
};

const renderChart = (sectionBars, formatAxisValue) => {
    const { width, height } = CHART_SIZE;
    const { plotX, gridLines, bars } = layOutBarChart({ bars: sectionBars, width, height });
    const renderGridLine = line =>
        `<line x1="${plotX}" x2="${width}" y1="${line.y}" y2="${line.y}" stroke="${COLORS.border}"/>` +
        renderChartLabel(line, "end", formatAxisValue(line.value));
    return `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
${renderEach(gridLines, renderGridLine)}
${renderEach(bars, renderBar)}
</svg>`;
};

const renderCells = ({ cells: [name, ...figures], note }, boldColumnIndex) =>
    `<td>${escapeHtml(name)}${renderNote(note)}</td>` +
    renderEach(
        figures,
        (figure, index) =>
            `<td${index + 1 === boldColumnIndex ? ' class="bold"' : ""}>${escapeHtml(figure)}</td>`,
    );

const renderTableHead = columns =>
    `<thead><tr>${renderEach(columns, column => `<th>${escapeHtml(column)}</th>`)}</tr></thead>`;

const renderTable = ({ columns, rows, totalRow, boldColumnIndex }) => `<table>
${columns ? renderTableHead(columns) : ""}
<tbody>
${renderEach(rows, row => `<tr>${renderCells(row, boldColumnIndex)}</tr>\n`)}
${totalRow ? `<tr class="total">${renderCells(totalRow)}</tr>` : ""}
</tbody>
</table>`;

const getSectionClassName = ({ bars, rows }) => {
    if (bars) {
        return "unbroken chart";
    }
    if (rows.length > MAX_UNBROKEN_ROW_COUNT) {
        return "";
    }
    return rows[0]?.cells.length <= MAX_HALF_WIDTH_COLUMN_COUNT
        ? "unbroken half-width"
        : "unbroken";
};

const renderSection = (
    section,
    formatAxisValue,
) => `<section class="${getSectionClassName(section)}">
<h2>${escapeHtml(section.title)}</h2>
<div>${section.bars ? renderChart(section.bars, formatAxisValue) : ""}${renderTable(section)}</div>
</section>
`;

/** Lays out a sales document as the self-contained A4 page from which the PDF is printed. */
export const renderHtml = ({
    language,
    title,
    subtitle,
    figures,
    sections,
    formatAxisValue,
}) => `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${REPORT_CSS}</style>
</head>
<body>
<header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p></header>
<div class="figures">${renderEach(figures, renderFigure)}</div>
<main>${renderEach(sections, section => renderSection(section, formatAxisValue))}</main>
</body>
</html>
`;
