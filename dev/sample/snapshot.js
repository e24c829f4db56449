import dayjs from "dayjs";
import flatMap from "lodash/flatMap";
import map from "lodash/map";
import mapValues from "lodash/mapValues";
import { DEFAULT_SETTINGS } from "../../src/Config/defaults";
import { buildEventRecords } from "./eventRecords";
import { EVENTS } from "./events";
import { PRODUCTS } from "./products";
import { createRandom } from "./random";
import { getSalesEndTime } from "./sales";

const RANDOM_SEED = 20_270_815;

/** Returns today, or yesterday while some of the open event's sales would be later than `now`. */
const getOpenEventDay = now => {
    const today = dayjs(now).startOf("day");
    return getSalesEndTime(today).isAfter(now) ? today.subtract(1, "day") : today;
};

const buildProducts = ({ language, createdAt }) =>
    Object.entries(PRODUCTS).map(([id, product], index) => ({
        id,
        name: product.name[language],
        price: product.price,
        category: product.category[language],
        color: product.color,
        sortOrder: index,
        lowThreshold: DEFAULT_SETTINGS.defaultLowThreshold,
        archived: product.archived ?? false,
        createdAt,
        kind: product.componentIds ? "set" : "single",
        ageRestricted: product.ageRestricted ?? false,
    }));

/** Returns the sample circle at the timestamp `now`, as a snapshot for `restoreSnapshot`. */
export const buildSampleSnapshot = ({ language, now, covers }) => {
    const random = createRandom(RANDOM_SEED);
    const openEventDay = getOpenEventDay(now);
    const recordsByEvent = EVENTS.map(event => {
        const firstDay = openEventDay.add(event.dayOffset, "day");
        return buildEventRecords(event, { firstDay, language, random });
    });

    return {
        settings: { ...DEFAULT_SETTINGS, language, cashlessOn: true },
        products: buildProducts({
            language,
            createdAt: openEventDay.subtract(1, "year").valueOf(),
        }),
        covers,
        setComponents: flatMap(PRODUCTS, ({ componentIds }, setId) =>
            map(componentIds, productId => ({ setId, productId, quantity: 1 })),
        ),
        ...mapValues(recordsByEvent[0], (_, typeName) => flatMap(recordsByEvent, typeName)),
    };
};
