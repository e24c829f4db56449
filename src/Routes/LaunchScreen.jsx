import HeaderBar from "../Components/HeaderBar";
import LoadingIndicator from "../Components/LoadingIndicator";
import Screen from "../Components/Screen";

/** Shown while the database opens. The empty header keeps the light status bar readable. */
const LaunchScreen = () => (
    <Screen header={<HeaderBar />}>
        <LoadingIndicator />
    </Screen>
);

export default LaunchScreen;
