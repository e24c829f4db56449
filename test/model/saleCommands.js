import fc from "fast-check";
import { completeSale, voidSaleAndRestoreCart } from "../../src/Api/checkout";
import { setPaymentMethod, voidSale } from "../../src/Api/sales";
import { setCurrentTime, setDeviceUtcOffset } from "../helpers/clock";
import { assertRefusal, defineCommand } from "./defineCommand";
import { createCartModel, findOpenEvent, sumLineTotals } from "./model";

const UTC_OFFSET_MINUTES = { "+09:00": 540, "-07:00": -420, "+05:45": 345 };

const targets = { sale: model => model.sales };

const createSaleLine = ({ product, isFree, quantity, priceOverride }) => ({
    product,
    name: product.name,
    isFree,
    quantity,
    unitPrice: isFree ? 0 : (priceOverride ?? product.price),
    components: product.components?.map(component => ({
        ...component,
        unitPrice: component.product.price,
    })),
});

const getReceivedAmount = ({ cart, settings }, total) => {
    const followsTotal =
        cart.paymentKey === null
            ? settings.startAtExact
            : ["exact", "cashless"].includes(cart.paymentKey);
    return followsTotal ? total : cart.enteredAmount;
};

const getSalePayment = ({ paymentMethod, receivedAmount, lines }) => {
    if (paymentMethod === "cashless") {
        return { paymentKey: "cashless" };
    }
    return receivedAmount === sumLineTotals(lines)
        ? { paymentKey: "exact" }
        : { paymentKey: "digit", enteredAmount: receivedAmount };
};

/** Returns the error code with which "Fix sale" must be refused, or null. */
const getFixRefusal = (model, sale) => {
    if (sale.event.status !== "open") {
        return "EVENT_NOT_OPEN";
    }
    if (model.cart.lines.length > 0) {
        return "CART_NOT_EMPTY";
    }
    return sale.lines.some(line => line.product.archived) ? "PRODUCT_ARCHIVED" : null;
};

export const SALE_COMMANDS = [
    defineCommand("completeSale", {
        weight: 22,
        targets: { line: model => model.cart.lines },
        // The clock and the zone jump in both directions, and stay there for the next writes.
        input: {
            localDate: fc.constantFrom("2027-08-15", "2027-08-16"),
            localTime: fc.constantFrom("08:30:00", "00:00:00", "23:59:59"),
            utcOffset: fc.constantFrom(...Object.keys(UTC_OFFSET_MINUTES)),
        },
        run: async ({ model, database, localDate, localTime, utcOffset }) => {
            setCurrentTime(`${localDate}T${localTime}${utcOffset}`);
            setDeviceUtcOffset(UTC_OFFSET_MINUTES[utcOffset]);
            const event = findOpenEvent(model);
            const lines = model.cart.lines.map(createSaleLine);
            const total = sumLineTotals(lines);
            const receivedAmount = getReceivedAmount(model, total);
            const completion = completeSale(database, {
                eventId: event.id,
                expectedTotal: total,
                startAtExact: model.settings.startAtExact,
            });
            if (receivedAmount < total) {
                await assertRefusal(completion, "PAYMENT_INVALID");
                return;
            }
            const { id, change } = await completion;
            expect(change).toBe(receivedAmount - total);
            const paymentMethod = model.cart.paymentKey === "cashless" ? "cashless" : "cash";
            model.sales.push({
                id,
                event,
                lines,
                receivedAmount,
                paymentMethod,
                localDate,
                localTime,
                isVoided: false,
            });
            model.cart = createCartModel();
        },
    }),
    defineCommand("voidSale", {
        weight: 2,
        targets,
        run: async ({ database, sale }) => {
            await voidSale(database, { saleId: sale.id, reason: "Duplicate" });
            sale.isVoided = true;
        },
    }),
    defineCommand("voidSaleAndRestoreCart", {
        weight: 4,
        targets: { sale: model => model.sales.filter(sale => !sale.isVoided) },
        run: async ({ model, database, sale }) => {
            const update = voidSaleAndRestoreCart(database, { saleId: sale.id });
            const refusalCode = getFixRefusal(model, sale);
            if (refusalCode !== null) {
                await assertRefusal(update, refusalCode);
                return;
            }
            await update;
            sale.isVoided = true;
            model.cart = {
                ...createCartModel(),
                ...getSalePayment(sale),
                lines: sale.lines.map(({ product, isFree, quantity, unitPrice }) => ({
                    product,
                    isFree,
                    quantity,
                    priceOverride: isFree || unitPrice === product.price ? null : unitPrice,
                })),
            };
        },
    }),
    defineCommand("setPaymentMethod", {
        targets,
        input: { paymentMethod: fc.constantFrom("cash", "cashless") },
        run: async ({ database, sale, paymentMethod }) => {
            await setPaymentMethod(database, { saleId: sale.id, paymentMethod });
            sale.paymentMethod = paymentMethod;
        },
    }),
];
