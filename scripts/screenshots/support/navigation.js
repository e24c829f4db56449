/** Returns the steps that several scenarios take to reach a screen. */
export const createNavigation = (page, t, { findControl, pressControl, pressButton }) => {
    const openEvents = () => pressButton("events.pickerLabel", { description: "" });

    return {
        openPreview: async url => {
            await page.goto(url);
            await page.getByRole("tablist").waitFor();
        },
        openTab: tabName => pressControl("tab", t(`${tabName}.title`)),
        openEvents,
        selectEvent: async eventName => {
            await openEvents();
            await pressControl("radio", eventName);
            await page.getByRole("tablist").waitFor();
        },
        openReconciliation: async eventName => {
            await openEvents();
            await pressButton("events.moreActions", { name: eventName });
            await pressButton("reconciliation.title");
        },
        // The name of a sale's row starts with its time.
        openLatestSale: () =>
            page
                .getByRole("button", { name: /^\d\d:\d\d/ })
                .first()
                .click(),
        showCartKeypad: async () => {
            // A tablet always shows the keypad in its side pane, and has no such button.
            const keypadButton = findControl("button", t("register.keypad"));
            if (await keypadButton.isVisible()) {
                await keypadButton.click();
            }
        },
        chooseBackupFile: async file => {
            const fileChooserPromise = page.waitForEvent("filechooser");
            await pressButton("backup.chooseFile");
            await (await fileChooserPromise).setFiles(file);
        },
    };
};
