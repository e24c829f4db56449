import { object } from "yup";
import {
    createIntegerSchema,
    createOptionalIntegerSchema,
    createOptionalTextSchema,
    createTextSchema,
    validateInput,
} from "../../src/Domain/validation";

const RANGE = { min: 1, max: 99_999 };

describe("text schemas", () => {
    test("count length in code points", () => {
        expect(createTextSchema(3).validateSync("𠮷𠮷𠮷")).toBe("𠮷𠮷𠮷");
    });

    test("count length after trimming", () => {
        expect(createTextSchema(3).validateSync("  abc  ")).toBe("abc");
    });

    test("name the limit of text that is too long", async () => {
        await expect(createTextSchema(3).validate("abcd")).rejects.toMatchObject({
            errors: [{ key: "tooLong", values: { max: 3 } }],
        });
    });

    test.each(["", " \u3000", "\u0000", null, undefined])(
        "refuse %j as required text",
        async value => {
            await expect(createTextSchema(3, "nameRequired").validate(value)).rejects.toMatchObject(
                { errors: [{ key: "nameRequired" }] },
            );
        },
    );

    test.each(["", "  ", null, undefined])("cast %j to null as optional text", value => {
        expect(createOptionalTextSchema(3).validateSync(value)).toBeNull();
    });
});

describe("integer schemas", () => {
    test.each([
        [1, 1],
        ["99,999", 99_999],
        ["５００円", 500],
    ])("cast %j to %i", (value, expected) => {
        expect(createIntegerSchema(RANGE).validateSync(value)).toBe(expected);
    });

    test.each([0, 100_000, 5.5, NaN, "5.5", "1e3", "", null, true])(
        "name the range for %p",
        async value => {
            await expect(createIntegerSchema(RANGE).validate(value)).rejects.toMatchObject({
                errors: [{ key: "integerRange", values: { min: "1", max: "99,999" } }],
            });
        },
    );

    test("accept the currency symbol of the context", () => {
        expect(createIntegerSchema(RANGE).validateSync("$5", { context: { currency: "$" } })).toBe(
            5,
        );
    });

    test("cast empty optional text to null, not 0", () => {
        expect(createOptionalIntegerSchema(RANGE).validateSync(" ")).toBeNull();
    });

    test("refuse unparsable optional text", () => {
        expect(createOptionalIntegerSchema(RANGE).isValidSync("abc")).toBe(false);
    });
});

describe("validateInput", () => {
    const schema = object({ quantity: createIntegerSchema(RANGE) });

    test("returns the cast input without unknown keys", () => {
        expect(validateInput(schema, { quantity: "７", id: "x" })).toEqual({ quantity: 7 });
    });

    test("names the field and the value that failed", () => {
        expect(() => validateInput(schema, { quantity: "5.5" })).toThrow('quantity is "5.5"');
    });
});
