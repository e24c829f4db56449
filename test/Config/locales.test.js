import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import difference from "lodash/difference";
import mapValues from "lodash/mapValues";
import uniq from "lodash/uniq";
import { i18n } from "../../src/Config/i18n";
import en from "../../src/Config/locales/en";
import ja from "../../src/Config/locales/ja";

const SOURCE_DIRECTORY = path.join(__dirname, "../../src");
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const NAMESPACES = Object.keys(en).join("|");
const KEY_LIKE_FILE_NAMES = ["backup.tmp"];

/** Returns `[dottedKey, message]` for each message in the nested `messages`. */
const listEntries = (messages, prefix = "") =>
    Object.entries(messages).flatMap(([name, value]) =>
        typeof value === "string"
            ? [[prefix + name, value]]
            : listEntries(value, `${prefix}${name}.`),
    );

const listCaptures = (text, pattern) => uniq(Array.from(text.matchAll(pattern), match => match[1]));

const listVariables = message => listCaptures(message, /{{\s*(\w+)/g).sort();

const removePluralSuffix = key => key.replace(PLURAL_SUFFIX, "");

const readSourceCode = () =>
    readdirSync(SOURCE_DIRECTORY, { recursive: true })
        .filter(fileName => /\.jsx?$/.test(fileName))
        .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
        .join("\n");

const englishMessages = Object.fromEntries(listEntries(en));
const japaneseMessages = Object.fromEntries(listEntries(ja));
const messageKeys = uniq(Object.keys(englishMessages).map(removePluralSuffix));

test("Japanese has the English keys, without plural suffixes", () => {
    expect(Object.keys(japaneseMessages).sort()).toEqual([...messageKeys].sort());
});

test("every English plural has exactly the forms _one and _other", () => {
    const pluralKeys = Object.keys(englishMessages).filter(key => PLURAL_SUFFIX.test(key));

    const expectedKeys = uniq(pluralKeys.map(removePluralSuffix)).flatMap(key => [
        `${key}_one`,
        `${key}_other`,
    ]);

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
});

test("both languages interpolate the same variables, apart from the Japanese era", () => {
    const englishVariables = mapValues(japaneseMessages, (_message, key) =>
        listVariables(
            englishMessages[key] ?? englishMessages[`${key}_one`] + englishMessages[`${key}_other`],
        ),
    );

    expect(mapValues(japaneseMessages, listVariables)).toEqual({
        ...englishVariables,
        "register.ageCheck": ["era", "eraYear", "monthDay", "year"],
    });
});

test.each([
    ["argument of t", /\bt\(\s*"([^"]+)"/g],
    ["string that starts with a namespace", new RegExp(`"((?:${NAMESPACES})\\.[\\w.]+)"`, "g")],
])("every literal %s in src is a message key", (_description, pattern) => {
    const usedKeys = difference(listCaptures(readSourceCode(), pattern), KEY_LIKE_FILE_NAMES);

    expect(usedKeys).toContain("register.complete");
    expect(difference(usedKeys, messageKeys)).toEqual([]);
});

test("every key template in src starts like a message key", () => {
    const prefixes = listCaptures(readSourceCode(), /\bt\(\s*`([\w.]+)\${/g);

    expect(prefixes).toContain("stock.status.");
    expect(prefixes.filter(prefix => !messageKeys.some(key => key.startsWith(prefix)))).toEqual([]);
});

test.each([
    ["en", 1, "1 item"],
    ["en", 2, "2 items"],
    ["ja", 1, "1点"],
    ["ja", 2, "2点"],
])("without Intl.PluralRules, %s at count %i reads “%s”", (language, count, expectedText) => {
    expect(i18n.t("register.itemCount", { lng: language, count })).toBe(expectedText);
});
