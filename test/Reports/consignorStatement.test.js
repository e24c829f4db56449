import { setConsignment } from "../../src/Api/consignments";
import { getReport } from "../../src/Api/reports";
import { addStock, adjustStock } from "../../src/Api/stock";
import { buildConsignorStatement } from "../../src/Reports/consignorStatement";
import { renderText } from "../../src/Reports/text";
import {
    createCompletedSale,
    createSetProduct,
    createStockedEvent,
    createStockedProduct,
} from "../helpers/factories";
import { createTestLocalizer } from "../helpers/reports";

let database, event, product;

const consignProduct = ({ id: productId }, consignorName) =>
    setConsignment(database, { eventId: event.id, productId, consignorName });

const renderFirstStatement = async language => {
    const [consignor] = (await getReport(database, event.id)).consignors;
    return renderText(
        buildConsignorStatement({ event, consignor }, createTestLocalizer({ language })),
    );
};

beforeEach(async () => {
    ({ database, event, product } = await createStockedEvent());
    await consignProduct(product, "Moon Press");
});

test("a statement accounts for every copy", async () => {
    const movement = { eventId: event.id, productId: product.id };
    await addStock(database, { ...movement, quantity: 5 });
    await adjustStock(database, { ...movement, sign: -1, quantity: 1, note: "Torn" });
    const set = await createSetProduct(database, { components: [{ product, quantity: 2 }] });
    await createCompletedSale(database, {
        event,
        lines: [{ product, quantity: 3 }, { product, isFree: true }, { product: set }],
    });

    expect(await renderFirstStatement("en")).toBe(`Consignment statement for Moon Press
Summer Fair · Aug 15, 2027
----------------------------------------------------------------
Amount owed                                               ¥2,500

Vol.3
----------------------------------------------------------------
Brought                                                       10
Added                                                          5
Adjusted                                                      −1
Paid                                                           3
Free                                                           1
In sets                                                        2
To return                                                      8
----------------------------------------------------------------
Amount owed                                               ¥2,500
`);
});

test("the sales of the circle and of other consignors do not appear in a statement", async () => {
    const originalStatement = await renderFirstStatement("en");
    const ownProduct = await createStockedProduct(database, { event, name: "Postcard" });
    const otherProduct = await createStockedProduct(database, { event, name: "Zine" });
    await consignProduct(otherProduct, "Harbour Books");

    await createCompletedSale(database, {
        event,
        lines: [{ product: ownProduct }, { product: otherProduct }],
    });

    expect(await renderFirstStatement("en")).toBe(originalStatement);
});

test("a Japanese statement aligns its figures by display width", async () => {
    const statement = await renderFirstStatement("ja");

    expect(statement).toContain(`\n搬入数${" ".repeat(56)}10\n`);
});

test.each(["R&D <Press>", "$t(common.total)", "{{name}} $&"])(
    "the consignor name %s stays text",
    async consignorName => {
        await consignProduct(product, consignorName);

        const statement = await renderFirstStatement("en");

        expect(statement.split("\n")[0]).toBe(`Consignment statement for ${consignorName}`);
    },
);
