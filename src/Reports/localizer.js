import { formatDate, formatLocalTime, getLocalIsoDate } from "../Domain/dates";
import { formatCount, formatMoney, formatSignedMoney } from "../Domain/formatting";

/** Hermes on iOS has no compact notation. Largest unit first. */
const COMPACT_UNITS = {
    en: [
        { size: 1_000_000, suffix: "M" },
        { size: 1_000, suffix: "k" },
    ],
    ja: [
        { size: 100_000_000, suffix: "億" },
        { size: 10_000, suffix: "万" },
    ],
};

/** Binds the translation function `t` and the formatters to one language and currency symbol. */
export const createLocalizer = ({ t, language, currency }) => ({
    t,
    language,
    currency,
    formatAmount: amount => formatMoney(amount, currency),
    formatSignedAmount: amount => formatSignedMoney(amount, currency),
    formatIsoDate: (isoDate, style) => formatDate(isoDate, language, style),
    /** Formats a record's `at`, in its `utcOffsetMinutes` if it has one. */
    formatDateTime: (record, style) =>
        `${formatDate(getLocalIsoDate(record), language, style)} · ${formatLocalTime(record)}`,
    /** Formats 30000 as "30k" or "3万". */
    formatCompactNumber: value => {
        const unit = COMPACT_UNITS[language].find(({ size }) => value >= size);
        return unit ? `${value / unit.size}${unit.suffix}` : formatCount(value);
    },
});
