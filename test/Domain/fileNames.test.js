import { Buffer } from "node:buffer";
import { createFileName } from "../../src/Domain/fileNames";

const createCsvName = label => createFileName({ label, isoDate: "2027-08-15", extension: "csv" });

test("a file name joins the app name, the label and the date", () => {
    expect(createCsvName("Summer Fair")).toBe("hanpucho_Summer Fair_2027-08-15.csv");
});

test("characters that a file system or a URI reserves are removed", () => {
    expect(createCsvName('../a\\b:c*d?e"f<g>h|i#j%k')).toBe(
        "hanpucho_..abcdefghijk_2027-08-15.csv",
    );
});

test("a label of reserved characters alone is omitted", () => {
    expect(createCsvName("? / ?")).toBe("hanpucho_2027-08-15.csv");
});

test.each(["a", "夏"])("a label of 60 × %s is not truncated", character => {
    const label = character.repeat(60);

    expect(createCsvName(label)).toBe(`hanpucho_${label}_2027-08-15.csv`);
});

test.each([
    { character: "a", expectedCount: 231, expectedBytes: 255 },
    { character: "夏", expectedCount: 77, expectedBytes: 255 },
    { character: "𠮷", expectedCount: 57, expectedBytes: 252 },
])(
    "a long label keeps the $expectedCount × $character that fit in 255 bytes",
    ({ character, expectedCount, expectedBytes }) => {
        const fileName = createCsvName(character.repeat(300));

        expect(fileName).toBe(`hanpucho_${character.repeat(expectedCount)}_2027-08-15.csv`);
        expect(Buffer.byteLength(fileName)).toBe(expectedBytes);
    },
);
