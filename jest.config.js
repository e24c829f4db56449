process.env.TZ ??= "Asia/Tokyo";

// These packages publish ES modules or JSX, which Jest cannot load without Babel.
const TRANSFORMED_PACKAGES = [
    "react-native",
    "@react-native",
    "@react-navigation",
    "@dr.pogodin",
    "@sayem314",
    "@shopify/flash-list",
    "uuid",
];

const sharedOptions = {
    setupFiles: ["<rootDir>/test/setup/hermes.js"],
    testPathIgnorePatterns: ["<rootDir>/test/e2e/"],
    modulePathIgnorePatterns: ["<rootDir>/build/"],
    transform: { "\\.jsx?$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
};

const reactNativeOptions = { ...sharedOptions, preset: "@react-native/jest-preset" };

module.exports = {
    // The first test of a file includes Babel's work on every lazily loaded module.
    testTimeout: 120000,
    projects: [
        {
            ...sharedOptions,
            displayName: "unit",
            testMatch: ["<rootDir>/test/**/*.test.js"],
            testPathIgnorePatterns: ["<rootDir>/test/(e2e|Services)/"],
        },
        {
            ...reactNativeOptions,
            displayName: "services",
            testMatch: ["<rootDir>/test/Services/**/*.test.js"],
        },
        {
            ...reactNativeOptions,
            displayName: "android-sqlite",
            testMatch: ["<rootDir>/test/Api/**/*.test.js"],
            globals: { SQLITE_DRIVER: "android" },
        },
        {
            ...reactNativeOptions,
            displayName: "screens",
            testMatch: ["<rootDir>/test/**/*.test.jsx"],
            resolver: "react-native-reanimated/jest/resolver",
            setupFiles: [
                ...sharedOptions.setupFiles,
                "react-native-gesture-handler/jestSetup",
                "@shopify/flash-list/jestSetup",
            ],
            setupFilesAfterEnv: ["<rootDir>/test/setup/screens.js"],
        },
    ],
};
