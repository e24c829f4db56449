import round from "lodash/round";

const MINUS_SIGN = "−";
export const NO_VALUE = "—";

// Japanese and English group digits the same way.
const integerFormat = new Intl.NumberFormat("en-US");

const getMinusSign = value => (value < 0 ? MINUS_SIGN : "");
const getPlusSign = value => (value > 0 ? "+" : "");

/** Formats 1500 as "¥1,500" and -500 as "−¥500". */
export const formatMoney = (amount, currency) =>
    `${getMinusSign(amount)}${currency}${integerFormat.format(Math.abs(amount))}`;

export const formatSignedMoney = (amount, currency) =>
    `${getPlusSign(amount)}${formatMoney(amount, currency)}`;

export const formatCount = count => formatMoney(count, "");

export const formatSignedCount = count => formatSignedMoney(count, "");

// The ratio is rounded before it is scaled, because 0.575 * 100 is 57.49999999999999.
const convertToPercent = ratio => Math.round(round(ratio, 2) * 100);

/** Formats 0.425 as "43%", and null, the ratio with denominator 0, as "—". */
export const formatPercent = ratio =>
    ratio === null ? NO_VALUE : `${formatCount(convertToPercent(ratio))}%`;

/** Formats lines of `{ name, quantity }` as "Vol.3 × 2, Postcard × 1". */
export const formatLineSummary = lines =>
    lines.map(({ name, quantity }) => `${name} × ${quantity}`).join(", ");
