import { TAG_COLORS } from "../../src/Config/theme";

const BOOKS = { en: "Books", ja: "本" };
const GOODS = { en: "Goods", ja: "グッズ" };
const SETS = { en: "Sets", ja: "セット" };

/** The catalogue in display order, keyed by product id. A set holds one of each component. */
export const PRODUCTS = {
    nightTrain3: {
        name: { en: "Night Train Vol.3", ja: "夜行列車 第3巻" },
        price: 500,
        category: BOOKS,
        color: TAG_COLORS.purple,
    },
    nightTrain2: {
        name: { en: "Night Train Vol.2", ja: "夜行列車 第2巻" },
        price: 500,
        category: BOOKS,
        color: TAG_COLORS.orange,
    },
    seasideSketches: {
        name: { en: "Seaside Sketches", ja: "海辺のスケッチ集" },
        price: 1000,
        category: BOOKS,
        color: TAG_COLORS.blue,
    },
    catKeychain: {
        name: { en: "Cat keychain", ja: "ねこアクキー" },
        price: 600,
        category: GOODS,
        color: TAG_COLORS.teal,
    },
    postcard: {
        name: { en: "Postcard", ja: "ポストカード" },
        price: 100,
        category: GOODS,
        color: TAG_COLORS.pink,
    },
    newReleaseSet: {
        name: { en: "New release set", ja: "新刊セット" },
        price: 1000,
        category: SETS,
        color: TAG_COLORS.slate,
        componentIds: ["nightTrain3", "catKeychain"],
    },
    afterHours: {
        name: { en: "After Hours", ja: "終電のあとで" },
        price: 700,
        category: BOOKS,
        color: TAG_COLORS.ochre,
        ageRestricted: true,
    },
    forestNotes: {
        name: { en: "Forest Notes", ja: "森のきのこ手帖" },
        price: 400,
        category: BOOKS,
        color: TAG_COLORS.green,
    },
    nightTrain1: {
        name: { en: "Night Train Vol.1", ja: "夜行列車 第1巻" },
        price: 400,
        category: BOOKS,
        color: TAG_COLORS.slate,
        archived: true,
    },
};
