import escapeRegExp from "lodash/escapeRegExp";

const createPrefixPattern = prefix => new RegExp(`^${escapeRegExp(prefix)}`);

/** Returns the user's actions. A `key` is a key of the locale files, and `values` fill it in. */
export const createControls = (page, t) => {
    /** The first control whose name starts with `prefix`, since a row's name has its details too. */
    const findControl = (role, prefix) =>
        page.getByRole(role, { name: createPrefixPattern(prefix) }).first();
    const pressControl = (role, prefix) => findControl(role, prefix).click();
    const pressButton = (key, values) => pressControl("button", t(key, values));

    return {
        findControl,
        pressControl,
        pressButton,
        pressSave: () => page.getByRole("button", { name: t("common.save"), exact: true }).click(),
        /** Presses a button named "<action>: <recordName>". */
        pressRecordAction: (key, recordName) => pressControl("button", `${t(key)}: ${recordName}`),
        pressKeypadKeys: async digits => {
            for (const digit of digits) {
                await page.getByRole("button", { name: digit, exact: true }).click();
            }
        },
        chooseOption: key => pressControl("radio", t(key)),
        toggleSwitch: key => pressControl("switch", t(key)),
        fillField: (key, text) => findControl("textbox", t(key)).fill(text),
        /** Leaves the field afterwards, since a focused count box highlights its text. */
        fillCount: async (name, count) => {
            await findControl("textbox", name).fill(String(count));
            await findControl("textbox", name).blur();
        },
        searchProducts: text => page.getByRole("searchbox").fill(text),
        /** Closes the top sheet, or a dialog that has only a Close button. */
        closeOverlay: () =>
            page
                .getByRole("dialog")
                .getByRole("button", { name: t("common.close"), exact: true })
                .click(),
        waitForText: (key, values) =>
            page.getByText(t(key, values)).filter({ visible: true }).first().waitFor(),
    };
};
