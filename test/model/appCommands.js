import fc from "fast-check";
import cloneDeep from "lodash/cloneDeep";
import { restoreSnapshot, setLastBackupTime } from "../../src/Api/backup";
import { updateSettings } from "../../src/Api/settings";
import { prepareLaunch } from "../../src/Api/sharedState";
import { createBackupText } from "../../src/Workflows/backup";
import { parseBackupText } from "../../src/Workflows/restore";
import { defineCommand } from "./defineCommand";
import { createCartModel } from "./model";

export const APP_COMMANDS = [
    defineCommand("updateSettings", {
        weight: 3,
        input: {
            changes: fc.record(
                { startAtExact: fc.boolean(), currency: fc.constantFrom("¥", "NT$") },
                { requiredKeys: [] },
            ),
        },
        run: async ({ model, database, changes }) => {
            await updateSettings(database, changes);
            Object.assign(model.settings, changes);
        },
    }),
    defineCommand("prepareLaunch", {
        run: ({ database }) => prepareLaunch(database, { deviceLanguage: "ja" }),
    }),
    defineCommand("exportBackup", {
        run: async ({ model, database }) => {
            const { events, products, sales, settings } = model;
            model.backup = {
                text: await createBackupText({ database }),
                state: cloneDeep({ events, products, sales, settings }),
            };
            await setLastBackupTime(database, Date.now());
        },
    }),
    defineCommand("restoreBackup", {
        targets: { backup: model => (model.backup === null ? [] : [model.backup]) },
        run: async ({ model, database, backup }) => {
            await restoreSnapshot(database, await parseBackupText(backup.text));
            Object.assign(model, cloneDeep(backup.state), { cart: createCartModel() });
        },
    }),
];
