import { AppRegistry } from "react-native";
import { name as appName } from "../app.json";
import App from "../src/App";
import { seedSampleCircle } from "./sample";
import { createPreviewServices } from "./services";
import "./index.css";

const loadFonts = () => Promise.all([...document.fonts].map(font => font.load()));

const startPreview = async () => {
    const isSample = new URLSearchParams(window.location.search).has("sample");
    const services = createPreviewServices(isSample ? "/sample" : "/default");
    await loadFonts();
    if (isSample) {
        // The app still starts when the database cannot be opened, to show its recovery screen.
        await seedSampleCircle(services).catch(console.error);
    }

    AppRegistry.registerComponent(appName, () => App);
    AppRegistry.runApplication(appName, {
        rootTag: document.getElementById("root"),
        initialProps: { services },
    });
};

startPreview();
