const LINE_BREAKS_AND_TABS = /[\t\n\r\u2028\u2029]+/g;
// eslint-disable-next-line no-control-regex -- matching control characters is the purpose
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const NON_DIGITS = /[^0-9０-９]/g;
const INTEGER_PATTERN = /^[¥\\]?\s*(\d+|[1-9]\d{0,2}(?:,\d{3})+)\s*円?$/;

export const countCodePoints = text => Array.from(text).length;

/**
 * Trims `text` and removes what SQLite on iOS cannot store. A line break or tab becomes a space.
 */
export const sanitizeText = text =>
    Array.from(text.replace(LINE_BREAKS_AND_TABS, " ").replace(CONTROL_CHARACTERS, ""))
        .filter(codePoint => !LONE_SURROGATE.test(codePoint))
        .join("")
        .trim();

const countDigits = text => text.replace(NON_DIGITS, "").length;

/**
 * Parses a non-negative integer as people type it: "５００", "1,000", "¥500", "500円", or prefixed
 * with the `currency` symbol. Returns null for anything else; nothing is rounded.
 */
export const parseInteger = (text, currency = "") => {
    const symbol = currency.normalize("NFKC");
    const normalizedText = text.normalize("NFKC").trim();
    // NFKC also turns "²" and "①" into digits, which would read "10²" as 102.
    if (countDigits(normalizedText) !== countDigits(text)) {
        return null;
    }
    const unprefixedText = normalizedText.startsWith(symbol)
        ? normalizedText.slice(symbol.length)
        : normalizedText;
    const match = INTEGER_PATTERN.exec(normalizedText) ?? INTEGER_PATTERN.exec(unprefixedText);
    return match === null ? null : Number(match[1].replace(/,/g, ""));
};

export const isIntegerInRange = (value, { min, max }) =>
    Number.isInteger(value) && value >= min && value <= max;
