import sumBy from "lodash/sumBy";
import Papa from "papaparse";
import { restoreSnapshot } from "../../src/Api/backup";
import { getCoverDataUri } from "../../src/Api/covers";
import { listProducts } from "../../src/Api/products";
import { getReport } from "../../src/Api/reports";
import { getSharedState } from "../../src/Api/sharedState";
import { listStockLevels } from "../../src/Api/stock";
import { createBackupText } from "../../src/Workflows/backup";
import { buildCsv } from "../../src/Workflows/exportReport";
import { parseBackupText } from "../../src/Workflows/restore";
import { createTestDatabase } from "../helpers/database";
import {
    calculateExpectedCash,
    calculateProductRevenue,
    calculateRemainingCount,
    calculateSummary,
    createCartModel,
    findOpenEvent,
    getStock,
} from "./model";

const assertSharedState = async (model, database) => {
    const { settings, cart, openEvent } = await getSharedState(database);
    expect(settings).toMatchObject(model.settings);
    expect(openEvent?.id).toBe(findOpenEvent(model)?.id);
    expect(cart.lines).toEqual(
        model.cart.lines.map(({ product, ...line }) => ({ ...line, productId: product.id })),
    );
};

const assertCatalogue = async (model, database) => {
    const products = [];
    for (const { id, name, price, archived, coverId } of await listProducts(database)) {
        const coverDataUri = coverId === null ? null : await getCoverDataUri(database, coverId);
        products.push({ id, name, price, archived, coverDataUri });
    }
    expect(products).toEqual(
        model.products.map(({ id, name, price, archived, coverDataUri }) => ({
            id,
            name,
            price,
            archived,
            coverDataUri,
        })),
    );
};

const assertSalesFigures = (model, { report, events }) => {
    expect(report).toMatchObject(calculateSummary(model, events));
    const itemFigures = model.products.map(({ id }) => {
        const { revenue = 0, stockedCount = 0 } =
            report.items.find(item => item.product.id === id) ?? {};
        return { revenue, stockedCount };
    });
    expect(itemFigures).toEqual(
        model.products.map(product => ({
            revenue: sumBy(events, event => calculateProductRevenue(model, event, product)),
            stockedCount: sumBy(
                events.map(event => getStock(event, product)),
                stock => stock.broughtCount + stock.addedCount,
            ),
        })),
    );
};

const assertCounts = (model, { report, event }) => {
    expect(report.cashBalance).toMatchObject({
        expectedAmount: calculateExpectedCash(model, event),
        countedAmount: event.countedAmount,
    });
    const differences = model.products.map(
        ({ id }) =>
            report.stockCountResults.find(count => count.product.id === id)?.difference ?? null,
    );
    expect(differences).toEqual(
        model.products.map(product => {
            const { countedQuantity } = getStock(event, product);
            return countedQuantity === null
                ? null
                : countedQuantity - calculateRemainingCount(model, event, product);
        }),
    );
};

const assertEvent = async (model, database, event) => {
    const report = await getReport(database, event.id);
    const { name, status, broughtFilterOn } = event;
    expect(report.event).toMatchObject({ name, status, broughtFilterOn });
    assertSalesFigures(model, { report, events: [event] });
    assertCounts(model, { report, event });
    expect(await listStockLevels(database, event.id)).toMatchObject(
        model.products.map(product => ({
            remainingCount: calculateRemainingCount(model, event, product),
            consignorName: getStock(event, product).consignorName,
        })),
    );
};

const assertCsv = async (model, database, eventId) => {
    const csv = await buildCsv({ database }, { eventId });
    const sales = model.sales.filter(sale => eventId === null || sale.event.id === eventId);
    expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject(
        sales.flatMap(sale =>
            sale.lines.map(({ name, unitPrice, quantity, isFree }) => ({
                event: sale.event.name,
                date: sale.localDate,
                time: sale.localTime,
                saleId: sale.id,
                item: name,
                unitPrice: String(unitPrice),
                quantity: String(quantity),
                free: String(isFree),
                lineTotal: String(sale.isVoided ? 0 : unitPrice * quantity),
                status: sale.isVoided ? "voided" : "completed",
            })),
        ),
    );
};

/** Checks the cart, catalogue, stock levels, reports and CSV of `database` against `model`. */
export const assertAgreement = async (model, database) => {
    await assertSharedState(model, database);
    await assertCatalogue(model, database);
    for (const event of model.events) {
        await assertEvent(model, database, event);
        await assertCsv(model, database, event.id);
    }
    assertSalesFigures(model, { report: await getReport(database, null), events: model.events });
    await assertCsv(model, database, null);
};

/** A backup holds everything but the cart. */
export const assertBackupRoundTrip = async (model, database) => {
    const backupText = await createBackupText({ database });
    const restoredDatabase = await createTestDatabase();
    await restoreSnapshot(restoredDatabase, await parseBackupText(backupText));

    await assertAgreement({ ...model, cart: createCartModel() }, restoredDatabase);
    expect(JSON.parse(await createBackupText({ database: restoredDatabase }))).toEqual({
        ...JSON.parse(backupText),
        exportedAt: expect.any(Number),
    });
};
