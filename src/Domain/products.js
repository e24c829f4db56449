import countBy from "lodash/countBy";
import minBy from "lodash/minBy";
import truncate from "lodash/truncate";
import uniq from "lodash/uniq";
import { array, boolean, object, string } from "yup";
import { MAX_COVER_BYTES, MAX_LENGTH, RANGES } from "../Config/limits";
import { TAG_COLORS } from "../Config/theme";
import { DomainError } from "./DomainError";
import { createIntegerSchema, createOptionalTextSchema, createTextSchema } from "./validation";

export const PRODUCT_KINDS = ["single", "set"];
export const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const IMAGE_DATA_URI_PREFIX = /^data:image\/[a-z]+;base64,/;

const componentSchema = object({
    productId: string().required(),
    quantity: createIntegerSchema(RANGES.componentQuantity),
});

export const productSchema = object({
    name: createTextSchema(MAX_LENGTH.name, "nameRequired"),
    price: createIntegerSchema(RANGES.price),
    category: createOptionalTextSchema(MAX_LENGTH.category),
    color: string().required().matches(HEX_COLOR_PATTERN),
    lowThreshold: createIntegerSchema(RANGES.stockQuantity),
    ageRestricted: boolean().default(false),
    kind: string().oneOf(PRODUCT_KINDS).default("single"),
    components: array(componentSchema)
        .default([])
        .when("kind", {
            is: "set",
            then: schema => schema.min(1, { key: "componentsRequired" }),
            otherwise: schema => schema.transform(() => []),
        }),
});

/** A cover is always inline data, so that displaying one can never make a network request. */
export const isCoverDataUri = value =>
    typeof value === "string" &&
    value.length <= MAX_COVER_BYTES &&
    IMAGE_DATA_URI_PREFIX.test(value);

export const assertCoverDataUri = dataUri => {
    if (!isCoverDataUri(dataUri)) {
        throw new DomainError(
            "IMAGE_UNUSABLE",
            `assertCoverDataUri: dataUri "${truncate(dataUri)}" has ${dataUri.length} bytes, expected a base64 image of at most ${MAX_COVER_BYTES}`,
        );
    }
};

export const getLeastUsedColor = products => {
    const usageCounts = countBy(products, product => product.color);
    return minBy(Object.values(TAG_COLORS), color => usageCounts[color] ?? 0);
};

/** Returns the distinct categories, in catalogue order. */
export const listCategories = products =>
    uniq(products.map(product => product.category)).filter(category => category !== null);
