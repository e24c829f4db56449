import { TAG_COLORS } from "../../src/Config/theme";
import {
    getLeastUsedColor,
    isCoverDataUri,
    listCategories,
    productSchema,
} from "../../src/Domain/products";

describe("productSchema", () => {
    const isValidProduct = fields =>
        productSchema.isValidSync({
            name: "Vol.3",
            price: 500,
            color: "#0277BD",
            lowThreshold: 3,
            ...fields,
        });
    const component = { productId: "A", quantity: 1 };

    test.each([
        ["a name of 60 code points", { name: "𠮷".repeat(60) }],
        ["price 0", { price: 0 }],
        ["price 999,999", { price: "999,999" }],
        ["a category of 30 characters", { category: "本".repeat(30) }],
        ["a set of one component", { kind: "set", components: [component] }],
    ])("accepts %s", (_description, fields) => {
        expect(isValidProduct(fields)).toBe(true);
    });

    test.each([
        ["an empty name", { name: " " }],
        ["a name of 61 characters", { name: "a".repeat(61) }],
        ["an empty price", { price: "" }],
        ["price 1,000,000", { price: 1_000_000 }],
        ["a category of 31 characters", { category: "本".repeat(31) }],
        ["a colour name", { color: "blue" }],
        ["an empty set", { kind: "set", components: [] }],
        ["a component of quantity 0", { kind: "set", components: [{ ...component, quantity: 0 }] }],
    ])("refuses %s", (_description, fields) => {
        expect(isValidProduct(fields)).toBe(false);
    });

    test("ignores the components of a single product", () => {
        expect(
            isValidProduct({ kind: "single", components: [{ ...component, quantity: "" }] }),
        ).toBe(true);
    });
});

test.each([
    ["data:image/jpeg;base64,AAAA", true],
    ["file:///cover.jpg", false],
    ["data:text/html;base64,AAAA", false],
    [null, false],
])("isCoverDataUri(%j) is %p", (value, expected) => {
    expect(isCoverDataUri(value)).toBe(expected);
});

test("getLeastUsedColor picks the first colour that no product has", () => {
    expect(getLeastUsedColor([{ color: TAG_COLORS.purple }, { color: TAG_COLORS.teal }])).toBe(
        TAG_COLORS.blue,
    );
});

test("listCategories lists each category once, in catalogue order", () => {
    const products = ["Goods", null, "Books", "Goods"].map(category => ({ category }));

    expect(listCategories(products)).toEqual(["Goods", "Books"]);
});
