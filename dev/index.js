import { AppRegistry } from "react-native";
import { name as appName } from "../app.json";
import App from "../src/App";
import { seedSampleCircle } from "./sample";
import { createPreviewServices } from "./services";
import { createMonitoredSqlite } from "./sqliteMonitor";
import "./index.css";

const loadFonts = () => Promise.all([...document.fonts].map(font => font.load()));

const startPreview = async () => {
    // "" for `?sample`, and the name of a variant for `?sample=extreme`. Each has its own database.
    const variantName = new URLSearchParams(window.location.search).get("sample");
    const isSample = variantName !== null;
    const services = createPreviewServices(isSample ? `/sample${variantName}` : "/default");
    await loadFonts();
    if (isSample) {
        // The app still starts when the database cannot be opened, to show its recovery screen.
        await seedSampleCircle(services, variantName).catch(console.error);
    }

    // A script that runs before this one can set `fault`, to make the launch fail.
    window.sqliteMonitor = { fault: null, pendingStatementCount: 0, ...window.sqliteMonitor };
    const sqlite = createMonitoredSqlite(services.sqlite, window.sqliteMonitor);

    AppRegistry.registerComponent(appName, () => App);
    AppRegistry.runApplication(appName, {
        rootTag: document.getElementById("root"),
        initialProps: { services: { ...services, sqlite } },
    });
};

startPreview();
