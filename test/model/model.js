import sumBy from "lodash/sumBy";

// The rules of stock and money, restated over plain objects. This file imports nothing from src/.
// Records refer to each other by object, and a product's `components` is null unless it is a set.

export const createCartModel = () => ({ lines: [], taps: [], paymentKey: null, enteredAmount: 0 });

export const createModel = () => ({
    events: [],
    products: [],
    sales: [],
    cart: createCartModel(),
    settings: { currency: "¥", startAtExact: false },
    backup: null,
});

export const createEventModel = fields => ({
    status: "planned",
    stocks: {},
    expenses: [],
    cashMovements: [],
    countedAmount: null,
    broughtFilterOn: false,
    ...fields,
});

export const findOpenEvent = model => model.events.find(event => event.status === "open");

export const listSingleProducts = model =>
    model.products.filter(product => product.components === null);

/** Returns what was entered for the product in the event, as an object that commands modify. */
export const getStock = (event, product) => {
    event.stocks[product.id] ??= {
        broughtCount: 0,
        addedCount: 0,
        adjustedCount: 0,
        hasMovements: false,
        consignorName: null,
        countedQuantity: null,
    };
    return event.stocks[product.id];
};

/** Returns the `{ product, quantity, unitPrice }` copies that a sale line takes from stock. */
const listCopies = line =>
    line.components?.map(({ product, quantity, unitPrice }) => ({
        product,
        quantity: quantity * line.quantity,
        unitPrice: line.isFree ? 0 : unitPrice,
    })) ?? [line];

export const sumLineTotals = lines => sumBy(lines, line => line.unitPrice * line.quantity);

/** Voided sales count. */
export const hasProductSales = (model, product) => {
    const lines = model.sales.flatMap(sale => sale.lines);
    return [...lines, ...lines.flatMap(listCopies)].some(line => line.product === product);
};

const listCompletedSales = (model, event) =>
    model.sales.filter(sale => sale.event === event && !sale.isVoided);

const listLines = sales => sales.flatMap(sale => sale.lines);

export const calculateRemainingCount = (model, event, product) => {
    if (product.components !== null) {
        const setCounts = product.components.map(component =>
            Math.floor(
                calculateRemainingCount(model, event, component.product) / component.quantity,
            ),
        );
        return setCounts.length === 0 ? 0 : Math.min(...setCounts);
    }
    const { broughtCount, addedCount, adjustedCount } = getStock(event, product);
    const copies = listLines(listCompletedSales(model, event)).flatMap(listCopies);
    const soldCount = sumBy(copies, copy => (copy.product === product ? copy.quantity : 0));
    return broughtCount + addedCount + adjustedCount - soldCount;
};

export const calculateProductRevenue = (model, event, product) =>
    sumLineTotals(
        listLines(listCompletedSales(model, event)).filter(line => line.product === product),
    );

export const calculateExpectedCash = (model, event) => {
    const cashSales = listCompletedSales(model, event).filter(
        sale => sale.paymentMethod === "cash",
    );
    return (
        event.openingCashAmount +
        sumLineTotals(listLines(cashSales)) +
        sumBy(event.cashMovements, movement => movement.amount)
    );
};

const calculateOwedAmount = (model, event) =>
    sumLineTotals(
        listLines(listCompletedSales(model, event))
            .flatMap(listCopies)
            .filter(copy => getStock(event, copy.product).consignorName !== null),
    );

export const calculateSummary = (model, events) => {
    const sales = events.flatMap(event => listCompletedSales(model, event));
    const lines = listLines(sales);
    const grossTotal = sumLineTotals(lines);
    const owedAmount = sumBy(events, event => calculateOwedAmount(model, event));
    const expenses = events.flatMap(event => event.expenses);
    return {
        grossTotal,
        saleCount: sales.length,
        unitCount: sumBy(lines, line => line.quantity),
        freeCount: sumBy(lines, line => (line.isFree ? line.quantity : 0)),
        owedAmount,
        profit: grossTotal - owedAmount - sumBy(expenses, expense => expense.amount),
    };
};
