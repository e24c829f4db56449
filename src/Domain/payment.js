import { RANGES } from "../Config/limits";
import { applyKeypadKey } from "./keypad";

/**
 * A payment is `{ mode, amount }`, where `mode` is the kind of key that was pressed last.
 * "exact" and "cashless" follow the total and ignore `amount`.
 */
export const PAYMENT_MODES = ["unset", "exact", "cashless", "denominations", "digits"];

export const UNSET_PAYMENT = { mode: "unset", amount: 0 };
export const EXACT_PAYMENT = { mode: "exact", amount: 0 };
export const CASHLESS_PAYMENT = { mode: "cashless", amount: 0 };
/** Unlike UNSET_PAYMENT, this stays 0 under the startAtExact setting. */
export const ZERO_PAYMENT = { mode: "digits", amount: 0 };

/** A key of another kind than the last one starts from 0. */
const getAmountInMode = (payment, mode) => (payment.mode === mode ? payment.amount : 0);

export const addDenomination = (payment, denomination) => {
    const amount = getAmountInMode(payment, "denominations") + denomination;
    return amount > RANGES.amount.max ? payment : { mode: "denominations", amount };
};

export const applyPaymentKey = (payment, key) => ({
    mode: "digits",
    amount: applyKeypadKey(getAmountInMode(payment, "digits"), key, RANGES.amount.max),
});

/** `changeAmount` is negative while the payment is short. */
export const resolvePayment = (payment, { total, startAtExact }) => {
    const paymentMode = payment.mode === "unset" && startAtExact ? "exact" : payment.mode;
    const followsTotal = paymentMode === "exact" || paymentMode === "cashless";
    const receivedAmount = followsTotal ? total : payment.amount;
    return {
        paymentMode,
        paymentMethod: paymentMode === "cashless" ? "cashless" : "cash",
        receivedAmount,
        changeAmount: receivedAmount - total,
    };
};
