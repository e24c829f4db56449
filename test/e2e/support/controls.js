// `scope` is a Page or a Locator. A string `name` must equal the whole accessible name.

export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

export const getDialog = (page, name) => page.getByRole("dialog", { name, exact: true });

export const getRadio = (scope, name) => scope.getByRole("radio", { name, exact: true });

// Screens out of focus stay in the DOM under aria-hidden, which only getByRole skips by itself.
const getAccessibleElements = page => page.locator(":not([aria-hidden=true] *)");

export const getText = (page, text) =>
    page.getByText(text, { exact: true }).and(getAccessibleElements(page));

/** Returns an element that has an accessible name but no role, such as a figure in Stats. */
export const getFigure = (page, name) =>
    page.getByLabel(name, { exact: true }).and(getAccessibleElements(page));

export const pressButton = (scope, name) => getButton(scope, name).click();

export const selectRadio = (scope, name) => getRadio(scope, name).click();

export const openTab = (page, name) => page.getByRole("tab", { name, exact: true }).click();

export const fillField = (scope, name, value) =>
    scope.getByRole("textbox", { name, exact: true }).fill(String(value));

export const typeOnKeypad = async (scope, number) => {
    for (const digit of String(number)) {
        await pressButton(scope, digit);
    }
};

/** Waits until `locator` is stable and can be clicked, then returns its centre as `{ x, y }`. */
export const getCenterPoint = async locator => {
    await locator.click({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};
