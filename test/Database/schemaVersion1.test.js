import { RECORD_TYPES } from "../../src/Api/recordTypes";
import { createCompletedSale, createPlannedEvent, createStockedEvent } from "../helpers/factories";
import { dumpTables } from "../helpers/queries";

let database;

beforeEach(async () => {
    const stockedEvent = await createStockedEvent();
    database = stockedEvent.database;
    await createCompletedSale(database, {
        event: stockedEvent.event,
        product: stockedEvent.product,
    });
    await createPlannedEvent(database, { name: "Winter Fair" });
});

test.each([
    ["a second open event", "UPDATE events SET status = 'open'", "UNIQUE"],
    ["deleting an event with sales", "DELETE FROM events", "FOREIGN KEY"],
    ["deleting a product with sales", "DELETE FROM products", "FOREIGN KEY"],
    ["deleting a sale with lines", "DELETE FROM sales", "FOREIGN KEY"],
    ["a wrong change", "UPDATE sales SET change = 1", "CHECK"],
    ["an underpaid sale", "UPDATE sales SET received = 400, change = -100", "CHECK"],
    ["an unknown payment method", "UPDATE sales SET payment_method = 'card'", "CHECK"],
    ["a free line with a price", "UPDATE sale_lines SET free = 1", "CHECK"],
    ["a line of quantity 0", "UPDATE sale_lines SET quantity = 0", "CHECK"],
    ["a negative brought count", "UPDATE stock_movements SET quantity = -1", "CHECK"],
    ["a second app_state row", "INSERT INTO app_state (id) VALUES (2)", "CHECK"],
])("the schema refuses %s", async (_description, sql, constraintType) => {
    await expect(database.executeSql(sql)).rejects.toThrow(`${constraintType} constraint failed`);
});

describe("a backup omits nothing", () => {
    test("every table but app_state has a record type", async () => {
        const tables = Object.keys(await dumpTables(database));
        const mappedTables = Object.values(RECORD_TYPES).map(recordType => recordType.table);

        expect(tables.filter(table => !mappedTables.includes(table))).toEqual(["app_state"]);
    });

    test.each(Object.values(RECORD_TYPES))(
        "every column of $table has a field",
        async ({ table, columnList }) => {
            const columns = await database.executeSql(`PRAGMA table_info(${table})`);

            expect(columns.map(column => column.name).join(", ")).toBe(columnList);
        },
    );
});
