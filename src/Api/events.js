import { v4 as createUuid } from "uuid";
import { EMPTY_CART } from "../Domain/cart";
import { indexBy } from "../Domain/collections";
import { DomainError } from "../Domain/DomainError";
import { eventSchema } from "../Domain/events";
import { validateInput } from "../Domain/validation";
import { updateAppState } from "./appState";
import { saveCart } from "./cart";
import {
    countRecords,
    getRecord,
    hasRecords,
    insertRecords,
    listRecordsByClause,
    updateRecord,
} from "./records";
import { RECORD_TYPES } from "./recordTypes";

const EVENTS = RECORD_TYPES.events;

export const EVENT_ORDER_SQL = "ORDER BY date DESC, rowid DESC";

/** The record types that are deleted together with their event. */
const DEPENDENT_TYPE_NAMES = [
    "stockMovements",
    "consignments",
    "expenses",
    "cashMovements",
    "cashCounts",
    "stockCounts",
];

export const getEvent = (executor, eventId) => getRecord(executor, EVENTS, eventId);

/** Returns the events, the latest date first. */
export const listEvents = executor => listRecordsByClause(executor, EVENTS, EVENT_ORDER_SQL);

export const findOpenEvent = async executor =>
    (await listRecordsByClause(executor, EVENTS, "WHERE status = 'open'"))[0] ?? null;

/** Returns each event with the `grossTotal` and `saleCount` of its completed sales. */
export const listEventSummaries = database =>
    database.runExclusive(async executor => {
        const totals = await executor.executeSql(
            `SELECT event_id AS id, SUM(total) AS grossTotal, COUNT(*) AS saleCount
            FROM sales WHERE status = 'completed' GROUP BY event_id`,
        );
        const totalsByEventId = indexBy(totals, total => total.id);
        return (await listEvents(executor)).map(event => ({
            ...event,
            grossTotal: 0,
            saleCount: 0,
            ...totalsByEventId.get(event.id),
        }));
    });

/** Returns whether the event has sales, and the counts of the records that deleting it deletes. */
export const getEventUsage = (database, eventId) =>
    database.runExclusive(async executor => {
        const recordCounts = {};
        for (const typeName of DEPENDENT_TYPE_NAMES) {
            recordCounts[typeName] = await countRecords(executor, RECORD_TYPES[typeName], {
                eventId,
            });
        }
        return {
            hasSales: await hasRecords(executor, RECORD_TYPES.sales, { eventId }),
            recordCounts,
        };
    });

export const selectEvent = (executor, eventId) =>
    updateAppState(executor, { selectedEventId: eventId });

/** Creates a planned event and selects it. */
export const createEvent = (database, input) =>
    database.runTransaction(async transaction => {
        const event = {
            ...validateInput(eventSchema, input),
            id: createUuid(),
            status: "planned",
            createdAt: Date.now(),
            openedAt: null,
            closedAt: null,
            broughtFilterOn: false,
        };
        await insertRecords(transaction, EVENTS, [event]);
        await selectEvent(transaction, event.id);
        return event;
    });

/** Changes any of `name`, `date` and `openingCashAmount`. */
export const updateEvent = (database, { eventId, ...changes }) =>
    database.runExclusive(async executor => {
        const event = await getEvent(executor, eventId);
        await updateRecord(
            executor,
            EVENTS,
            eventId,
            validateInput(eventSchema, { ...event, ...changes }),
        );
    });

export const setBroughtFilter = (database, { eventId, broughtFilterOn }) =>
    updateRecord(database, EVENTS, eventId, { broughtFilterOn });

const closeOpenEvent = async (transaction, eventId) => {
    await updateRecord(transaction, EVENTS, eventId, { status: "closed", closedAt: Date.now() });
    await saveCart(transaction, EMPTY_CART);
};

/** Closes the event and discards its cart. An event that is not open stays as it is. */
export const closeEvent = (database, eventId) =>
    database.runTransaction(async transaction => {
        if ((await getEvent(transaction, eventId)).status === "open") {
            await closeOpenEvent(transaction, eventId);
        }
    });

/**
 * Opens or reopens the event and selects it. While another event is open, `closingEventId` must
 * name it, and it is closed in the same transaction.
 */
export const openEvent = (database, { eventId, closingEventId = null }) =>
    database.runTransaction(async transaction => {
        const event = await getEvent(transaction, eventId);
        const previousEvent = await findOpenEvent(transaction);
        if (previousEvent !== null && previousEvent.id !== eventId) {
            if (previousEvent.id !== closingEventId) {
                throw new DomainError(
                    "ANOTHER_EVENT_OPEN",
                    `openEvent: event ${previousEvent.id} is open, but closingEventId is ${closingEventId}`,
                );
            }
            await closeOpenEvent(transaction, closingEventId);
        }
        await updateRecord(transaction, EVENTS, eventId, {
            status: "open",
            openedAt: event.openedAt ?? Date.now(),
            closedAt: null,
        });
        await selectEvent(transaction, eventId);
    });

/** Deletes an event that has no sales, voided ones included, with its other records. */
export const deleteEvent = (database, eventId) =>
    database.runTransaction(async transaction => {
        if (await hasRecords(transaction, RECORD_TYPES.sales, { eventId })) {
            throw new DomainError("EVENT_HAS_SALES", `deleteEvent: event ${eventId} has sales`);
        }
        if ((await getEvent(transaction, eventId)).status === "open") {
            await saveCart(transaction, EMPTY_CART);
        }
        await transaction.executeSql("DELETE FROM events WHERE id = ?", [eventId]);
    });
