import { QueryClientProvider } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import ErrorBoundary from "../Components/ErrorBoundary";
import OverlayHost from "../Components/OverlayHost";
import { createQueryClient } from "../Hooks/queryClient";
import { useLaunch } from "../Hooks/useLaunch";
import { ServicesContext } from "../Hooks/useServices";
import CrashScreen from "../Screens/recovery/CrashScreen";
import RecoveryScreen from "../Screens/recovery/RecoveryScreen";
import LaunchScreen from "./LaunchScreen";
import RootStack from "./RootStack";

/** Opens the database, then shows the app or, when that fails, the way to recover. */
const Launcher = ({ services, onRelaunch }) => {
    const [queryClient] = useState(createQueryClient);
    const { database, error } = useLaunch(services);
    const servicesWithDatabase = useMemo(() => ({ ...services, database }), [services, database]);
    return (
        <ServicesContext value={servicesWithDatabase}>
            <QueryClientProvider client={queryClient}>
                <OverlayHost>
                    {error && <RecoveryScreen error={error} onRetry={onRelaunch} />}
                    {database && (
                        <ErrorBoundary Fallback={CrashScreen}>
                            <RootStack />
                        </ErrorBoundary>
                    )}
                    {!error && !database && <LaunchScreen />}
                </OverlayHost>
            </QueryClientProvider>
        </ServicesContext>
    );
};

export default Launcher;
