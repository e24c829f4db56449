import { assertBackupIntegrity } from "../../src/Domain/backupIntegrity";
import { createPopulatedBackup } from "../helpers/backups";

let backup;

const checkBackup = () => assertBackupIntegrity(backup);

beforeEach(async () => {
    backup = await createPopulatedBackup();
});

test("a backup with every record type passes", () => {
    expect(checkBackup).not.toThrow();
});

test.each([
    "events",
    "products",
    "covers",
    "setComponents",
    "stockMovements",
    "sales",
    "saleLines",
    "saleLineComponents",
    "consignments",
    "cashMovements",
    "cashCounts",
    "stockCounts",
    "expenses",
])("a duplicate in %s is refused", arrayName => {
    backup[arrayName].push(backup[arrayName][0]);

    expect(checkBackup).toThrow(`${arrayName} has a duplicate`);
});

test.each([
    ["covers", "productId"],
    ["setComponents", "setId"],
    ["stockMovements", "eventId"],
    ["stockMovements", "productId"],
    ["sales", "eventId"],
    ["saleLines", "saleId"],
    ["saleLines", "productId"],
    ["saleLineComponents", "saleLineId"],
    ["expenses", "eventId"],
])("%s with a dangling %s is refused", (arrayName, field) => {
    backup[arrayName][0][field] = "missing";

    expect(checkBackup).toThrow(`${arrayName} has a dangling ${field}`);
});

test.each(["setComponents", "stockMovements", "saleLineComponents", "consignments", "stockCounts"])(
    "%s with the productId of a set is refused",
    arrayName => {
        backup[arrayName][0].productId = backup.setComponents[0].setId;

        expect(checkBackup).toThrow(`${arrayName} has the productId of a set`);
    },
);

test.each([
    ["stockMovements", { kind: "brought", quantity: -1 }],
    ["sales", { change: 1 }],
    ["saleLines", { free: true, unitPrice: 500 }],
    ["cashMovements", { amount: 0 }],
    ["cashCounts", { denomination: 1000, quantity: 10_000 }],
])("%s with %j is refused", (arrayName, changes) => {
    Object.assign(backup[arrayName][0], changes);

    expect(checkBackup).toThrow(`${arrayName} has a record with contradictory fields`);
});

test("a total that differs from the sum of the lines is refused", () => {
    backup.saleLines[0].quantity += 1;

    expect(checkBackup).toThrow("do not add up to its total");
});

test("a sale without lines is refused", () => {
    backup.sales.push({ ...backup.sales[0], id: "empty", total: 0, received: 0, change: 0 });

    expect(checkBackup).toThrow("the lines of sale empty");
});

test("a second open event is refused", () => {
    backup.events[1].status = "open";

    expect(checkBackup).toThrow('more than one event has status "open"');
});

test("covers of more than 24 MB are refused", () => {
    backup.covers[0].dataUri = "A".repeat(25_165_825);

    expect(checkBackup).toThrow("covers total more than 25165824 bytes");
});
