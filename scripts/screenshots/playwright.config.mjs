import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config.mjs";

/** A variant with a `tag` runs only the scenarios that carry it. */
const VARIANTS = [
    { language: "en", colorScheme: "light", width: 390, height: 844 },
    { language: "ja", colorScheme: "dark", width: 320, height: 568 },
    { language: "ja", colorScheme: "light", width: 390, height: 844, tag: /@guide/ },
    { language: "ja", colorScheme: "dark", width: 844, height: 390, tag: /@wide/ },
    { language: "en", colorScheme: "light", width: 1180, height: 820, tag: /@wide/ },
];

export default defineConfig({
    ...baseConfig,
    testDir: "scenarios",
    outputDir: "../../build/screenshot-failures",
    fullyParallel: true,
    use: {
        ...baseConfig.use,
        actionTimeout: 15_000,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: "reduce" },
    },
    projects: VARIANTS.map(({ language, colorScheme, width, height, tag }) => ({
        name: `${language}-${colorScheme}-${width}x${height}`,
        grep: tag,
        use: { locale: language, colorScheme, viewport: { width, height } },
    })),
});
