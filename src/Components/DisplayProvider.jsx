import { useTranslation } from "react-i18next";
import { useColorScheme, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PALETTES } from "../Config/theme";
import { calculateLayout, LayoutContext } from "../Hooks/useLayout";
import { LocalizerContext } from "../Hooks/useLocalizer";
import { PaletteContext } from "../Hooks/useTheme";
import { createLocalizer } from "../Reports/localizer";
import { useSettingsStore } from "../Stores/settingsStore";

/** Subscribes once, for all components, to the colour scheme, the window size and the language. */
const DisplayProvider = ({ children }) => {
    const palette = useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
    const windowSize = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const {
        t,
        i18n: { language },
    } = useTranslation();
    const currency = useSettingsStore(settings => settings.currency);
    return (
        <PaletteContext value={palette}>
            <LayoutContext value={calculateLayout(windowSize, insets)}>
                <LocalizerContext value={createLocalizer({ t, language, currency })}>
                    {children}
                </LocalizerContext>
            </LayoutContext>
        </PaletteContext>
    );
};

export default DisplayProvider;
