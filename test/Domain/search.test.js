import { matchesSearchText } from "../../src/Domain/search";

const PRODUCT = { name: "ポストカード Vol.3", category: "グッズ" };

test.each(["", " ", "vol", "ＶＯＬ．３", "ぽすと", "ﾎﾟｽﾄ", "ぐっず", "グッズ\u3000vol"])(
    "%j finds the product",
    searchText => {
        expect(matchesSearchText(PRODUCT, searchText)).toBe(true);
    },
);

test.each(["vol.4", "vol 本", ".*"])("%j does not find the product", searchText => {
    expect(matchesSearchText(PRODUCT, searchText)).toBe(false);
});

test('a missing category does not match "null"', () => {
    expect(matchesSearchText({ name: "Vol.3", category: null }, "null")).toBe(false);
});
