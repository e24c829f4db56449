const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = "ァ".charCodeAt(0) - "ぁ".charCodeAt(0);

/** Removes the differences of case, character width, and hiragana against katakana. */
const normalizeSearchText = text =>
    text
        .normalize("NFKC")
        .toLowerCase()
        .replace(KATAKANA, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));

/** Returns true when every word of `searchText` occurs in the product's name or category. */
export const matchesSearchText = ({ name, category }, searchText) => {
    if (searchText === "") {
        return true;
    }
    const searchableText = normalizeSearchText(`${name} ${category ?? ""}`);
    return normalizeSearchText(searchText)
        .split(/\s+/)
        .every(word => searchableText.includes(word));
};
