import fc from "fast-check";

export const NAME = fc.constantFrom("Vol.3", '新刊①,"改"', "<b>R&D</b>", "007", "𠮷".repeat(60));
export const PRICE = fc.constantFrom(500, 300, 1, 0, 1250, 999_999);
export const AMOUNT = fc.integer({ min: 1, max: 20_000 });
export const STOCK_QUANTITY = fc.nat(20);
export const STOCK_CHANGE = fc.integer({ min: 1, max: 20 });
export const SIGN = fc.constantFrom(1, -1);
export const COVER = fc.constantFrom(
    null,
    "data:image/jpeg;base64,AAAA",
    "data:image/png;base64,BBBB",
);
