import { number, object } from "yup";
import { MAX_LENGTH, RANGES } from "../Config/limits";
import { createIntegerSchema, createOptionalTextSchema, createTextSchema } from "./validation";

export const broughtSchema = object({
    quantity: createIntegerSchema(RANGES.stockQuantity),
});

export const additionSchema = object({
    quantity: createIntegerSchema(RANGES.stockChange),
    note: createOptionalTextSchema(MAX_LENGTH.note),
});

/** The sign is a field of its own because the iOS number pad has no minus key. */
export const adjustmentSchema = object({
    sign: number().oneOf([-1, 1]).required(),
    quantity: createIntegerSchema(RANGES.stockChange),
    note: createTextSchema(MAX_LENGTH.note, "reasonRequired"),
});
