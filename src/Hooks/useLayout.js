import { createContext, useContext } from "react";
import { BREAKPOINTS, MAX_FONT_SCALE, SIZES, SPACING } from "../Config/theme";

/** Returns the size of the safe area and its size classes. */
export const calculateLayout = (windowSize, insets) => {
    const width = windowSize.width - insets.left - insets.right;
    const height = windowSize.height - insets.top - insets.bottom;
    const fontScale = Math.min(windowSize.fontScale, MAX_FONT_SCALE);
    return {
        width,
        height,
        fontScale,
        cardContentWidth: Math.min(width, SIZES.maxContentWidth) - 2 * (SPACING.md + SPACING.lg),
        isNarrow: width / fontScale < BREAKPOINTS.narrowWidth,
        isWide: width >= BREAKPOINTS.wideWidth,
        isShort: height < BREAKPOINTS.shortHeight,
        isLandscapePhone: height < BREAKPOINTS.landscapePhoneHeight && width > height,
    };
};

export const LayoutContext = createContext(null);

/** Returns calculateLayout of the current window. */
export const useLayout = () => useContext(LayoutContext);
