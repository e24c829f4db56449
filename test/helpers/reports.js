import { getReport } from "../../src/Api/reports";
import { i18n } from "../../src/Config/i18n";
import { createLocalizer } from "../../src/Reports/localizer";
import { buildSalesDocument } from "../../src/Reports/salesDocument";

/** 60 full-width characters. */
export const LONG_JAPANESE_NAME = "夜行列車で巡る海辺の町と灯台".repeat(4) + "の総集編";

export const createTestLocalizer = ({ language = "en", currency = "¥" } = {}) =>
    createLocalizer({ t: i18n.getFixedT(language), language, currency });

/** A null `event` means all events. */
export const getSalesDocument = async (database, event, localizerOptions) =>
    buildSalesDocument(
        await getReport(database, event?.id ?? null),
        createTestLocalizer(localizerOptions),
    );
