import maxBy from "lodash/maxBy";
import { formatCount, formatPercent } from "../Domain/formatting";
import { createRow, translateColumns } from "./sections";

export const ITEM_COLUMN_KEYS = ["item", "unitCount", "revenue", "revenueShare", "sellThrough"];

export const buildItemSection = ({ items, unitCount, grossTotal }, { t, formatAmount }) => ({
    title: t("reports.byItem"),
    columns: translateColumns(t, ITEM_COLUMN_KEYS),
    boldColumnIndex: ITEM_COLUMN_KEYS.indexOf("revenue"),
    rows: items.map(item => ({
        cells: [
            item.product.name,
            formatCount(item.unitCount),
            formatAmount(item.revenue),
            formatPercent(item.revenueShare),
            formatPercent(item.sellThrough),
        ],
        note: item.inSetCount > 0 ? t("reports.inSets", { count: item.inSetCount }) : undefined,
    })),
    totalRow: createRow(
        t("common.total"),
        formatCount(unitCount),
        formatAmount(grossTotal),
        "",
        "",
    ),
});

/** Returns one chart bar per hour. The hour with the highest revenue has `isPeak`. */
export const buildHourBars = hours => {
    const peakHour = maxBy(hours, hour => hour.revenue);
    return hours.map(hour => ({
        label: `${hour.hour}:00`,
        value: hour.revenue,
        saleCount: hour.saleCount,
        isPeak: hour === peakHour,
    }));
};

export const buildHourSection = ({ hours }, { t, formatAmount }) => {
    if (hours.length === 0) {
        return null;
    }
    const bars = buildHourBars(hours);
    return {
        title: t("reports.byHour"),
        bars,
        columns: translateColumns(t, ["hour", "saleCount", "revenue"]),
        rows: bars.map(bar =>
            createRow(bar.label, formatCount(bar.saleCount), formatAmount(bar.value)),
        ),
    };
};

export const buildDaySection = ({ days }, { t, formatAmount, formatIsoDate }) => {
    if (days.length < 2) {
        return null;
    }
    return {
        title: t("reports.byDay"),
        columns: translateColumns(t, ["date", "saleCount", "revenue"]),
        rows: days.map(day =>
            createRow(
                formatIsoDate(day.isoDate),
                formatCount(day.saleCount),
                formatAmount(day.revenue),
            ),
        ),
    };
};

/** The fields of an event summary by which events are compared, with their formatters. */
export const listEventMeasures = ({ formatAmount }) => [
    { key: "grossTotal", format: formatAmount },
    { key: "saleCount", format: formatCount },
    { key: "unitCount", format: formatCount },
    { key: "averageSaleAmount", format: formatAmount },
];

export const buildEventSection = (report, localizer) => {
    const { t, formatAmount, formatIsoDate } = localizer;
    if (report.eventSummaries.length === 0) {
        return null;
    }
    const figures = [
        ...listEventMeasures(localizer),
        ...(report.hasCosts ? [{ key: "profit", format: formatAmount }] : []),
    ];
    const formatFigures = summary => figures.map(({ key, format }) => format(summary[key]));
    return {
        title: t("reports.byEvent"),
        columns: translateColumns(t, ["event", ...figures.map(figure => figure.key)]),
        rows: report.eventSummaries.map(summary => ({
            cells: [summary.event.name, ...formatFigures(summary)],
            note: formatIsoDate(summary.event.date),
        })),
        totalRow: createRow(t("common.total"), ...formatFigures(report)),
    };
};

export const buildPaymentSection = ({ payments }, { t, formatAmount }) => {
    if (payments.cashless.saleCount === 0) {
        return null;
    }
    return {
        title: t("reports.byPayment"),
        columns: translateColumns(t, ["paymentMethod", "saleCount", "revenue"]),
        rows: Object.entries(payments).map(([method, { saleCount, revenue }]) =>
            createRow(
                t(`sales.paymentMethods.${method}`),
                formatCount(saleCount),
                formatAmount(revenue),
            ),
        ),
    };
};
