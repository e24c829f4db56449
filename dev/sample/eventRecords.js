import map from "lodash/map";
import sumBy from "lodash/sumBy";
import { buildCashBalance } from "../../src/Domain/cash";
import { PRODUCTS } from "./products";
import { buildSales } from "./sales";

const SETUP_HOUR = 9;
const CLOSING_HOUR = 16;

const buildEvent = (event, { firstDay, language }) => {
    const lastDay = firstDay.add(event.hourlySaleCounts.length - 1, "day");
    return {
        id: event.id,
        name: event.name[language],
        date: firstDay.format("YYYY-MM-DD"),
        status: event.status,
        createdAt: firstDay.subtract(5, "month").valueOf(),
        openedAt: event.status === "planned" ? null : firstDay.hour(SETUP_HOUR).valueOf(),
        closedAt: event.status === "closed" ? lastDay.hour(CLOSING_HOUR).valueOf() : null,
        openingCashAmount: event.openingCashAmount,
        broughtFilterOn: false,
    };
};

/** Completes stock movements, cash movements or expenses with their id, event, note and time. */
const buildTimedRecords = (entries, { idPrefix, eventId, firstDay, language }) =>
    map(entries, ({ hour = SETUP_HOUR, note, ...fields }, index) => ({
        ...fields,
        id: `${eventId}-${idPrefix}-${index}`,
        eventId,
        note: note?.[language] ?? null,
        at: firstDay.hour(hour).valueOf(),
    }));

const listStockMovements = ({ broughtCounts, stockMovements = [] }) => [
    ...map(broughtCounts, (quantity, productId) => ({ productId, kind: "brought", quantity })),
    ...stockMovements,
];

const buildLineComponents = line =>
    map(PRODUCTS[line.productId].componentIds, productId => ({
        saleLineId: line.id,
        productId,
        quantity: 1,
        unitPrice: PRODUCTS[productId].price,
    }));

/** Splits `amount`, a multiple of 100, into mostly 1,000 yen notes and two kinds of coin. */
const splitIntoDenominations = amount => {
    const noteCount = Math.floor((amount * 0.75) / 1000);
    const largeCoinCount = Math.floor((amount * 0.2) / 500);
    const remainingAmount = amount - noteCount * 1000 - largeCoinCount * 500;
    return [
        { denomination: 1000, quantity: noteCount },
        { denomination: 500, quantity: largeCoinCount },
        { denomination: 100, quantity: remainingAmount / 100 },
    ];
};

const buildCashCounts = (event, sales) => {
    if (event.cashCountDifference === undefined) {
        return [];
    }
    const cashSales = sales.filter(
        sale => sale.status === "completed" && sale.paymentMethod === "cash",
    );
    const { expectedAmount } = buildCashBalance({
        ...event,
        cashRevenue: sumBy(cashSales, sale => sale.total),
        cashCounts: [],
    });
    return splitIntoDenominations(expectedAmount + event.cashCountDifference).map(entry => ({
        ...entry,
        eventId: event.id,
    }));
};

/** Returns every record of one entry of EVENTS, keyed by its array in a snapshot. */
export const buildEventRecords = (event, context) => {
    const eventId = event.id;
    const sales = buildSales(event, context);
    const saleLines = sales.flatMap(sale => sale.lines);
    const buildRecords = (idPrefix, entries) =>
        buildTimedRecords(entries, { ...context, idPrefix, eventId });

    return {
        events: [buildEvent(event, context)],
        stockMovements: buildRecords("stock", listStockMovements(event)),
        sales: sales.map(({ lines, ...sale }) => sale),
        saleLines,
        saleLineComponents: saleLines.flatMap(buildLineComponents),
        consignments: map(event.consignorNames, (name, productId) => ({
            eventId,
            productId,
            consignorName: name[context.language],
        })),
        cashMovements: buildRecords("cash", event.cashMovements),
        cashCounts: buildCashCounts(event, sales),
        stockCounts: map(event.stockCounts, (quantity, productId) => ({
            eventId,
            productId,
            quantity,
        })),
        expenses: buildRecords("expense", event.expenses),
    };
};
