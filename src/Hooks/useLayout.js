import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BREAKPOINTS, MAX_FONT_SCALE, SIZES, SPACING } from "../Config/theme";

/** Returns the size of the safe area and its size classes. `isFlat` is a phone in landscape. */
export const useLayout = () => {
    const windowSize = useWindowDimensions();
    const insets = useSafeAreaInsets();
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
        isFlat: height < BREAKPOINTS.flatHeight && width > height,
    };
};
