import { layOutBarChart } from "../../src/Reports/barChart";

/** The plot is 200 wide and 100 high, with its baseline at y = 110. */
const layOutValues = values =>
    layOutBarChart({ bars: values.map(value => ({ value })), width: 244, height: 132 });

test.each([
    [0, [0, 1]],
    [500, [0, 200, 400, 600]],
    [4000, [0, 1000, 2000, 3000, 4000]],
    [112_900, [0, 50_000, 100_000, 150_000]],
])("a maximum of %d has the grid lines %j", (maxValue, expectedValues) => {
    const { gridLines } = layOutValues([maxValue]);

    expect(gridLines.map(line => line.value)).toEqual(expectedValues);
});

test("bars stand on the baseline, with heights in proportion to their values", () => {
    const { bars } = layOutValues([1000, 0, 4000]);

    expect(bars.map(bar => bar.rectangle)).toMatchObject([
        { y: 85, height: 25 },
        { y: 110, height: 0 },
        { y: 10, height: 100 },
    ]);
});

test("a small positive value keeps a visible bar", () => {
    const { bars } = layOutValues([1, 100_000]);

    expect(bars[0].rectangle.height).toBe(2);
});

test("only every fifth of 24 narrow bars has a label", () => {
    const { bars } = layOutValues(Array(24).fill(500));

    expect(bars.flatMap((bar, index) => (bar.hasLabel ? [index] : []))).toEqual([0, 5, 10, 15, 20]);
});
