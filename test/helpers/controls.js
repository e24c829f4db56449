import { act, fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates } from "./app";

export const getButton = name => screen.getByRole("button", { name });

export const queryButton = name => screen.queryByRole("button", { name });

export const findButton = name => screen.findByRole("button", { name });

export const queryHeading = name => screen.queryByRole("heading", { name });

export const findHeading = name => screen.findByRole("heading", { name });

export const findAlert = name => screen.findByRole("alert", { name });

export const getLabel = ({ props }) => props["aria-label"] ?? props.accessibilityLabel;

/** Waits for the elements with `role` whose name matches `namePattern`, and returns their labels. */
export const listLabels = async (role, namePattern) =>
    (await screen.findAllByRole(role, { name: namePattern })).map(getLabel);

/** Waits for the enabled control with the accessible `name`, and presses it. */
export const pressControl = async (name, role = "button") => {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
    await flushUpdates();
};

export const pressButtons = async (...names) => {
    for (const name of names) {
        await pressControl(name);
    }
};

/** Presses the button `name` twice, with no render between the presses. */
export const pressButtonTwice = async name => {
    const button = getButton(name);
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await flushUpdates();
};

/** Replaces the text of the field with the accessible `label`. */
export const fillField = async (label, text) => {
    const elements = await screen.findAllByLabelText(label);
    fireEvent.changeText(
        elements.find(element => element.type === "TextInput"),
        text,
    );
    await flushUpdates();
};
