import { transformAsync } from "@babel/core";

const APP_MODULE_PATTERN = /^(?!.*\/node_modules\/).*\/src\/.*\.jsx?$/;
const LIBRARY_MODULE_PATTERN =
    /node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables)\/.*\.js$/;

/** Runs the Babel plugins that Metro runs for the phone. React Compiler skips node_modules. */
export const createBabelPlugin = () => ({
    name: "babel",
    enforce: "pre",
    transform: {
        filter: { id: [APP_MODULE_PATTERN, LIBRARY_MODULE_PATTERN] },
        handler: async (source, filename) => {
            const { code, map } = await transformAsync(source, {
                filename,
                babelrc: false,
                configFile: false,
                sourceMaps: true,
                parserOpts: { plugins: ["jsx"] },
                plugins: [
                    "babel-plugin-react-compiler",
                    ["react-native-worklets/plugin", { omitNativeOnlyData: true }],
                ],
            });
            return { code, map };
        },
    },
});
