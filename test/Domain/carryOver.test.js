import { getDefaultSourceEvent, listCarryOverEntries } from "../../src/Domain/carryOver";
import { buildProduct, buildSet } from "./support/products";

const buildLevel = fields => ({
    product: buildProduct("A"),
    remainingCount: 4,
    consignorName: null,
    ...fields,
});

describe("listCarryOverEntries", () => {
    test("prefills a positive remaining count", () => {
        expect(listCarryOverEntries([buildLevel()])).toMatchObject([{ quantity: 4 }]);
    });

    test.each([{ remainingCount: 0 }, { remainingCount: -2 }, { consignorName: "Moon Press" }])(
        "leaves %j blank",
        fields => {
            expect(listCarryOverEntries([buildLevel(fields)])).toMatchObject([{ quantity: null }]);
        },
    );

    test.each([buildProduct("archived product", { archived: true }), buildSet("set", { A: 1 })])(
        "omits the $name",
        product => {
            expect(listCarryOverEntries([buildLevel({ product })])).toEqual([]);
        },
    );
});

test.each([
    ["2027-09-01", "2027-08-15"],
    ["2027-08-15", "2027-08-15"],
    ["2027-01-01", "2027-05-05"],
])("the default source of an event on %s is the one on %s", (date, expected) => {
    const sourceEvents = [{ date: "2027-12-30" }, { date: "2027-08-15" }, { date: "2027-05-05" }];

    expect(getDefaultSourceEvent(sourceEvents, { date }).date).toBe(expected);
});
