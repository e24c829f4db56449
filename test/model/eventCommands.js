import fc from "fast-check";
import pull from "lodash/pull";
import {
    closeEvent,
    createEvent,
    deleteEvent,
    openEvent,
    selectEvent,
    setBroughtFilter,
    updateEvent,
} from "../../src/Api/events";
import { AMOUNT, NAME } from "./arbitraries";
import { assertRefusal, defineCommand } from "./defineCommand";
import { createCartModel, createEventModel, findOpenEvent } from "./model";

const targets = { event: model => model.events };

const closeEventModel = (model, event) => {
    if (event?.status === "open") {
        event.status = "closed";
        model.cart = createCartModel();
    }
};

export const runCreateEvent = async ({ model, database, ...fields }) => {
    const { id } = await createEvent(database, { ...fields, date: "2027-08-15" });
    model.events.push(createEventModel({ id, ...fields }));
};

export const runOpenEvent = async ({ model, database, event }) => {
    const previousEvent = findOpenEvent(model);
    await openEvent(database, { eventId: event.id, closingEventId: previousEvent?.id });
    if (previousEvent !== event) {
        closeEventModel(model, previousEvent);
        event.status = "open";
    }
};

export const EVENT_COMMANDS = [
    defineCommand("createEvent", {
        weight: 2,
        input: { name: NAME, openingCashAmount: AMOUNT },
        run: runCreateEvent,
    }),
    defineCommand("openEvent", { weight: 5, targets, run: runOpenEvent }),
    defineCommand("closeEvent", {
        targets,
        run: async ({ model, database, event }) => {
            await closeEvent(database, event.id);
            closeEventModel(model, event);
        },
    }),
    defineCommand("updateEvent", {
        targets,
        input: {
            changes: fc.record({ name: NAME, openingCashAmount: AMOUNT }, { requiredKeys: [] }),
        },
        run: async ({ database, event, changes }) => {
            await updateEvent(database, { eventId: event.id, ...changes });
            Object.assign(event, changes);
        },
    }),
    defineCommand("selectEvent", {
        targets,
        run: ({ database, event }) => selectEvent(database, event.id),
    }),
    defineCommand("setBroughtFilter", {
        targets,
        input: { broughtFilterOn: fc.boolean() },
        run: async ({ database, event, broughtFilterOn }) => {
            await setBroughtFilter(database, { eventId: event.id, broughtFilterOn });
            event.broughtFilterOn = broughtFilterOn;
        },
    }),
    defineCommand("deleteEvent", {
        targets,
        run: async ({ model, database, event }) => {
            const deletion = deleteEvent(database, event.id);
            if (model.sales.some(sale => sale.event === event)) {
                await assertRefusal(deletion, "EVENT_HAS_SALES");
                return;
            }
            await deletion;
            closeEventModel(model, event);
            pull(model.events, event);
        },
    }),
];
