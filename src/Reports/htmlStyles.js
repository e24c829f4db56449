import { PALETTES } from "../Config/theme";

const { primary, gradientStart, border, onSurface, onSurfaceVariant } = PALETTES.light;

/**
 * Borders instead of backgrounds, which a phone's print engine may drop. System fonts only.
 * Half-width sections are inline blocks on a justified line, since a line never spans two pages.
 */
export const REPORT_CSS = `
@page {
    size: A4;
    margin: 14mm;
    @bottom-center {
        content: counter(page) " / " counter(pages);
        color: ${onSurfaceVariant};
        font: 8.5pt sans-serif;
    }
}
body {
    margin: 0;
    color: ${onSurface};
    font: 10pt/1.45 -apple-system, Roboto, "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
    font-variant-numeric: tabular-nums;
}
header { padding-bottom: 8pt; border-bottom: 2pt solid ${primary}; }
h1 { margin: 0; font-size: 20pt; }
h2 {
    margin: 18pt 0 4pt;
    padding-left: 6pt;
    border-left: 3pt solid ${primary};
    font-size: 12pt;
    line-height: 1.2;
    page-break-after: avoid;
}
p { margin: 2pt 0 0; color: ${onSurfaceVariant}; font-size: 11pt; word-break: break-word; }
small { display: block; color: ${onSurfaceVariant}; font-size: 8.5pt; font-weight: normal; }
.figures { display: flex; margin-top: 12pt; }
.figure { flex: auto; padding: 2pt 12pt; border-left: 1pt solid ${border}; }
.figure strong { font-size: 15pt; line-height: 26pt; white-space: nowrap; }
.figure:first-child { padding-left: 0; border-left: none; }
.figure:first-child strong { color: ${gradientStart}; font-size: 22pt; }
.unbroken, tr, svg { page-break-inside: avoid; }
main { text-align: justify; text-align-last: justify; orphans: 1; widows: 1; }
section { text-align: left; text-align-last: auto; }
.half-width { display: inline-block; width: 47%; vertical-align: top; }
.chart div { display: flex; align-items: flex-start; }
.chart svg { flex: none; max-width: 62%; margin: 6pt 20pt 0 0; }
table { width: 100%; border-collapse: collapse; }
th, td {
    min-width: 36pt;
    padding: 3pt 0 3pt 16pt;
    border-bottom: 0.75pt solid ${border};
    text-align: right;
    vertical-align: top;
    white-space: nowrap;
}
th { color: ${onSurfaceVariant}; font-size: 8.5pt; font-weight: normal; }
th:first-child, td:first-child {
    width: 100%;
    padding-left: 0;
    text-align: left;
    white-space: pre-wrap;
    word-break: break-word;
}
.bold { font-weight: bold; }
.total { page-break-before: avoid; }
.total td { border-top: 1.5pt solid ${onSurface}; border-bottom: none; font-weight: bold; }
`;
