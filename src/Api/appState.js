import { parseStoredSettings } from "../Domain/settings";
import { parseStoredCart } from "../Domain/storedCart";
import { updateRecord } from "./records";

const APP_STATE = { table: "app_state" };
const APP_STATE_ID = 1;

/** `cart` is null when it is corrupt; `settings` is null when it is corrupt or not stored yet. */
export const getAppState = async executor => {
    const [row] = await executor.executeSql(
        `SELECT settings, cart, selected_event_id AS selectedEventId, last_backup_at AS lastBackupAt
        FROM app_state`,
    );
    return { ...row, settings: parseStoredSettings(row.settings), cart: parseStoredCart(row.cart) };
};

export const updateAppState = (executor, changes) =>
    updateRecord(executor, APP_STATE, APP_STATE_ID, changes);
