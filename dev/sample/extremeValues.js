import mapValues from "lodash/mapValues";
import { MAX_LENGTH } from "../../src/Config/limits";

const AMOUNT_FACTOR = 888;
const STOCK_FACTOR = 777;
const FILLER_TEXT = "・星降る夜の喫茶店で出会った魔法使いと旅する猫の総集編【完全受注生産限定版】";

const padText = (text, length) => text && text.padEnd(length, FILLER_TEXT);
export const padName = text => padText(text, MAX_LENGTH.name);
const padNote = text => padText(text, MAX_LENGTH.note);
const padCategory = text => padText(text, MAX_LENGTH.category);
const scaleAmount = amount => amount * AMOUNT_FACTOR;
const scaleStock = quantity => quantity * STOCK_FACTOR;

/** Per array of a snapshot, the function that converts each field. */
const FIELD_CONVERTERS = {
    events: { name: padName, openingCashAmount: scaleAmount },
    products: { name: padName, price: scaleAmount, category: padCategory },
    stockMovements: { quantity: scaleStock, note: padNote },
    sales: { received: scaleAmount, change: scaleAmount, total: scaleAmount, voidReason: padNote },
    saleLines: { nameSnapshot: padName, unitPrice: scaleAmount },
    saleLineComponents: { unitPrice: scaleAmount },
    consignments: { consignorName: padName },
    cashMovements: { amount: scaleAmount, note: padNote },
    stockCounts: { quantity: scaleStock },
    expenses: { amount: scaleAmount, note: padNote },
};

const convertRecord = (record, converters) => ({
    ...record,
    ...mapValues(converters, (convertValue, field) => convertValue(record[field])),
});

/**
 * Gives the sample `snapshot` Japanese texts of the maximum length, six-digit prices, five-digit
 * stock and eight-digit totals.
 */
export const applyExtremeValues = snapshot => ({
    ...snapshot,
    settings: { ...snapshot.settings, quickAmounts: [100_000, 500_000, 999_999] },
    ...mapValues(FIELD_CONVERTERS, (converters, arrayName) =>
        snapshot[arrayName].map(record => convertRecord(record, converters)),
    ),
});
