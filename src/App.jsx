import { useState } from "react";
import { StatusBar } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import DisplayProvider from "./Components/DisplayProvider";
import ToastHost from "./Components/ToastHost";
import "./Config/i18n";
import Launcher from "./Routes/Launcher";

/** `services` holds everything that touches the device; docs/architecture.md lists it. */
const App = ({ services }) => {
    // A new key starts the app again, with a new connection and an empty query cache.
    const [launchCount, setLaunchCount] = useState(1);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <DisplayProvider>
                    <StatusBar barStyle="light-content" />
                    <Launcher
                        key={launchCount}
                        services={services}
                        onRelaunch={() => setLaunchCount(launchCount + 1)}
                    />
                    <ToastHost />
                </DisplayProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;
