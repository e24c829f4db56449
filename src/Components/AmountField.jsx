import { useLocalizer } from "../Hooks/useLocalizer";
import NumberField from "./NumberField";
import Typography from "./Typography";

const AmountField = fieldProps => {
    const { currency } = useLocalizer();
    return (
        <NumberField
            {...fieldProps}
            leading={
                <Typography variant="heading" weight="regular" color="onSurfaceVariant">
                    {currency}
                </Typography>
            }
        />
    );
};

export default AmountField;
