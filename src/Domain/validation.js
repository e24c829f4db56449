import { mixed, number, string, ValidationError } from "yup";
import { DomainError } from "./DomainError";
import { formatCount } from "./formatting";
import { countCodePoints, isIntegerInRange, parseInteger, sanitizeText } from "./parsing";

// A schema's message is `{ key, values }`: the form translates `validation.<key>` with `values`.

const isBlank = value => value === undefined || value === null;

/** A sanitised string of at most `maxLength` code points. Empty text becomes null. */
export const createOptionalTextSchema = maxLength =>
    string()
        .transform(value => (typeof value === "string" ? sanitizeText(value) || null : value))
        .nullable()
        .default(null)
        .test(
            "maxLength",
            { key: "tooLong", values: { max: maxLength } },
            value => isBlank(value) || countCodePoints(value) <= maxLength,
        );

export const createTextSchema = (maxLength, requiredKey = "required") =>
    createOptionalTextSchema(maxLength).test(
        "required",
        { key: requiredKey },
        // Strict validation skips the transform, so empty text can reach this test.
        value => !isBlank(value) && sanitizeText(value) !== "",
    );

const createRangeMessage = ({ min, max }) => ({
    key: "integerRange",
    values: { min: formatCount(min), max: formatCount(max) },
});

const castInteger = (value, _originalValue, _schema, { context }) => {
    if (typeof value !== "string") {
        return value;
    }
    // Unparsable text stays a string, so that the range test rejects it.
    return value.trim() === "" ? null : (parseInteger(value, context?.currency) ?? value);
};

/** An integer within `range`, given as a number or as typed text. Empty text becomes null. */
export const createOptionalIntegerSchema = range =>
    mixed()
        .transform(castInteger)
        .nullable()
        .default(null)
        .test(
            "integerRange",
            createRangeMessage(range),
            value => isBlank(value) || isIntegerInRange(value, range),
        );

export const createIntegerSchema = range =>
    createOptionalIntegerSchema(range).test(
        "required",
        createRangeMessage(range),
        value => !isBlank(value),
    );

/** The sign is a field of its own because the iOS number pad has no minus key. */
export const signSchema = number().oneOf([-1, 1]).required();

/** Returns `input` cast by `schema`, without unknown keys, or throws INVALID_INPUT. */
export const validateInput = (schema, input) => {
    try {
        return schema.validateSync(input, { stripUnknown: true });
    } catch (error) {
        if (!ValidationError.isError(error)) {
            throw error;
        }
        throw new DomainError(
            "INVALID_INPUT",
            `validateInput: ${error.path} is ${JSON.stringify(error.params?.value)}, which fails the "${error.type}" test`,
        );
    }
};
