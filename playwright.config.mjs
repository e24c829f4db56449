import { defineConfig } from "@playwright/test";
import { getChromiumPath } from "./dev/chromium.mjs";

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;
const viteOptions = "--config dev/vite.config.mjs";

export default defineConfig({
    testDir: "test/e2e",
    testMatch: "*.spec.js",
    outputDir: "build/e2e",
    reporter: "list",
    workers: 2,
    retries: 0,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    use: {
        baseURL,
        launchOptions: { executablePath: getChromiumPath() },
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        timezoneId: "Asia/Tokyo",
        screenshot: "only-on-failure",
    },
    webServer: {
        command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${port} --strictPort`,
        cwd: import.meta.dirname,
        url: baseURL,
        timeout: 300_000,
    },
});
