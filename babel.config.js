module.exports = {
    presets: ["module:@react-native/babel-preset"],
    // React Compiler must come first and the worklets plugin last.
    plugins: ["babel-plugin-react-compiler", "react-native-worklets/plugin"],
};
