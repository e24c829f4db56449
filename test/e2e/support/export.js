import { openTab, pressButton, selectRadio } from "./controls";

/** Opens Export from Stats and selects `format`: "CSV", "Text" or "PDF". */
export const openExport = async (page, format) => {
    await openTab(page, "Stats");
    await pressButton(page, "Export");
    await selectRadio(page, format);
};
