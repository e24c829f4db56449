import { useState } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import ToastHost from "./Components/ToastHost";
import "./Config/i18n";
import { PALETTES } from "./Config/theme";
import { PaletteContext } from "./Hooks/useTheme";
import Launcher from "./Routes/Launcher";

/** `services` holds everything that touches the device; docs/architecture.md lists it. */
const App = ({ services }) => {
    const palette = useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
    // A new key starts the app again, with a new connection and an empty query cache.
    const [launchCount, setLaunchCount] = useState(1);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider
                initialMetrics={initialWindowMetrics}
                style={{ backgroundColor: palette.background }}
            >
                <PaletteContext value={palette}>
                    <StatusBar barStyle="light-content" />
                    <Launcher
                        key={launchCount}
                        services={services}
                        onRelaunch={() => setLaunchCount(launchCount + 1)}
                    />
                    <ToastHost />
                </PaletteContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;
