import sumBy from "lodash/sumBy";
import { array, number, object } from "yup";
import { MAX_LENGTH, RANGES } from "../Config/limits";
import { calculateCountDifference } from "./counts";
import {
    createIntegerSchema,
    createOptionalIntegerSchema,
    createOptionalTextSchema,
    signSchema,
} from "./validation";

export const YEN_DENOMINATIONS = [10000, 5000, 2000, 1000, 500, 100, 50, 10, 5, 1];
export const SMALLEST_YEN_NOTE = 1000;
/** Another currency is counted as one total: that many units of denomination 1. */
export const UNIT_DENOMINATION = 1;

const YEN_SYMBOLS = ["¥", "円", "JP¥", "JPY", "\\"];

export const isYen = currency => YEN_SYMBOLS.includes(currency.normalize("NFKC").toUpperCase());

export const getCashCountRange = denomination =>
    denomination === UNIT_DENOMINATION ? RANGES.amount : RANGES.denominationCount;

export const cashMovementSchema = object({
    sign: signSchema,
    amount: createIntegerSchema(RANGES.positiveAmount),
    note: createOptionalTextSchema(MAX_LENGTH.note),
});

export const cashCountSchema = object({
    entries: array(
        object({
            denomination: number().oneOf(YEN_DENOMINATIONS).required(),
            quantity: createOptionalIntegerSchema(RANGES.amount).when(
                "denomination",
                ([denomination]) => createOptionalIntegerSchema(getCashCountRange(denomination)),
            ),
        }),
    ).required(),
});

/** Returns the value of `{ denomination, quantity }` entries, or null when nothing was counted. */
export const calculateCountedAmount = entries =>
    entries.length === 0 ? null : sumBy(entries, entry => entry.denomination * entry.quantity);

export const buildCashBalance = ({ openingCashAmount, cashRevenue, cashMovements, cashCounts }) => {
    const movementAmount = sumBy(cashMovements, movement => movement.amount);
    const expectedAmount = openingCashAmount + cashRevenue + movementAmount;
    const countedAmount = calculateCountedAmount(cashCounts);
    return {
        openingCashAmount,
        cashRevenue,
        cashMovements,
        cashCounts,
        movementAmount,
        expectedAmount,
        countedAmount,
        difference: calculateCountDifference(countedAmount, expectedAmount),
    };
};
