import { render, screen } from "@testing-library/react-native";
import App from "../../../../src/App";
import { flushUpdates } from "../../../helpers/app";

/** Launches the app on `services` and waits for a failure page. */
export const renderFailingApp = async services => {
    render(<App services={services} />);
    await screen.findByRole("button", { name: /^(Retry|再試行)$/ });
    await flushUpdates();
};
