import { screen } from "@testing-library/react-native";
import { listAutomaticBackups } from "../../../src/Workflows/backup";
import { createTestDevice, pressControl, renderApp } from "../../helpers/app";
import { createMonitoredSqlite } from "../../helpers/monitoredSqlite";

export const WRITE_FAILED_MESSAGE = "Something went wrong. Nothing was saved. Try again.";

/** Returns a test device whose SQLite service can be made to fail. */
export const createMonitoredDevice = () => createTestDevice({ sqlite: createMonitoredSqlite() });

/** Rejects the next statement that starts with `sqlPrefix`. */
export const failNextStatement = (services, sqlPrefix) =>
    services.sqlite.failOnce(sql => sql.startsWith(sqlPrefix));

export const findHeading = name => screen.findByRole("heading", { name });

export const findAlert = name => screen.findByRole("alert", { name });

/** Returns the trigger of each automatic backup, the latest first. */
export const listBackupTriggers = async services =>
    (await listAutomaticBackups(services)).map(backup => backup.trigger);

export const launchEvents = async services => {
    await renderApp(services);
    await pressControl(/^Event: /);
};

export const chooseEventAction = async (eventName, actionName) => {
    await pressControl(`More actions: ${eventName}`);
    await pressControl(actionName);
};
