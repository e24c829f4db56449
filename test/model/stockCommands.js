import fc from "fast-check";
import { deleteConsignment, setConsignment } from "../../src/Api/consignments";
import {
    addStock,
    adjustStock,
    listStockLevels,
    setBroughtCount,
    setBroughtCounts,
} from "../../src/Api/stock";
import { adjustStockToCount, saveStockCounts } from "../../src/Api/stockCounts";
import { listCarryOverEntries } from "../../src/Domain/carryOver";
import { SIGN, STOCK_CHANGE, STOCK_QUANTITY } from "./arbitraries";
import { defineCommand } from "./defineCommand";
import { calculateRemainingCount, getStock, listSingleProducts } from "./model";

/** A command on one single product in one event. `run` also receives their `ids` and `stock`. */
const defineStockCommand = (name, { run, ...options }) =>
    defineCommand(name, {
        ...options,
        targets: { event: model => model.events, product: listSingleProducts },
        run: values => {
            const { event, product } = values;
            return run({
                ...values,
                ids: { eventId: event.id, productId: product.id },
                stock: getStock(event, product),
            });
        },
    });

export const STOCK_COMMANDS = [
    defineStockCommand("setBroughtCount", {
        weight: 4,
        input: { quantity: STOCK_QUANTITY },
        run: async ({ database, ids, stock, quantity }) => {
            await setBroughtCount(database, { ...ids, quantity });
            stock.broughtCount = quantity;
            stock.hasMovements = true;
        },
    }),
    defineStockCommand("addStock", {
        input: { quantity: STOCK_CHANGE },
        run: async ({ database, ids, stock, quantity }) => {
            await addStock(database, { ...ids, quantity });
            stock.addedCount += quantity;
            stock.hasMovements = true;
        },
    }),
    defineStockCommand("adjustStock", {
        input: { sign: SIGN, quantity: STOCK_CHANGE },
        run: async ({ database, ids, stock, sign, quantity }) => {
            await adjustStock(database, { ...ids, sign, quantity, note: "Recount" });
            stock.adjustedCount += sign * quantity;
            stock.hasMovements = true;
        },
    }),
    defineStockCommand("saveStockCounts", {
        input: { quantity: fc.option(STOCK_QUANTITY) },
        run: async ({ database, event, product, stock, quantity }) => {
            await saveStockCounts(database, {
                eventId: event.id,
                entries: [{ productId: product.id, quantity }],
            });
            stock.countedQuantity = quantity;
        },
    }),
    defineStockCommand("adjustStockToCount", {
        input: { quantity: STOCK_QUANTITY },
        run: async ({ model, database, event, product, ids, stock, quantity }) => {
            await adjustStockToCount(database, { ...ids, quantity, note: "Recount" });
            const difference = quantity - calculateRemainingCount(model, event, product);
            stock.countedQuantity = quantity;
            stock.adjustedCount += difference;
            stock.hasMovements ||= difference !== 0;
        },
    }),
    defineStockCommand("setConsignment", {
        weight: 3,
        input: { consignorName: fc.constantFrom("Moon Press", "星屑書房") },
        run: async ({ database, ids, stock, consignorName }) => {
            await setConsignment(database, { ...ids, consignorName });
            stock.consignorName = consignorName;
        },
    }),
    defineStockCommand("deleteConsignment", {
        run: async ({ database, ids, stock }) => {
            await deleteConsignment(database, ids);
            stock.consignorName = null;
        },
    }),
    defineCommand("carryOverStock", {
        targets: { sourceEvent: model => model.events, event: model => model.events },
        run: async ({ model, database, sourceEvent, event }) => {
            const entries = listCarryOverEntries(await listStockLevels(database, sourceEvent.id))
                .filter(entry => entry.quantity !== null)
                .map(({ product, quantity }) => ({ productId: product.id, quantity }));
            await setBroughtCounts(database, { eventId: event.id, entries });

            for (const product of listSingleProducts(model)) {
                const broughtCount = calculateRemainingCount(model, sourceEvent, product);
                const isOwnProduct = getStock(sourceEvent, product).consignorName === null;
                if (broughtCount > 0 && isOwnProduct && !product.archived) {
                    Object.assign(getStock(event, product), { broughtCount, hasMovements: true });
                }
            }
        },
    }),
];
