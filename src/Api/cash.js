import { v4 as createUuid } from "uuid";
import { cashCountSchema, cashMovementSchema } from "../Domain/cash";
import { validateInput } from "../Domain/validation";
import { insertRecords } from "./records";
import { RECORD_TYPES } from "./recordTypes";

/** Records cash put into the box (`sign` 1) or taken out of it (`sign` -1). */
export const createCashMovement = async (database, { eventId, ...input }) => {
    const { sign, amount, note } = validateInput(cashMovementSchema, input);
    const cashMovement = { id: createUuid(), eventId, amount: sign * amount, note, at: Date.now() };
    await insertRecords(database, RECORD_TYPES.cashMovements, [cashMovement]);
    return cashMovement;
};

export const deleteCashMovement = async (database, cashMovementId) => {
    await database.executeSql("DELETE FROM cash_movements WHERE id = ?", [cashMovementId]);
};

/** Replaces the event's count with `{ denomination, quantity }` entries; null is "not counted". */
export const saveCashCount = (database, { eventId, ...input }) =>
    database.runTransaction(async transaction => {
        const records = validateInput(cashCountSchema, input)
            .entries.filter(entry => entry.quantity !== null)
            .map(entry => ({ ...entry, eventId }));
        await transaction.executeSql("DELETE FROM cash_counts WHERE event_id = ?", [eventId]);
        await insertRecords(transaction, RECORD_TYPES.cashCounts, records);
    });
