import times from "lodash/times";
import { renderHtml } from "../../src/Reports/html";
import { createRow } from "../../src/Reports/sections";
import { LONG_JAPANESE_NAME } from "../helpers/reports";
import { createSingleSaleDocument } from "./support/documents";

test("the page has the title, the event, the totals and the item table", async () => {
    const html = renderHtml(await createSingleSaleDocument());

    expect(html).toContain("<h1>Sales report</h1><p>Summer Fair · Aug 15, 2027</p>");
    expect(html).toContain("<small>Gross total</small><strong>¥1,000</strong>");
    expect(html).toContain(
        '<td>Vol.3</td><td>2</td><td class="bold">¥1,000</td><td>100%</td><td>20%</td>',
    );
});

test("the hourly chart is inline SVG with a labelled bar", async () => {
    const html = renderHtml(await createSingleSaleDocument());

    expect(html).toMatch(/<svg width="\d+" height="\d+".*<rect .*>10:00<\/text>\s*<\/svg>/s);
});

test("the page declares its language, charset and paper size", async () => {
    const html = renderHtml(await createSingleSaleDocument({ language: "ja" }));

    expect(html).toContain('<html lang="ja">');
    expect(html).toContain('<meta charset="utf-8">');
    expect(html).toContain("size: A4;");
});

test("the page loads no resource and has no script", async () => {
    const html = renderHtml(await createSingleSaleDocument());

    expect(html).not.toMatch(/<script|src=|href=|url\(|@import/);
});

test.each([
    ['新刊①,"改"', "新刊①,&quot;改&quot;"],
    ["+α本", "+α本"],
    ["<b>R&D</b>", "&lt;b&gt;R&amp;D&lt;/b&gt;"],
    [LONG_JAPANESE_NAME, LONG_JAPANESE_NAME],
])("the name %s stays text", async (name, expectedHtml) => {
    const html = renderHtml(await createSingleSaleDocument({ name }));

    expect(html).toContain(`<td>${expectedHtml}</td>`);
});

test("every string of the document is escaped", () => {
    const markup = "<i>";
    const row = { cells: [markup, markup], note: markup };

    const html = renderHtml({
        language: "en",
        title: markup,
        subtitle: markup,
        formatAxisValue: () => markup,
        figures: [{ label: markup, value: markup, note: markup }],
        sections: [
            {
                title: markup,
                bars: [{ label: markup, value: 1 }],
                columns: [markup, markup],
                rows: [row],
                totalRow: row,
            },
        ],
    });

    expect(html).toContain("&lt;i&gt;");
    expect(html).not.toContain("<i>");
});

test.each([
    { rowCount: 0, columnCount: 5, className: "unbroken" },
    { rowCount: 12, columnCount: 5, className: "unbroken" },
    { rowCount: 12, columnCount: 3, className: "unbroken half-width" },
    { rowCount: 13, columnCount: 3, className: "" },
])(
    'a section of $rowCount rows and $columnCount columns has the class "$className"',
    ({ rowCount, columnCount, className }) => {
        const rows = times(rowCount, () => createRow(...times(columnCount, String)));

        const html = renderHtml({ language: "en", figures: [], sections: [{ title: "", rows }] });

        expect(html).toContain(`<section class="${className}">`);
    },
);
