import mapValues from "lodash/mapValues";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";
import { buildCashBalance } from "./cash";
import { groupBy, indexBy } from "./collections";
import { buildConsignors, calculateOwedAmount } from "./consignments";
import { calculateCountDifference } from "./counts";
import { calculateRatio, calculateSellThrough } from "./ratios";
import { sumSalesByDay, sumSalesByHour } from "./salesByTime";
import { buildStockLevels, getStockedCount } from "./stockLevels";

const getEventProductKey = ({ eventId, productId }) => `${eventId} ${productId}`;

const sumOwedAmount = ({ saleTotals, consignments }) => {
    const consignedKeys = new Set(consignments.map(getEventProductKey));
    const consignedTotals = saleTotals.filter(total =>
        consignedKeys.has(getEventProductKey(total)),
    );
    return sumBy(consignedTotals, calculateOwedAmount);
};

const buildSummary = ({ hourTotals, saleTotals, consignments, expenses }) => {
    const grossTotal = sumBy(hourTotals, total => total.revenue);
    const saleCount = sumBy(hourTotals, total => total.saleCount);
    const cashlessRevenue = sumBy(hourTotals, total => total.cashlessRevenue);
    const cashlessSaleCount = sumBy(hourTotals, total => total.cashlessSaleCount);
    const owedAmount = sumOwedAmount({ saleTotals, consignments });
    const expenseAmount = sumBy(expenses, expense => expense.amount);
    return {
        grossTotal,
        saleCount,
        unitCount: sumBy(saleTotals, total => total.unitCount),
        freeCount: sumBy(saleTotals, total => total.freeCount),
        averageSaleAmount: Math.round(calculateRatio(grossTotal, saleCount) ?? 0),
        payments: {
            cash: {
                revenue: grossTotal - cashlessRevenue,
                saleCount: saleCount - cashlessSaleCount,
            },
            cashless: { revenue: cashlessRevenue, saleCount: cashlessSaleCount },
        },
        owedAmount,
        expenseAmount,
        hasCosts: owedAmount + expenseAmount > 0,
        profit: grossTotal - owedAmount - expenseAmount,
    };
};

/** Returns one item per product that was stocked or sold, by descending revenue. */
const buildItems = ({ products, saleTotals, movementTotals }, grossTotal) => {
    const saleTotalsByProductId = groupBy(saleTotals, total => total.productId);
    const movementTotalsByProductId = groupBy(movementTotals, total => total.productId);
    const buildItem = product => {
        const productSales = saleTotalsByProductId.get(product.id) ?? [];
        const unitCount = sumBy(productSales, total => total.unitCount);
        const inSetCount = sumBy(productSales, total => total.inSetCount);
        const revenue = sumBy(productSales, total => total.revenue);
        const soldCount = unitCount + inSetCount;
        const stockedCount = sumBy(
            movementTotalsByProductId.get(product.id) ?? [],
            getStockedCount,
        );
        return {
            product,
            unitCount,
            inSetCount,
            soldCount,
            stockedCount,
            revenue,
            revenueShare: calculateRatio(revenue, grossTotal),
            sellThrough: calculateSellThrough({ soldCount, stockedCount }),
        };
    };
    const items = products
        .map(buildItem)
        .filter(item => item.soldCount > 0 || item.stockedCount > 0);
    return orderBy(items, item => item.revenue, "desc");
};

const buildCommonReport = totals => {
    const summary = buildSummary(totals);
    return {
        ...summary,
        hasSales: totals.hasSales,
        items: buildItems(totals, summary.grossTotal),
        hours: sumSalesByHour(totals.hourTotals),
        expenses: totals.expenses,
        // The parts below belong to one scope and stay empty in the other.
        event: null,
        days: [],
        cashBalance: null,
        stockCountResults: [],
        consignors: [],
        eventSummaries: [],
    };
};

/** `difference` is counted − remaining, or null while the product is not counted. */
const buildStockCountResults = (stockLevels, storedCounts) => {
    const countsByProductId = indexBy(storedCounts, count => count.productId);
    return stockLevels
        .filter(
            ({ product, hasRemainingCount }) =>
                product.kind === "single" &&
                (hasRemainingCount || countsByProductId.has(product.id)),
        )
        .map(({ product, remainingCount }) => {
            const countedQuantity = countsByProductId.get(product.id)?.quantity ?? null;
            const difference = calculateCountDifference(countedQuantity, remainingCount);
            return { product, remainingCount, countedQuantity, difference };
        });
};

export const buildEventReport = ({ event, cashMovements, cashCounts, stockCounts, ...totals }) => {
    const report = buildCommonReport(totals);
    const stockLevels = buildStockLevels(totals);
    return {
        ...report,
        event,
        days: sumSalesByDay(totals.hourTotals),
        cashBalance: buildCashBalance({
            openingCashAmount: event.openingCashAmount,
            cashRevenue: report.payments.cash.revenue,
            cashMovements,
            cashCounts,
        }),
        stockCountResults: buildStockCountResults(stockLevels, stockCounts),
        consignors: buildConsignors(stockLevels),
    };
};

/** Returns a summary per event that has completed sales or expenses. */
const buildEventSummaries = (events, { hourTotals, saleTotals, consignments, expenses }) => {
    const groups = mapValues({ hourTotals, saleTotals, consignments, expenses }, records =>
        groupBy(records, record => record.eventId),
    );
    return events
        .map(event => ({
            event,
            ...buildSummary(
                mapValues(groups, recordsByEventId => recordsByEventId.get(event.id) ?? []),
            ),
        }))
        .filter(summary => summary.saleCount > 0 || summary.hasCosts);
};

export const buildAllEventsReport = ({ events, ...totals }) => ({
    ...buildCommonReport(totals),
    eventSummaries: buildEventSummaries(events, totals),
});
