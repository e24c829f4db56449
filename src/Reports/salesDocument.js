import { formatCount } from "../Domain/formatting";
import {
    buildCashSection,
    buildConsignorSection,
    buildProfitSection,
    buildStockCountSection,
} from "./reconciliationSections";
import {
    buildDaySection,
    buildEventSection,
    buildHourSection,
    buildItemSection,
    buildPaymentSection,
} from "./salesSections";

const buildSections = (builders, report, localizer) =>
    builders.map(buildSection => buildSection(report, localizer)).filter(Boolean);

/** Returns the sections that exist only for a circle that uses the matching feature. */
export const buildOptionalSections = (report, localizer) =>
    buildSections(
        [
            buildDaySection,
            buildPaymentSection,
            buildProfitSection,
            buildConsignorSection,
            buildCashSection,
            buildStockCountSection,
        ],
        report,
        localizer,
    );

/** Returns the headline `{ label, value, note }` figures, the gross total first. */
export const buildSummaryFigures = (report, { t, formatAmount }) => [
    { label: t("reports.grossTotal"), value: formatAmount(report.grossTotal) },
    { label: t("reports.columns.saleCount"), value: formatCount(report.saleCount) },
    {
        label: t("reports.unitsHandedOver"),
        value: formatCount(report.unitCount),
        note:
            report.freeCount > 0 ? t("reports.freeCount", { count: report.freeCount }) : undefined,
    },
    {
        label: t("reports.columns.averageSaleAmount"),
        value: formatAmount(report.averageSaleAmount),
    },
];

export const formatEventCaption = (event, { formatIsoDate }) =>
    `${event.name} · ${formatIsoDate(event.date)}`;

/** Turns a report into the formatted strings that the text, the PDF and its preview all lay out. */
export const buildSalesDocument = (report, localizer) => ({
    language: localizer.language,
    formatAxisValue: localizer.formatCompactNumber,
    title: localizer.t("reports.title"),
    subtitle: report.event
        ? formatEventCaption(report.event, localizer)
        : localizer.t("reports.allEvents"),
    figures: buildSummaryFigures(report, localizer),
    sections: [
        ...buildSections(
            [buildItemSection, buildHourSection, buildEventSection],
            report,
            localizer,
        ),
        ...buildOptionalSections(report, localizer),
    ],
});
