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

/** Formats 0.425 as "43%", and null, the ratio with denominator 0, as "—". */
export const formatPercent = ratio =>
    ratio === null ? NO_VALUE : `${formatCount(Math.round(ratio * 100))}%`;

/** Formats lines of `{ name, quantity }` as "Vol.3 × 2, Postcard × 1". */
export const formatLineSummary = lines =>
    lines.map(({ name, quantity }) => `${name} × ${quantity}`).join(", ");
