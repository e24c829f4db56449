import { configure } from "@testing-library/react-native";
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from "react-native-reanimated";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

setUpTests();

// react-native-sortables passes dependency arrays, which Reanimated warns about outside the web.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The default of 1 s is too short for a first render on two shared cores.
configure({ asyncUtilTimeout: 15000 });
