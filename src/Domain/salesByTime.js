import range from "lodash/range";
import sumBy from "lodash/sumBy";
import { groupBy } from "./collections";
import { getLocalIsoDate } from "./dates";

const HOURS_PER_DAY = 24;
const MILLISECONDS_PER_HOUR = 3_600_000;

const sumSales = hourTotals => ({
    revenue: sumBy(hourTotals, total => total.revenue),
    saleCount: sumBy(hourTotals, total => total.saleCount),
});

/**
 * Returns `{ hour, revenue, saleCount }` from the earliest to the latest hour of the day with
 * sales.
 */
export const sumSalesByHour = hourTotals => {
    const totalsByHour = groupBy(hourTotals, total => total.epochHour % HOURS_PER_DAY);
    const hours = Array.from(totalsByHour.keys());
    if (hours.length === 0) {
        return [];
    }
    return range(Math.min(...hours), Math.max(...hours) + 1).map(hour => ({
        hour,
        ...sumSales(totalsByHour.get(hour) ?? []),
    }));
};

// epochHour already includes the sale's offset.
const getIsoDate = ({ epochHour }) =>
    getLocalIsoDate({ at: epochHour * MILLISECONDS_PER_HOUR, utcOffsetMinutes: 0 });

/** Returns `{ isoDate, revenue, saleCount, hours }` for each day with sales. */
export const sumSalesByDay = hourTotals =>
    Array.from(groupBy(hourTotals, getIsoDate), ([isoDate, dayTotals]) => ({
        isoDate,
        ...sumSales(dayTotals),
        hours: sumSalesByHour(dayTotals),
    }));
