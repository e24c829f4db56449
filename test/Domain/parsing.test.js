import { countCodePoints, parseInteger, sanitizeText } from "../../src/Domain/parsing";

describe("parseInteger", () => {
    test.each([
        ["0", 0],
        ["007", 7],
        ["５００", 500],
        ["1,000", 1000],
        ["１，０００", 1000],
        ["99,999,999", 99_999_999],
        ["¥500", 500],
        ["￥５００", 500],
        ["\\500", 500],
        ["500円", 500],
        ["¥ 1,500 円", 1500],
        [" 500 ", 500],
        ["\u3000500\u3000", 500],
    ])("reads %j as %i", (text, expected) => {
        expect(parseInteger(text)).toBe(expected);
    });

    test.each([
        "",
        " ",
        "5.5",
        "5.0",
        "1e3",
        "1,5",
        "1,0000",
        "0,500",
        ",500",
        "1 000",
        "-5",
        "+5",
        "0x10",
        "¥",
        "円500",
        "五百",
        "10²",
        "①⑩",
        "⑤",
    ])("refuses %j", text => {
        expect(parseInteger(text)).toBeNull();
    });

    test.each([
        ["$500", "$", 500],
        ["NT$1,200", "NT$", 1200],
        ["＄５", "$", 5],
        ["₩500", "￦", 500],
        ["₨500", "₨", 500],
        ["$500", "¥", null],
    ])("reads %j under the currency %j as %p", (text, currency, expected) => {
        expect(parseInteger(text, currency)).toBe(expected);
    });
});

describe("sanitizeText", () => {
    test.each([
        ["trims ASCII and full-width spaces", " \u3000新刊\u3000 ", "新刊"],
        ["removes control characters", "a\u0000b\u001bc\u007f", "abc"],
        ["turns a line break into one space", "a\r\nb", "a b"],
        ["removes a lone surrogate", "a\ud83db", "ab"],
    ])("%s", (_description, text, expected) => {
        expect(sanitizeText(text)).toBe(expected);
    });

    test.each(['新刊①,"改"', "ﾎﾟｽﾄｶｰﾄﾞ", "𠮷野", "👩‍🎨", "<b>R&D</b>"])("keeps %s as typed", text => {
        expect(sanitizeText(text)).toBe(text);
    });
});

test("countCodePoints counts a surrogate pair once", () => {
    expect(countCodePoints("𠮷野家")).toBe(3);
});
