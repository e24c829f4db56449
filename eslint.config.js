const reactNativeConfig = require("@react-native/eslint-config/flat");
const globals = require("globals");

/** A directory of src/ may import those in later rows. */
const LAYERS = [
    ["Routes"],
    ["Screens"],
    ["Components"],
    ["Hooks"],
    ["Stores", "Workflows"],
    ["Api"],
    ["Database"],
];
/** Every layer may import these, so they may import no layer. */
const SHARED_DIRECTORIES = ["Domain", "Reports", "Config"];
const REACT_FREE_DIRECTORIES = ["Workflows", "Api", "Database", "Domain", "Reports"];

const TOOLING_IMPORTS = {
    regex: "^(\\.\\./)+(dev|test|bench|scripts)(/|$)",
    message: "src/ must build without the development and test directories.",
};
const SERVICE_IMPORTS = {
    regex: "^(\\.\\.?/)+Services(/|$)",
    message: "Only index.js imports Services. Use the services that <App> receives.",
};
const REACT_IMPORTS = {
    regex: "^(@[^/]+/|@)?react|^(zustand|formik|@shopify/flash-list)",
    message: `${REACT_FREE_DIRECTORIES.join(", ")} must not depend on React.`,
};

const HERMES_MESSAGE = "Hermes does not implement it.";
const MISSING_GLOBALS = ["structuredClone", "TextDecoder", "Iterator"];
const MISSING_PROPERTIES = [
    { object: "Intl", property: "PluralRules" },
    { object: "Intl", property: "Segmenter" },
    { object: "Intl", property: "RelativeTimeFormat" },
    { object: "Intl", property: "ListFormat" },
    { object: "Object", property: "groupBy" },
    { object: "Map", property: "groupBy" },
    { object: "Array", property: "fromAsync" },
    { property: "toSorted" },
    { property: "formatToParts" },
];
const MISSING_SYNTAX = [
    {
        selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
        message: "Hermes does not implement iterator helpers. Convert with Array.from first.",
    },
    {
        selector: "Property[key.name=/^(notation|signDisplay)$/]",
        message: "Hermes on iOS does not implement this option of Intl.NumberFormat.",
    },
];
/** The React Native configuration declares these; no-undef reports the other DOM globals. */
const DOM_GLOBALS = ["window", "document", "navigator", "alert"];

const restrictImports = (directory, forbiddenDirectories) => {
    const patterns = [
        TOOLING_IMPORTS,
        SERVICE_IMPORTS,
        {
            regex: `^(\\.\\./)+(App|${forbiddenDirectories.join("|")})(/|$)`,
            message: `Imports point one way: ${LAYERS.join(" → ")}.`,
        },
        ...(REACT_FREE_DIRECTORIES.includes(directory) ? [REACT_IMPORTS] : []),
    ];
    return {
        files: [`src/${directory}/**`],
        rules: { "no-restricted-imports": ["error", { patterns }] },
    };
};

const restrictLayerImports = (directories, layerIndex) => {
    const upperDirectories = LAYERS.slice(0, layerIndex + 1).flat();
    return directories.map(directory =>
        restrictImports(
            directory,
            upperDirectories.filter(name => name !== directory),
        ),
    );
};

module.exports = [
    { ignores: ["android/", "ios/", "build/", "coverage/", "vendor/"] },
    ...reactNativeConfig,
    {
        files: ["src/**"],
        rules: {
            "no-restricted-imports": ["error", { patterns: [TOOLING_IMPORTS, SERVICE_IMPORTS] }],
            "no-restricted-globals": [
                "error",
                ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
                ...DOM_GLOBALS.map(name => ({ name, message: "A phone has no DOM." })),
            ],
            "no-restricted-properties": [
                "error",
                ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
            ],
            "no-restricted-syntax": ["error", ...MISSING_SYNTAX],
        },
    },
    ...LAYERS.flatMap(restrictLayerImports),
    ...[...SHARED_DIRECTORIES, "Services"].map(name => restrictImports(name, LAYERS.flat())),
    {
        files: ["*.config.js", "**/*.mjs", "test/**", "scripts/**", "bench/**"],
        languageOptions: { globals: globals.node },
    },
    {
        // Playwright code also contains functions that it evaluates in the page.
        files: ["dev/**/*.{js,jsx}", "test/e2e/**", "scripts/**", "bench/**"],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ["test/**"],
        ignores: ["test/e2e/**"],
        languageOptions: { globals: globals.jest },
    },
];
