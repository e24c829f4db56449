import getDisplayWidth from "string-width";
import { createRow } from "../../src/Reports/sections";
import { renderText } from "../../src/Reports/text";
import { createTestDatabase } from "../helpers/database";
import { createCompletedSale, createStockedProduct } from "../helpers/factories";
import { populateDatabase } from "../helpers/populatedDatabase";
import { getSalesDocument, LONG_JAPANESE_NAME } from "../helpers/reports";
import { createSingleSaleDocument } from "./support/documents";

const SPECIAL_NAMES = ['新刊①,"改"', "+α本", "<b>R&D</b>", LONG_JAPANESE_NAME];

/** Returns the lines of one table row. Beside the figure "¥500", the name column is 58 wide. */
const renderRow = (name, figure = "¥500") => {
    const sections = [{ title: "", rows: [createRow(name, figure)] }];
    const text = renderText({ title: "", subtitle: "", figures: [], sections });
    return text.split("-\n").pop().trimEnd().split("\n");
};

test("a report has its totals, the item table and the hours", async () => {
    const salesDocument = await createSingleSaleDocument();

    expect(renderText(salesDocument)).toBe(`Sales report
Summer Fair · Aug 15, 2027
----------------------------------------------------------------
Gross total                                               ¥1,000
Sales                                                          1
Units handed over                                              2
Per sale                                                  ¥1,000

By item
----------------------------------------------------------------
Item                         Units  Revenue  Share  Sell-through
----------------------------------------------------------------
Vol.3                            2   ¥1,000   100%           20%
----------------------------------------------------------------
Total                            2   ¥1,000

Sales by hour
----------------------------------------------------------------
Hour                                              Sales  Revenue
----------------------------------------------------------------
10:00                                                 1   ¥1,000
`);
});

test.each(["en", "ja"])("every line with an amount ends in column 64 in %s", async language => {
    const database = await createTestDatabase();
    const { event } = await populateDatabase(database);
    for (const name of SPECIAL_NAMES) {
        const product = await createStockedProduct(database, { event, name });
        await createCompletedSale(database, { event, product });
    }

    const text = renderText(await getSalesDocument(database, event, { language }));

    // The last two cells of the item table's total row are empty.
    const lines = text
        .split("\n")
        .filter(line => line.includes("¥") && !/^(Total|合計)/.test(line));
    expect(new Set(lines.map(line => getDisplayWidth(line)))).toEqual(new Set([64]));
});

test.each(['新刊①,"改"', "+α本", "<b>R&D</b>"])("the name %s is written as typed", name => {
    const [line] = renderRow(name);

    expect(line.split(/ +/)).toEqual([name, "¥500"]);
});

test.each([
    ["full-width", "ガイド", 6],
    ["half-width", "ｶﾞｲﾄﾞ", 5],
    ["decomposed", "ガイド".normalize("NFD"), 6],
])("a %s name is padded by its display width", (_description, name, width) => {
    expect(renderRow(name)).toEqual([`${name}${" ".repeat(60 - width)}¥500`]);
});

test("a 60-character Japanese name wraps without losing a character", () => {
    expect(renderRow(LONG_JAPANESE_NAME)).toEqual([
        "夜行列車で巡る海辺の町と灯台夜行列車で巡る海辺の町と灯台夜  ¥500",
        "行列車で巡る海辺の町と灯台夜行列車で巡る海辺の町と灯台の総",
        "集編",
    ]);
});

test("an English name wraps between words", () => {
    expect(renderRow("Forest Notes: the complete illustrated guide, second edition")).toEqual([
        "Forest Notes: the complete illustrated guide, second        ¥500",
        "edition",
    ]);
});

test.each([
    ["a half-width kana and its voicing mark", "ｱｶﾞ", "ｶﾞ"],
    ["the parts of an emoji", "👨‍👩‍👧本", "本"],
])("wrapping does not separate %s", (_description, suffix, expectedLine) => {
    const lines = renderRow("あ".repeat(28) + suffix);

    expect(lines[1]).toBe(expectedLine);
});

test("a wide figure widens the table and leaves 20 columns for the name", () => {
    const [line] = renderRow("Vol.3", "9".repeat(50));

    expect(line).toBe(`Vol.3${" ".repeat(17)}${"9".repeat(50)}`);
});
