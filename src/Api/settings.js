import { DEFAULT_SETTINGS } from "../Config/defaults";
import { settingsSchema } from "../Domain/settings";
import { validateInput } from "../Domain/validation";
import { getAppState, updateAppState } from "./appState";

export const getSettings = async executor =>
    (await getAppState(executor)).settings ?? DEFAULT_SETTINGS;

export const saveSettings = (executor, settings) =>
    updateAppState(executor, { settings: JSON.stringify(validateInput(settingsSchema, settings)) });

export const updateSettings = (database, changes) =>
    database.runExclusive(async executor =>
        saveSettings(executor, { ...(await getSettings(executor)), ...changes }),
    );
