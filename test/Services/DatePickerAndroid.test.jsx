import nativeModule from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import { render, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import DatePicker from "../../src/Services/DatePicker";

jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
    open: jest.fn(),
    dismiss: jest.fn(),
}));

// Jest resolves platform extensions as iOS, so the library's Android files are selected by name.
jest.mock("@react-native-community/datetimepicker/src/DateTimePickerAndroid", () =>
    jest.requireActual("@react-native-community/datetimepicker/src/DateTimePickerAndroid.android"),
);
jest.mock("@react-native-community/datetimepicker/src/picker", () => ({
    date: jest.requireActual("@react-native-community/datetimepicker/src/datepicker.android")
        .default,
}));

/** Renders the picker. `calls` records its callbacks in order. */
const renderDialog = () => {
    const calls = [];
    const { rerender, unmount } = render(
        <DatePicker
            value="2027-08-15"
            onChange={isoDate => calls.push(`onChange ${isoDate}`)}
            onDismiss={() => calls.push("onDismiss")}
        />,
    );
    return { calls, rerender, unmount };
};

beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    nativeModule.open.mockReset().mockReturnValue(new Promise(() => {}));
    nativeModule.dismiss.mockReset();
});

test("opens the dialog at value as a local date", () => {
    renderDialog();

    expect(nativeModule.open).toHaveBeenCalledWith(
        expect.objectContaining({ value: new Date(2027, 7, 15).getTime() }),
    );
});

test("OK calls onChange with the local day, then onDismiss", async () => {
    const timestamp = new Date(2027, 11, 30).getTime();
    nativeModule.open.mockResolvedValue({ action: "dateSetAction", timestamp });

    const { calls } = renderDialog();

    await waitFor(() => expect(calls).toEqual(["onChange 2027-12-30", "onDismiss"]));
});

test("Cancel calls only onDismiss", async () => {
    nativeModule.open.mockResolvedValue({ action: "dismissedAction" });

    const { calls } = renderDialog();

    await waitFor(() => expect(calls).toEqual(["onDismiss"]));
});

test("a dialog that fails to open calls onDismiss", async () => {
    nativeModule.open.mockRejectedValue(new Error("not attached to an Activity"));

    const { calls } = renderDialog();

    await waitFor(() => expect(calls).toEqual(["onDismiss"]));
});

test("new props do not reopen the dialog", () => {
    const { rerender } = renderDialog();

    rerender(<DatePicker value="2027-12-30" onChange={jest.fn()} onDismiss={jest.fn()} />);

    expect(nativeModule.open).toHaveBeenCalledTimes(1);
});

test("the result goes to the callbacks of the latest render", async () => {
    nativeModule.open.mockResolvedValue({ action: "dismissedAction" });
    const onDismiss = jest.fn();
    const { rerender } = renderDialog();

    rerender(<DatePicker value="2027-08-15" onChange={jest.fn()} onDismiss={onDismiss} />);

    await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
});

test("unmounting closes the dialog", () => {
    const { unmount } = renderDialog();

    unmount();

    expect(nativeModule.dismiss).toHaveBeenCalledTimes(1);
});
