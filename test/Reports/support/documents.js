import { getReport } from "../../../src/Api/reports";
import { i18n } from "../../../src/Config/i18n";
import { createLocalizer } from "../../../src/Reports/localizer";
import { buildSalesDocument } from "../../../src/Reports/salesDocument";
import { setCurrentTime, setDeviceUtcOffset } from "../../helpers/clock";
import { createCompletedSale, createStockedEvent } from "../../helpers/factories";

/** 60 full-width characters. */
export const LONG_JAPANESE_NAME = "夜行列車で巡る海辺の町と灯台".repeat(4) + "の総集編";
export const SPECIAL_NAMES = ['新刊①,"改"', "+α本", "<b>R&D</b>", LONG_JAPANESE_NAME];

export const createTestLocalizer = ({ language = "en", currency = "¥" } = {}) =>
    createLocalizer({ t: i18n.getFixedT(language), language, currency });

/** Completes a sale at `localDateTime` in Japan, then restores the clock. */
export const createSaleAt = async (database, localDateTime, saleOptions) => {
    const clockSpies = [setDeviceUtcOffset(540), setCurrentTime(`${localDateTime}+09:00`)];
    const sale = await createCompletedSale(database, saleOptions);
    clockSpies.forEach(spy => spy.mockRestore());
    return sale;
};

/** A null `event` means all events. */
export const getSalesDocument = async (database, event, localizerOptions) =>
    buildSalesDocument(
        await getReport(database, event?.id ?? null),
        createTestLocalizer(localizerOptions),
    );

/** Returns the document of "Summer Fair" with one sale of 2 of 10 copies at ¥500, at 10:30. */
export const createSingleSaleDocument = async ({ name = "Vol.3", language } = {}) => {
    const { database, event, product } = await createStockedEvent({ name });
    await createSaleAt(database, "2027-08-15T10:30", { event, product, quantity: 2 });
    return getSalesDocument(database, event, { language });
};
