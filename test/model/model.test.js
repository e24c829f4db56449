import fc from "fast-check";
import { createTestDatabase } from "../helpers/database";
import { APP_COMMANDS } from "./appCommands";
import { assertAgreement, assertBackupRoundTrip } from "./assertions";
import { CART_COMMANDS } from "./cartCommands";
import { defineCommand } from "./defineCommand";
import { EVENT_COMMANDS, runCreateEvent, runOpenEvent } from "./eventCommands";
import { createModel } from "./model";
import { MONEY_COMMANDS } from "./moneyCommands";
import { PRODUCT_COMMANDS, runCreateProduct } from "./productCommands";
import { SALE_COMMANDS } from "./saleCommands";
import { STOCK_COMMANDS } from "./stockCommands";

// A longer search: MODEL_SEED=2 MODEL_RUN_COUNT=300 npx jest test/model
const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 100);
const MAX_COMMAND_COUNT = 200;

const COMMANDS = [
    ...EVENT_COMMANDS,
    ...PRODUCT_COMMANDS,
    ...STOCK_COMMANDS,
    ...CART_COMMANDS,
    ...SALE_COMMANDS,
    ...MONEY_COMMANDS,
    ...APP_COMMANDS,
    // A comparison costs far more than a write, so it runs at random points and after the last write.
    defineCommand("assertAgreement", {
        weight: 8,
        run: ({ model, database }) => assertAgreement(model, database),
    }),
];

/** Starts with an open event and two products, so that short sequences can sell too. */
const createInitialState = async () => {
    const state = { model: createModel(), database: await createTestDatabase() };
    await runCreateEvent({ ...state, name: "Summer Fair", openingCashAmount: 0 });
    await runOpenEvent({ ...state, event: state.model.events[0] });
    await runCreateProduct({ ...state, name: "Vol.3", price: 500 });
    await runCreateProduct({ ...state, name: "Postcard", price: 100 });
    return state;
};

test("stock, reports, CSV and backups agree with the model after any sequence of writes", async () => {
    const executedNames = new Set();
    const sequenceArbitrary = fc.commands([fc.oneof(...COMMANDS)], {
        maxCommands: MAX_COMMAND_COUNT,
        size: "max",
    });
    const property = fc
        .asyncProperty(sequenceArbitrary, async commands => {
            const { model, database } = await createInitialState();
            await fc.asyncModelRun(() => ({ model, real: { database, executedNames } }), commands);
            await assertAgreement(model, database);
            await assertBackupRoundTrip(model, database);
        })
        .afterEach(() => jest.restoreAllMocks());

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });

    expect(executedNames).toEqual(new Set(COMMANDS.map(command => command.name)));
});
