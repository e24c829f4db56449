import fc from "fast-check";
import remove from "lodash/remove";
import { updateCart } from "../../src/Api/cart";
import {
    addProduct,
    setLineQuantity,
    setPriceOverride,
    toggleFreeLine,
    undoLastTap,
    updatePayment,
} from "../../src/Domain/cart";
import {
    addDenomination,
    applyPaymentKey,
    CASHLESS_PAYMENT,
    EXACT_PAYMENT,
} from "../../src/Domain/payment";
import { PRICE } from "./arbitraries";
import { defineCommand } from "./defineCommand";
import { createCartModel, findOpenEvent } from "./model";

const listCartLines = model => model.cart.lines;

const getLineKey = ({ product, isFree }) => ({ productId: product.id, isFree });

const findLine = (model, { product, isFree }) =>
    model.cart.lines.find(line => line.product === product && line.isFree === isFree);

export const removeCartLines = (model, isRemoved) => {
    const { lines, taps } = model.cart;
    remove(lines, isRemoved);
    remove(taps, product => !lines.some(line => line.product === product));
    if (lines.length === 0) {
        model.cart = createCartModel();
    }
};

const setModelQuantity = (model, line, quantity) => {
    line.quantity = quantity;
    removeCartLines(model, candidate => candidate.quantity === 0);
};

/** `getAmount` receives the amount entered so far with keys of this kind. */
const definePaymentCommand = (name, { paymentKey, getPayment, getAmount = () => 0, ...options }) =>
    defineCommand(name, {
        ...options,
        targets: { line: listCartLines },
        run: async ({ model: { cart }, database, value }) => {
            await updateCart(database, storedCart =>
                updatePayment(storedCart, payment => getPayment(payment, value)),
            );
            cart.enteredAmount = getAmount(
                cart.paymentKey === paymentKey ? cart.enteredAmount : 0,
                value,
            );
            cart.paymentKey = paymentKey;
        },
    });

export const CART_COMMANDS = [
    defineCommand("tapTile", {
        weight: 24,
        targets: {
            product: model =>
                findOpenEvent(model) ? model.products.filter(product => !product.archived) : [],
        },
        run: async ({ model, database, product }) => {
            await updateCart(database, cart => addProduct(cart, product.id));
            const line = findLine(model, { product, isFree: false });
            if (line === undefined) {
                model.cart.lines.push({ product, isFree: false, quantity: 1, priceOverride: null });
            } else {
                line.quantity += 1;
            }
            model.cart.taps.push(product);
        },
    }),
    defineCommand("undoLastTap", {
        weight: 2,
        targets: { tap: model => model.cart.taps },
        run: async ({ model, database }) => {
            await updateCart(database, undoLastTap);
            const product = model.cart.taps.pop();
            const line =
                findLine(model, { product, isFree: false }) ??
                findLine(model, { product, isFree: true });
            setModelQuantity(model, line, line.quantity - 1);
        },
    }),
    defineCommand("setLineQuantity", {
        weight: 4,
        targets: { line: listCartLines },
        input: { quantity: fc.nat(5) },
        run: async ({ model, database, line, quantity }) => {
            await updateCart(database, cart => setLineQuantity(cart, getLineKey(line), quantity));
            setModelQuantity(model, line, quantity);
        },
    }),
    defineCommand("toggleFreeLine", {
        weight: 4,
        targets: { line: listCartLines },
        run: async ({ model, database, line }) => {
            await updateCart(database, cart => toggleFreeLine(cart, getLineKey(line)));
            const counterpart = findLine(model, { product: line.product, isFree: !line.isFree });
            if (counterpart === undefined) {
                line.isFree = !line.isFree;
            } else {
                counterpart.quantity += line.quantity;
                setModelQuantity(model, line, 0);
            }
        },
    }),
    defineCommand("setPriceOverride", {
        weight: 3,
        targets: { line: model => model.cart.lines.filter(line => !line.isFree) },
        input: { price: fc.option(PRICE) },
        run: async ({ database, line, price }) => {
            await updateCart(database, cart => setPriceOverride(cart, line.product.id, price));
            line.priceOverride = price;
        },
    }),
    definePaymentCommand("pressExact", {
        weight: 14,
        paymentKey: "exact",
        getPayment: () => EXACT_PAYMENT,
    }),
    definePaymentCommand("pressCashless", {
        weight: 6,
        paymentKey: "cashless",
        getPayment: () => CASHLESS_PAYMENT,
    }),
    definePaymentCommand("pressQuickAmount", {
        weight: 8,
        paymentKey: "quickAmount",
        input: { value: fc.constantFrom(1000, 5000, 10_000) },
        getPayment: addDenomination,
        getAmount: (amount, denomination) => amount + denomination,
    }),
    definePaymentCommand("pressDigit", {
        weight: 2,
        paymentKey: "digit",
        input: { value: fc.nat(9) },
        getPayment: (payment, digit) => applyPaymentKey(payment, String(digit)),
        getAmount: (amount, digit) => (amount < 10_000_000 ? amount * 10 + digit : amount),
    }),
];
