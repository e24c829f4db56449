import { object, string } from "yup";
import { MAX_LENGTH, RANGES } from "../Config/limits";
import { isIsoDate } from "./dates";
import { createOptionalIntegerSchema, createTextSchema } from "./validation";

export const eventSchema = object({
    name: createTextSchema(MAX_LENGTH.name, "nameRequired"),
    date: string().test("isoDate", { key: "dateRequired" }, isIsoDate),
    openingCashAmount: createOptionalIntegerSchema(RANGES.amount)
        .transform(amount => amount ?? 0)
        .default(0),
});
