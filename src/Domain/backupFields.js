import { DEFAULT_SETTINGS } from "../Config/defaults";
import { MAX_LENGTH, RANGES } from "../Config/limits";
import { YEN_DENOMINATIONS } from "./cash";
import { getUtcOffsetMinutes, isIsoDate } from "./dates";
import { EXPENSE_CATEGORIES } from "./expenses";
import { countCodePoints, isIntegerInRange } from "./parsing";
import { HEX_COLOR_PATTERN, isCoverDataUri, PRODUCT_KINDS } from "./products";
import { PAYMENT_METHODS } from "./sales";

// A field rule is `{ isValid, getDefault, isText }`. Only a field with `getDefault` may be missing,
// and a field with `isText` is sanitised like typed text before it is checked. The rules
// are plain predicates because a backup holds about a million values, too many for yup on Hermes.

const ID_PATTERN = /^[\x21-\x7e]{1,64}$/;
/** Ends on 9999-12-30, so that the local date has a four-digit year in every time zone. */
const TIMESTAMP_RANGE = { min: 0, max: 253_402_128_000_000 };
const UTC_OFFSET_RANGE = { min: -720, max: 840 };

const createRule = isValid => ({ isValid });
const createIntegerRule = range => createRule(value => isIntegerInRange(value, range));
const createSignedRule = ({ max }) => createIntegerRule({ min: -max, max });
const createEnumRule = values => createRule(value => values.includes(value));
const createPatternRule = pattern =>
    createRule(value => typeof value === "string" && pattern.test(value));
const createTextRule = maxLength => ({
    isText: true,
    isValid: value =>
        typeof value === "string" &&
        (value.length <= maxLength || countCodePoints(value) <= maxLength),
});
const addDefault = (rule, defaultValue) => ({ ...rule, getDefault: () => defaultValue });
const allowNull = rule =>
    addDefault({ ...rule, isValid: value => value === null || rule.isValid(value) }, null);

const ID = createPatternRule(ID_PATTERN);
const BOOLEAN = createEnumRule([true, false]);
const TIMESTAMP = createIntegerRule(TIMESTAMP_RANGE);
const NAME = createTextRule(MAX_LENGTH.name);
const NOTE = allowNull(createTextRule(MAX_LENGTH.note));
const PRICE = createIntegerRule(RANGES.price);
const AMOUNT = createIntegerRule(RANGES.amount);
const STOCK_QUANTITY = createIntegerRule(RANGES.stockQuantity);
const COMPONENT_QUANTITY = createIntegerRule(RANGES.componentQuantity);

export const isTimestamp = TIMESTAMP.isValid;

/** The rules of each array in a version 1 backup file. */
export const BACKUP_FIELDS = {
    events: {
        id: ID,
        name: NAME,
        date: createRule(isIsoDate),
        status: createEnumRule(["planned", "open", "closed"]),
        createdAt: TIMESTAMP,
        openedAt: allowNull(TIMESTAMP),
        closedAt: allowNull(TIMESTAMP),
        openingCashAmount: addDefault(AMOUNT, 0),
        broughtFilterOn: addDefault(BOOLEAN, false),
    },
    products: {
        id: ID,
        name: NAME,
        price: PRICE,
        category: allowNull(createTextRule(MAX_LENGTH.category)),
        color: createPatternRule(HEX_COLOR_PATTERN),
        // A new product takes the highest sortOrder + 1, which could exceed any upper limit.
        sortOrder: createRule(Number.isInteger),
        lowThreshold: addDefault(STOCK_QUANTITY, DEFAULT_SETTINGS.defaultLowThreshold),
        archived: BOOLEAN,
        createdAt: TIMESTAMP,
        kind: addDefault(createEnumRule(PRODUCT_KINDS), "single"),
        ageRestricted: addDefault(BOOLEAN, false),
    },
    covers: { id: ID, productId: ID, dataUri: createRule(isCoverDataUri) },
    setComponents: { setId: ID, productId: ID, quantity: COMPONENT_QUANTITY },
    stockMovements: {
        id: ID,
        eventId: ID,
        productId: ID,
        kind: createEnumRule(["brought", "added", "adjust"]),
        quantity: createSignedRule(RANGES.stockQuantity),
        note: NOTE,
        at: TIMESTAMP,
    },
    sales: {
        id: ID,
        eventId: ID,
        at: TIMESTAMP,
        utcOffsetMinutes: {
            ...createIntegerRule(UTC_OFFSET_RANGE),
            getDefault: sale => getUtcOffsetMinutes(sale.at),
        },
        total: AMOUNT,
        received: AMOUNT,
        change: AMOUNT,
        status: createEnumRule(["completed", "voided"]),
        voidedAt: allowNull(TIMESTAMP),
        voidReason: NOTE,
        paymentMethod: addDefault(createEnumRule(PAYMENT_METHODS), "cash"),
    },
    saleLines: {
        id: ID,
        saleId: ID,
        productId: ID,
        nameSnapshot: NAME,
        unitPrice: PRICE,
        quantity: createIntegerRule(RANGES.lineQuantity),
        free: BOOLEAN,
    },
    saleLineComponents: {
        saleLineId: ID,
        productId: ID,
        quantity: COMPONENT_QUANTITY,
        unitPrice: PRICE,
    },
    consignments: { eventId: ID, productId: ID, consignorName: NAME },
    cashMovements: {
        id: ID,
        eventId: ID,
        amount: createSignedRule(RANGES.amount),
        note: NOTE,
        at: TIMESTAMP,
    },
    cashCounts: { eventId: ID, denomination: createEnumRule(YEN_DENOMINATIONS), quantity: AMOUNT },
    stockCounts: { eventId: ID, productId: ID, quantity: STOCK_QUANTITY },
    expenses: {
        id: ID,
        eventId: ID,
        category: createEnumRule(EXPENSE_CATEGORIES),
        amount: createIntegerRule(RANGES.positiveAmount),
        note: NOTE,
        at: TIMESTAMP,
    },
};
