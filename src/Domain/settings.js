import attempt from "lodash/attempt";
import isPlainObject from "lodash/isPlainObject";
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

/** Returns the settings in `json`, or null when `json` is null or corrupt. */
export const parseStoredSettings = json => {
    const storedSettings = attempt(JSON.parse, json);
    if (!isPlainObject(storedSettings)) {
        return null;
    }
    const settings = { ...DEFAULT_SETTINGS, ...storedSettings };
    return settingsSchema.isValidSync(settings, { strict: true }) ? settings : null;
};
