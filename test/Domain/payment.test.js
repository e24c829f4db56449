import {
    addDenomination,
    applyPaymentKey,
    CASHLESS_PAYMENT,
    EXACT_PAYMENT,
    resolvePayment,
    UNSET_PAYMENT,
    ZERO_PAYMENT,
} from "../../src/Domain/payment";

describe("amount keys", () => {
    test("two taps on ¥1,000 give ¥2,000", () => {
        expect(addDenomination(addDenomination(UNSET_PAYMENT, 1000), 1000).amount).toBe(2000);
    });

    test("digits build one amount", () => {
        expect(["1", "5", "00"].reduce(applyPaymentKey, UNSET_PAYMENT).amount).toBe(1500);
    });

    test("a digit after a quick button starts from 0", () => {
        expect(applyPaymentKey(addDenomination(UNSET_PAYMENT, 1000), "5").amount).toBe(5);
    });

    test("a quick button after a digit starts from 0", () => {
        expect(addDenomination(applyPaymentKey(UNSET_PAYMENT, "5"), 1000).amount).toBe(1000);
    });

    test("a quick button that would exceed 99,999,999 is ignored", () => {
        expect(addDenomination({ mode: "denominations", amount: 99_999_000 }, 1000).amount).toBe(
            99_999_000,
        );
    });

    test.each([EXACT_PAYMENT, CASHLESS_PAYMENT])(
        "a key after $mode starts a cash amount from 0",
        payment => {
            expect(resolvePayment(addDenomination(payment, 1000), { total: 800 })).toMatchObject({
                paymentMethod: "cash",
                receivedAmount: 1000,
            });
        },
    );
});

describe("resolvePayment", () => {
    test.each([
        [1000, 200],
        [800, 0],
        [500, -300],
    ])("¥800 paid with %i gives a change of %i", (amount, expected) => {
        expect(resolvePayment({ mode: "digits", amount }, { total: 800 }).changeAmount).toBe(
            expected,
        );
    });

    test.each([EXACT_PAYMENT, CASHLESS_PAYMENT])("$mode follows the total", payment => {
        expect(resolvePayment(payment, { total: 1300 })).toMatchObject({
            receivedAmount: 1300,
            changeAmount: 0,
        });
    });

    test.each([
        [false, 0],
        [true, 800],
    ])("startAtExact %p starts ¥800 with %i received", (startAtExact, expected) => {
        expect(resolvePayment(UNSET_PAYMENT, { total: 800, startAtExact }).receivedAmount).toBe(
            expected,
        );
    });

    test("a cleared amount stays 0 under startAtExact", () => {
        expect(
            resolvePayment(ZERO_PAYMENT, { total: 800, startAtExact: true }).receivedAmount,
        ).toBe(0);
    });
});
