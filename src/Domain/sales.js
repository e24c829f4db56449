import { object } from "yup";
import { MAX_LENGTH } from "../Config/limits";
import { createOptionalTextSchema } from "./validation";

export const PAYMENT_METHODS = ["cash", "cashless"];

export const voidSchema = object({
    reason: createOptionalTextSchema(MAX_LENGTH.note),
});

/** A free line has unitPrice 0, so it needs no special case. */
export const calculateLineTotal = ({ unitPrice, quantity }) => unitPrice * quantity;
