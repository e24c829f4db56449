import memoize from "lodash/memoize";
import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { PALETTES } from "../Config/theme";

export const PaletteContext = createContext(PALETTES.light);

export const useColors = () => useContext(PaletteContext);

/** Returns a hook for the style sheet `getStyles(colors)`, which is created once per palette. */
export const createThemedStyles = getStyles => {
    const getStyleSheet = memoize(colors => StyleSheet.create(getStyles(colors)));
    const useStyles = () => getStyleSheet(useColors());
    return useStyles;
};
