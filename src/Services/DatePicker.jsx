import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { ISO_DATE_FORMAT } from "../Domain/dates";

// The native pickers use the device's time zone, whereas new Date("YYYY-MM-DD") parses as UTC.
const parseIsoDate = isoDate => dayjs(isoDate).toDate();
const formatIsoDate = date => dayjs(date).format(ISO_DATE_FORMAT);

// Opens once per mount. The library's component reopens the dialog whenever a prop changes.
const AndroidDateDialog = ({ value, onChange, onDismiss }) => {
    const [initialValue] = useState(value);
    const handleDismiss = useEffectEvent(() => onDismiss());
    const handleConfirm = useEffectEvent(date => {
        onChange(formatIsoDate(date));
        onDismiss();
    });

    useEffect(() => {
        DateTimePickerAndroid.open({
            mode: "date",
            value: parseIsoDate(initialValue),
            onValueChange: (_event, date) => handleConfirm(date),
            onDismiss: () => handleDismiss(),
            onError: () => handleDismiss(),
        });
        return () => {
            DateTimePickerAndroid.dismiss("date");
        };
    }, [initialValue]);

    return null;
};

// Stays open after onChange, which also fires for each turn of the month and year wheels.
const IosInlineCalendar = ({ value, language, label, onChange }) => (
    <DateTimePicker
        mode="date"
        display="inline"
        value={parseIsoDate(value)}
        locale={language}
        accessibilityLabel={label}
        onValueChange={(_event, date) => onChange(formatIsoDate(date))}
        style={styles.calendar}
    />
);

/** The system's date picker. Mount it to start picking; `value` and `onChange` use YYYY-MM-DD. */
const DatePicker = props =>
    Platform.OS === "ios" ? <IosInlineCalendar {...props} /> : <AndroidDateDialog {...props} />;

export default DatePicker;

const styles = StyleSheet.create({
    calendar: { alignSelf: "center" },
});
