import { useState } from "react";
import { Keyboard } from "react-native";
import Field from "../../Components/Field";
import Icon from "../../Components/Icon";
import { layout } from "../../Components/layoutStyles";
import TouchTarget from "../../Components/TouchTarget";
import Typography from "../../Components/Typography";
import { RADII, SIZES, SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useServices } from "../../Hooks/useServices";
import { createThemedStyles } from "../../Hooks/useTheme";

const DateField = ({ label, value, error, onChange }) => {
    const styles = useStyles();
    const { language, formatIsoDate } = useLocalizer();
    const { DatePicker } = useServices();
    const [isPicking, setIsPicking] = useState(false);

    const togglePicker = () => {
        Keyboard.dismiss();
        setIsPicking(!isPicking);
    };

    return (
        <Field label={label} error={error}>
            <TouchTarget
                aria-label={`${label}: ${formatIsoDate(value)}`}
                aria-expanded={isPicking}
                onPress={togglePicker}
                style={[layout.row, styles.box]}
            >
                <Typography variant="heading" weight="regular" style={layout.fill}>
                    {formatIsoDate(value)}
                </Typography>
                <Icon name="calendar-month-outline" />
            </TouchTarget>
            {isPicking && (
                <DatePicker
                    value={value}
                    language={language}
                    label={label}
                    onChange={onChange}
                    onDismiss={() => setIsPicking(false)}
                />
            )}
        </Field>
    );
};

export default DateField;

const useStyles = createThemedStyles(colors => ({
    box: {
        minHeight: SIZES.key,
        paddingHorizontal: SPACING.md,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: RADII.control,
    },
}));
