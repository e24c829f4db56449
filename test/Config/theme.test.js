import { PALETTES, TAG_COLORS, TONES } from "../../src/Config/theme";

/** WCAG 2 level AA for text of normal size. */
const MIN_CONTRAST_RATIO = 4.5;

/** Parses "#RRGGBB", "rgba(r, g, b, a)" or "transparent". */
const parseColor = color => {
    if (color === "transparent") {
        return { channels: [0, 0, 0], alpha: 0 };
    }
    if (color.startsWith("#")) {
        return { channels: color.match(/\w\w/g).map(hex => parseInt(hex, 16)), alpha: 1 };
    }
    const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
    return { channels: [red, green, blue], alpha };
};

const linearizeChannel = value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;

/** Returns the relative luminance of `color` drawn over the opaque `backdrop`. */
const calculateLuminance = (color, backdrop) => {
    const { channels, alpha } = parseColor(color);
    const [red, green, blue] = parseColor(backdrop).channels.map((backdropChannel, index) =>
        linearizeChannel((channels[index] * alpha + backdropChannel * (1 - alpha)) / 255),
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (foreground, background, backdrop = background) => {
    const luminances = [foreground, background].map(color => calculateLuminance(color, backdrop));
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

/** Returns the colours that can show through a tone's background. A cover can be any colour. */
const listBackdrops = (toneName, colors) =>
    ({ header: [colors.header], cover: ["#FFFFFF", "#000000"] })[toneName] ?? [
        colors.surface,
        colors.background,
    ];

test.each([
    ["#000000", "#FFFFFF", 21],
    ["#767676", "#FFFFFF", 4.54],
])("the contrast of %s on %s is %d", (foreground, background, expectedRatio) => {
    expect(calculateContrast(foreground, background)).toBeCloseTo(expectedRatio);
});

describe.each(Object.entries(PALETTES))("in the %s palette", (_paletteName, colors) => {
    test.each(Object.entries(TONES))("the tone %s meets WCAG AA", (toneName, tone) => {
        const ratios = listBackdrops(toneName, colors).map(backdrop =>
            calculateContrast(colors[tone.foreground], colors[tone.background], backdrop),
        );

        expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    test.each([
        ["onSurface", "background"],
        ["onSurfaceVariant", "successContainer"],
        ["onSurfaceVariant", "track"],
        ["success", "surface"],
        ["warning", "surface"],
        ["onQuantityBadge", "quantityBadge"],
        ["onColor", "gradientEnd"],
    ])("%s on %s meets WCAG AA", (foreground, background) => {
        const ratio = calculateContrast(colors[foreground], colors[background]);

        expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
});

test.each(Object.entries(TAG_COLORS))("a name on the %s tag meets WCAG AA", (_tagName, color) => {
    expect(calculateContrast(PALETTES.light.onColor, color)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
    );
});

test("both palettes define the same colours", () => {
    expect(Object.keys(PALETTES.dark)).toEqual(Object.keys(PALETTES.light));
});
