import fc from "fast-check";
import mapValues from "lodash/mapValues";
import { RECORD_TYPES } from "../../src/Api/recordTypes";
import { BACKUP_FIELDS } from "../../src/Domain/backupFields";
import {
    assertBackupSize,
    parseBackupEnvelope,
    parseBackupRecords,
} from "../../src/Domain/backupFormat";
import { productSchema } from "../../src/Domain/products";
import { validateInput } from "../../src/Domain/validation";
import fixture from "../fixtures/backup-v1.json";
import { setDeviceUtcOffset } from "../helpers/clock";

const parseEnvelope = changes => parseBackupEnvelope(JSON.stringify({ ...fixture, ...changes }));

/** Parses the fixture's first record of `arrayName` with `changes` applied. */
const parseRecord = (arrayName, changes) =>
    parseBackupRecords(arrayName, [{ ...fixture[arrayName][0], ...changes }])[0];

const matchRefusal = cause =>
    expect.objectContaining({ code: "BACKUP_REFUSED", details: { cause } });

afterEach(() => jest.restoreAllMocks());

test("every stored field has a backup rule", () => {
    expect(mapValues(BACKUP_FIELDS, Object.keys)).toEqual(mapValues(RECORD_TYPES, "fields"));
});

test("the size limit is 64 MB, inclusive", () => {
    expect(() => assertBackupSize(67_108_864)).not.toThrow();
    expect(() => assertBackupSize(67_108_865)).toThrow(matchRefusal("tooLarge"));
});

describe("parseBackupEnvelope", () => {
    test.each([
        [{ format: "other" }, "notBackup"],
        [{ version: 2 }, "newerVersion"],
        [{ version: 0 }, "damaged"],
        [{ version: "1" }, "damaged"],
        [{ exportedAt: "2027-08-15" }, "damaged"],
        [{ settings: null }, "damaged"],
        [{ settings: [] }, "damaged"],
        [{ settings: { language: "fr" } }, "damaged"],
        [{ settings: { currency: " " } }, "damaged"],
        [{ settings: { quickAmounts: [1000] } }, "damaged"],
        [{ sales: null }, "damaged"],
        [{ expenses: {} }, "damaged"],
    ])("%j is refused as %s", (changes, cause) => {
        expect(() => parseEnvelope(changes)).toThrow(matchRefusal(cause));
    });

    test("a missing optional array is empty", () => {
        expect(parseEnvelope({ expenses: undefined }).arrays.expenses).toEqual([]);
    });

    test("a missing setting takes its default", () => {
        const { settings } = parseEnvelope({ settings: { language: "ja" } });

        expect(settings).toMatchObject({ language: "ja", currency: "¥", cashlessOn: false });
    });
});

describe("parseBackupRecords", () => {
    test.each([
        ["events", "id", ""],
        ["events", "id", 1],
        ["events", "name", " "],
        ["events", "date", "2027-02-30"],
        ["events", "status", "Open"],
        ["products", "name", "a".repeat(61)],
        ["products", "price", "500"],
        ["products", "price", 5.5],
        ["products", "price", 1_000_000],
        ["products", "category", "a".repeat(31)],
        ["products", "color", "red"],
        ["products", "archived", 0],
        ["stockMovements", "quantity", 100_000],
        ["sales", "at", -1],
        ["sales", "utcOffsetMinutes", 841],
        ["sales", "paymentMethod", "card"],
        ["saleLines", "quantity", 0],
        ["saleLines", "quantity", 1000],
        ["saleLines", "free", undefined],
    ])("%s with the %s %j is refused", (arrayName, field, value) => {
        expect(() => parseRecord(arrayName, { [field]: value })).toThrow(
            `a record in ${arrayName} has an invalid ${field}`,
        );
    });

    test.each([[null], [7], ["text"], [[]]])("the record %j is refused", record => {
        expect(() => parseBackupRecords("sales", [record])).toThrow(matchRefusal("damaged"));
    });

    test("a cover that is not inline data is refused", () => {
        const cover = { id: "cover", productId: "product", dataUri: "https://example.com/a.png" };

        expect(() => parseBackupRecords("covers", [cover])).toThrow("invalid dataUri");
    });

    test("a missing optional field takes its default", () => {
        expect(parseRecord("products", { kind: undefined }).kind).toBe("single");
    });

    test("a missing nullable field is null", () => {
        expect(parseRecord("products", { category: undefined }).category).toBeNull();
    });

    test("a missing utcOffsetMinutes is the device's offset", () => {
        setDeviceUtcOffset(-420);

        expect(parseRecord("sales", { utcOffsetMinutes: undefined }).utcOffsetMinutes).toBe(-420);
    });

    test("an unknown key is dropped", () => {
        expect(parseRecord("events", { venue: "Hall 1" })).not.toHaveProperty("venue");
    });

    test("text length counts code points", () => {
        expect(parseRecord("products", { name: "𠮷".repeat(60) }).name).toBe("𠮷".repeat(60));
    });

    test.each([
        ["products", "name"],
        ["products", "category"],
        ["stockMovements", "note"],
        ["sales", "voidReason"],
    ])("%s.%s loses the characters that SQLite on iOS cannot store", (arrayName, field) => {
        const record = parseRecord(arrayName, { [field]: " Box\u0000\n2\ud800 " });

        expect(record[field]).toBe("Box 2");
    });

    test("blank optional text is null", () => {
        expect(parseRecord("products", { category: " " }).category).toBeNull();
    });

    test("text that a form stored is never changed", () => {
        const characters = [
            ..."a①ｶﾞか\u3099𠮷 \u3000\u00a0\ufeff\u200d\u2028\n\t\u0000\u0085",
            "\ud83d",
            "\ude00",
        ];
        const typedText = fc.string({ unit: fc.constantFrom(...characters), maxLength: 12 });

        const property = fc.property(typedText, typedText, (prefix, suffix) => {
            const { name, category } = validateInput(productSchema, {
                ...fixture.products[0],
                name: `${prefix}本${suffix}`,
                category: prefix + suffix,
            });

            expect(parseRecord("products", { name, category })).toMatchObject({ name, category });
        });

        fc.assert(property, { seed: 20270815, numRuns: 1000 });
    });
});
