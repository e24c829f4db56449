/** The app unmounts the picker on `onChange`, so an incomplete date is not reported. */
const DatePicker = ({ value, language, label, onChange, onDismiss }) => (
    <input
        type="date"
        autoFocus
        required
        min="1970-01-01"
        max="9999-12-31"
        lang={language}
        aria-label={label}
        defaultValue={value}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        onKeyDown={({ key }) => key === "Escape" && onDismiss()}
        style={inputStyle}
    />
);

const inputStyle = {
    height: 44,
    marginTop: 8,
    padding: "0 12px",
    border: "1px solid gray",
    borderRadius: 12,
    colorScheme: "light dark",
    font: "16px Poppins-Regular",
};

export default DatePicker;
