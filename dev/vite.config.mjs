import { defineConfig } from "vite";
import { createBabelPlugin } from "./plugins/babel.mjs";
import { createPdfPlugin } from "./plugins/pdf.mjs";
import { createPreviewUrlsPlugin } from "./plugins/previewUrls.mjs";

// React Native libraries publish their browser code as .web.js, and leave JSX in .js files.
const extensions = [".web.js", ".mjs", ".js", ".jsx", ".json"];
const moduleTypes = { ".js": "jsx" };

export default defineConfig(({ mode }) => ({
    root: import.meta.dirname,
    plugins: [createBabelPlugin(), createPdfPlugin(), createPreviewUrlsPlugin()],
    define: { __DEV__: mode === "development", global: "globalThis" },
    resolve: { alias: { "react-native": "react-native-web" }, extensions },
    optimizeDeps: {
        // React Compiler adds this import after Vite has scanned for dependencies.
        include: ["react/compiler-runtime"],
        // sqlite-wasm loads sqlite3.wasm by name, relative to its own module.
        exclude: ["@sqlite.org/sqlite-wasm"],
        rolldownOptions: {
            moduleTypes,
            resolve: { extensions },
            plugins: [createBabelPlugin()],
        },
    },
    worker: {
        format: "es",
        rolldownOptions: { output: { assetFileNames: "assets/[name][extname]" } },
    },
    server: { host: "127.0.0.1" },
    build: {
        outDir: "../build/preview",
        emptyOutDir: true,
        // The app is one bundle, as it is on the phone.
        chunkSizeWarningLimit: 4000,
        rolldownOptions: {
            moduleTypes,
            // The libraries' "use client" directives and Babel's share of the build time are expected.
            checks: { moduleLevelDirective: false, bundlerTimings: false },
        },
    },
}));
