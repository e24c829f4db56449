import countBy from "lodash/countBy";
import flatMap from "lodash/flatMap";
import map from "lodash/map";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import times from "lodash/times";
import { getUtcOffsetMinutes } from "../../src/Domain/dates";
import { calculateLineTotal } from "../../src/Domain/sales";
import { PRODUCTS } from "./products";

const OPENING_HOUR = 10;
const DISCOUNT_AMOUNT = 100;
const VOID_REASON = { en: "Wrong quantity", ja: "数量の入力ミス" };

/** Every nth sale of an event has the feature. */
const INTERVALS = { cashless: 11, freePostcard: 23, voided: 31, discount: 29 };

/** Every sale of `day` is earlier than this time. */
export const getSalesEndTime = day => day.hour(15).minute(22);

const listSaleTimes = (hourlySaleCounts, { day, random }) =>
    hourlySaleCounts.flatMap((saleCount, hourIndex) => {
        const startAt = day.hour(OPENING_HOUR + hourIndex).valueOf();
        const endAt = Math.min(day.hour(OPENING_HOUR + hourIndex + 1), getSalesEndTime(day));
        return sortBy(times(saleCount, () => startAt + random.getInteger(endAt - startAt)));
    });

/** Splits `soldCounts` into `cartCount` non-empty arrays of product ids. */
const distributeUnits = (soldCounts, { cartCount, random }) => {
    const productIds = random.shuffleItems(
        flatMap(soldCounts, (count, productId) => times(count, () => productId)),
    );
    const carts = productIds.slice(0, cartCount).map(productId => [productId]);
    productIds.slice(cartCount).forEach(productId => random.pickItem(carts).push(productId));
    return carts;
};

const buildLines = (productIds, saleNumber) => {
    const lines = map(countBy(productIds), (quantity, productId) => ({
        productId,
        quantity,
        unitPrice: PRODUCTS[productId].price,
        free: false,
    }));
    if (saleNumber % INTERVALS.discount === 0 && lines[0].unitPrice > DISCOUNT_AMOUNT) {
        lines[0].unitPrice -= DISCOUNT_AMOUNT;
    }
    if (saleNumber % INTERVALS.freePostcard === 0) {
        lines.push({ productId: "postcard", quantity: 1, unitPrice: 0, free: true });
    }
    return lines;
};

const buildSale = ({ id, eventId, at, lines, isCashless }, { random, language }) => {
    const total = sumBy(lines, calculateLineTotal);
    const denomination = isCashless ? 1 : random.pickItem([100, 500, 1000, 1000]);
    const receivedAmount = Math.ceil(total / denomination) * denomination;
    return {
        id,
        eventId,
        at,
        utcOffsetMinutes: getUtcOffsetMinutes(at),
        total,
        received: receivedAmount,
        change: receivedAmount - total,
        status: "completed",
        voidedAt: null,
        voidReason: null,
        paymentMethod: isCashless ? "cashless" : "cash",
        lines: lines.map((line, index) => ({
            ...line,
            id: `${id}-line-${index}`,
            saleId: id,
            nameSnapshot: PRODUCTS[line.productId].name[language],
        })),
    };
};

/** Returns a voided first attempt at `sale`, with one unit too many. */
const buildVoidedSale = (sale, context) => {
    const [firstLine, ...otherLines] = sale.lines;
    const lines = [{ ...firstLine, quantity: firstLine.quantity + 1 }, ...otherLines];
    return {
        ...buildSale({ ...sale, id: `${sale.id}-voided`, lines }, context),
        status: "voided",
        voidedAt: sale.at,
        voidReason: VOID_REASON[context.language],
    };
};

/** Returns the sale records of `event`, oldest first, each with its records in `lines`. */
export const buildSales = (event, context) => {
    const { firstDay, random } = context;
    const saleTimes = event.hourlySaleCounts.flatMap((counts, dayIndex) =>
        listSaleTimes(counts, { day: firstDay.add(dayIndex, "day"), random }),
    );
    const carts = distributeUnits(event.soldCounts, { cartCount: saleTimes.length, random });

    return saleTimes.flatMap((at, index) => {
        const saleNumber = index + 1;
        const sale = buildSale(
            {
                id: `${event.id}-sale-${saleNumber}`,
                eventId: event.id,
                at,
                lines: buildLines(carts[index], saleNumber),
                isCashless: saleNumber % INTERVALS.cashless === 0,
            },
            context,
        );
        return saleNumber % INTERVALS.voided === 0
            ? [buildVoidedSale(sale, context), sale]
            : [sale];
    });
};
