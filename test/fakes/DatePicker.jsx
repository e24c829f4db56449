// A host component name, so that tests without the React Native preset can import this file.
const NativeDatePicker = "DatePicker";

/** Pick a date with `fireEvent(screen.getByTestId("date-picker"), "change", "2027-08-15")`. */
const FakeDatePicker = ({ label, ...props }) => (
    <NativeDatePicker testID="date-picker" accessibilityLabel={label} {...props} />
);

export default FakeDatePicker;
