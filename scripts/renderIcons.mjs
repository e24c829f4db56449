// Renders every app icon and launch logo of both native projects from assets/images/icon.svg.

import { readFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "@playwright/test";
import { getChromiumPath } from "../dev/chromium.mjs";

const PROJECT_ROOT = path.resolve(import.meta.dirname, "..");
const ANDROID_RESOURCES = "android/app/src/main/res";
const IOS_ASSETS = "ios/Hanpucho/Images.xcassets";
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_POINTS = 192;

// A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
const ADAPTIVE_CANVAS = "#icon svg { overflow: visible; scale: calc(72 / 108) }";

const VARIANT_STYLES = {
    square: "",
    rounded: "#icon { clip-path: inset(0 round 20%); scale: calc(44 / 48) }",
    circular: "#icon { clip-path: circle(); scale: calc(44 / 48) }",
    logo: "#background { display: none }",
    background: `${ADAPTIVE_CANVAS} #foreground { display: none }`,
    foreground: `${ADAPTIVE_CANVAS} #background { display: none }`,
    monochrome: `${ADAPTIVE_CANVAS} #icon { filter: url(#red-to-alpha) }`,
};

// The red channel separates the icon's white and amber (opaque) from its blues (transparent).
const MONOCHROME_FILTER = `
    <svg width="0" height="0">
        <filter id="red-to-alpha" color-interpolation-filters="sRGB">
            <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  1.25 0 0 0 -0.2" />
        </filter>
    </svg>`;

const listAndroidImages = ([density, scale]) => {
    const mipmapPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    return [
        { file: `${mipmapPrefix}.png`, variant: "rounded", size: 48 * scale },
        { file: `${mipmapPrefix}_round.png`, variant: "circular", size: 48 * scale },
        { file: `${mipmapPrefix}_background.png`, variant: "background", size: 108 * scale },
        { file: `${mipmapPrefix}_foreground.png`, variant: "foreground", size: 108 * scale },
        { file: `${mipmapPrefix}_monochrome.png`, variant: "monochrome", size: 108 * scale },
        {
            file: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
            variant: "logo",
            size: LAUNCH_LOGO_POINTS * scale,
        },
    ];
};

const images = [
    { file: "assets/images/icon.png", variant: "square", size: 512 },
    { file: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, variant: "square", size: 1024 },
    ...[2, 3].map(scale => ({
        file: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
        variant: "logo",
        size: LAUNCH_LOGO_POINTS * scale,
    })),
    ...Object.entries(ANDROID_DENSITY_SCALES).flatMap(listAndroidImages),
];

const iconSvg = await readFile(path.join(PROJECT_ROOT, "assets/images/icon.svg"), "utf8");
const browser = await chromium.launch({ executablePath: getChromiumPath() });
const page = await browser.newPage();

for (const { file, variant, size } of images) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
        <style>body { margin: 0 } svg { display: block } ${VARIANT_STYLES[variant]}</style>
        <div id="icon">${iconSvg}</div>
        ${MONOCHROME_FILTER}`);
    await page.screenshot({
        path: path.join(PROJECT_ROOT, file),
        // The App Store rejects an icon that has an alpha channel.
        omitBackground: variant !== "square",
    });
}

await browser.close();
console.log(`Rendered ${images.length} images.`);
