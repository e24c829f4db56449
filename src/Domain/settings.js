import { array, boolean, object, string } from "yup";
import { DEFAULT_SETTINGS, LANGUAGES } from "../Config/defaults";
import { MAX_LENGTH, RANGES } from "../Config/limits";
import { createIntegerSchema, createTextSchema } from "./validation";

export const settingsSchema = object({
    soundOn: boolean().required(),
    currency: createTextSchema(MAX_LENGTH.currency),
    defaultLowThreshold: createIntegerSchema(RANGES.stockQuantity),
    language: string().oneOf(LANGUAGES).required(),
    hapticsOn: boolean().required(),
    keepScreenOn: boolean().required(),
    cashlessOn: boolean().required(),
    startAtExact: boolean().required(),
    quickAmounts: array(createIntegerSchema(RANGES.quickAmount))
        .length(DEFAULT_SETTINGS.quickAmounts.length)
        .required(),
});
