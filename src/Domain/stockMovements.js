import { array, object, string } from "yup";
import { MAX_LENGTH, RANGES } from "../Config/limits";
import {
    createIntegerSchema,
    createOptionalIntegerSchema,
    createOptionalTextSchema,
    createTextSchema,
    signSchema,
} from "./validation";

export const stockQuantitySchema = object({
    quantity: createIntegerSchema(RANGES.stockQuantity),
});

export const additionSchema = object({
    quantity: createIntegerSchema(RANGES.stockChange),
    note: createOptionalTextSchema(MAX_LENGTH.note),
});

export const adjustmentSchema = object({
    sign: signSchema,
    quantity: createIntegerSchema(RANGES.stockChange),
    note: createTextSchema(MAX_LENGTH.note, "reasonRequired"),
});

/** One optional quantity per product, as in a stock count or a carry-over. */
export const stockEntriesSchema = object({
    entries: array(
        object({
            productId: string().required(),
            quantity: createOptionalIntegerSchema(RANGES.stockQuantity),
        }),
    ).required(),
});
