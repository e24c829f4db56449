import { fireEvent, render, screen } from "@testing-library/react-native";
import DatePicker from "../../src/Services/DatePicker";

const renderCalendar = () => {
    const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
    render(<DatePicker value="2027-08-15" language="ja" label="開催日" {...callbacks} />);
    return { calendar: screen.getByLabelText("開催日"), ...callbacks };
};

const selectDate = (calendar, date) =>
    fireEvent(calendar, "change", { nativeEvent: { timestamp: date.getTime() } });

test("shows value as a local date", () => {
    const { calendar } = renderCalendar();

    expect(calendar).toHaveProp("date", new Date(2027, 7, 15).getTime());
});

test("uses the app's language", () => {
    const { calendar } = renderCalendar();

    expect(calendar).toHaveProp("locale", "ja");
});

test("reports the selected day in the device's time zone", () => {
    const { calendar, onChange } = renderCalendar();

    selectDate(calendar, new Date(2027, 11, 30));

    expect(onChange).toHaveBeenCalledWith("2027-12-30");
});

test("stays open after a selection", () => {
    const { calendar, onDismiss } = renderCalendar();

    selectDate(calendar, new Date(2027, 11, 30));

    expect(onDismiss).not.toHaveBeenCalled();
});
