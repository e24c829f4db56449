// uuid needs this polyfill of crypto.getRandomValues, so it is imported first.
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import App from "./src/App";
import DatePicker from "./src/Services/DatePicker";
import { createDocumentPicker } from "./src/Services/documentPicker";
import { createFileSystem } from "./src/Services/fileSystem";
import { createHaptics } from "./src/Services/haptics";
import { createImagePicker } from "./src/Services/imagePicker";
import { createLocale } from "./src/Services/locale";
import { createPdfRenderer } from "./src/Services/pdfRenderer";
import { createShareSheet } from "./src/Services/shareSheet";
import { createSoundPlayer } from "./src/Services/soundPlayer";
import { createSqlite } from "./src/Services/sqlite";
import { createWakeLock } from "./src/Services/wakeLock";

const fileSystem = createFileSystem();

const services = {
    DatePicker,
    documentPicker: createDocumentPicker(),
    fileSystem,
    haptics: createHaptics(),
    imagePicker: createImagePicker(),
    locale: createLocale(),
    pdfRenderer: createPdfRenderer(fileSystem),
    shareSheet: createShareSheet(),
    soundPlayer: createSoundPlayer(),
    sqlite: createSqlite(),
    wakeLock: createWakeLock(),
};

const NativeApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => NativeApp);
