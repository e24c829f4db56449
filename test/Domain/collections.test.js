import { groupBy } from "../../src/Domain/collections";

test("groupBy keeps the order of keys that an object would reorder or drop", () => {
    const groups = groupBy(["20", "__proto__", "3", "20"], key => key);

    expect([...groups]).toEqual([
        ["20", ["20", "20"]],
        ["__proto__", ["__proto__"]],
        ["3", ["3"]],
    ]);
});
